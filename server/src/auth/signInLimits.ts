import { DAY_MS, HOUR_MS } from '@nearlight/common';
import type { RateLimit } from '../core/rateLimit';

export const MAX_ATTEMPTS_PER_CODE = 5;

export const HOURLY_MAIL_LIMIT: RateLimit = { name: 'codesPerMailboxHour', limit: 5, windowMs: HOUR_MS };
export const DAILY_MAIL_LIMIT: RateLimit = { name: 'codesPerMailboxDay', limit: 20, windowMs: DAY_MS };

/**
 * Past this limit, a code allows one attempt, and only to its requester. With DAILY_MAIL_LIMIT, that bounds the guesses
 * against one address at 20 × 365 + 40 × 53 = 9,420 a year, or 0.94% of the 6-digit codes.
 */
export const WRONG_GUESS_LIMIT: RateLimit = { name: 'wrongCodesPerAddress', limit: 40, windowMs: 7 * DAY_MS };

export const IP_REQUEST_LIMIT: RateLimit = { name: 'codesPerIpAddress', limit: 100, windowMs: HOUR_MS };
export const IP_VERIFICATION_LIMIT: RateLimit = { name: 'verificationsPerIpAddress', limit: 200, windowMs: HOUR_MS };
