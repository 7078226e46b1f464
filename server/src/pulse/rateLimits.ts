import { HOUR_MS } from '@nearlight/common';
import type { RateLimit } from '../core/rateLimit';

/** Shared by every function that takes a cell, since each answer gives bands from that cell. */
export const CELL_CHANGE_RATE_LIMIT: RateLimit = { name: 'cellChange', limit: 120, windowMs: HOUR_MS };
