import { CELL_CHANGES_PER_HOUR, DAY_MS, HOUR_MS, MINUTE_MS } from '@nearlight/common';
import type { RateLimit } from '../core/rateLimit';

/** Shared by every function that takes a cell, since each response gives bands from that cell. */
export const CELL_CHANGE_RATE_LIMIT: RateLimit = {
  name: 'cellChange',
  limit: CELL_CHANGES_PER_HOUR,
  windowMs: HOUR_MS,
};
export const PULSE_REFRESH_RATE_LIMIT: RateLimit = { name: 'pulseRefreshes', limit: 30, windowMs: MINUTE_MS };
export const PULSE_PAGE_RATE_LIMIT: RateLimit = { name: 'pulsePages', limit: 60, windowMs: MINUTE_MS };

/** Sign-outs and moves out of range that follow a search within MIN_VISIBILITY_AFTER_SEARCH_MS. */
export const EARLY_DEPARTURE_RATE_LIMIT: RateLimit = { name: 'earlyDepartures', limit: 5, windowMs: DAY_MS };
