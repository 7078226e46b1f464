import { HOUR_MS, MINUTE_MS } from '@nearlight/common';
import type { RateLimit } from '../core/rateLimit';

/** Shared by every function that takes a cell, since each answer gives bands from that cell. */
export const CELL_CHANGE_RATE_LIMIT: RateLimit = { name: 'cellChange', limit: 120, windowMs: HOUR_MS };
export const PULSE_REFRESH_RATE_LIMIT: RateLimit = { name: 'pulseRefreshes', limit: 30, windowMs: MINUTE_MS };
export const PULSE_PAGE_RATE_LIMIT: RateLimit = { name: 'pulsePages', limit: 60, windowMs: MINUTE_MS };
