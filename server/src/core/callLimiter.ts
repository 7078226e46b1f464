import { ApiError, MINUTE_MS } from '@nearlight/common';

export const DEFAULT_CALLS_PER_MINUTE = 300;

export interface CallLimiter {
  /** Counts one call by `subject`, a user id or a network id, or throws `rateLimited`. */
  countCall(subject: string, now: number): void;
}

/**
 * The default rate limit of one route. It counts in this instance's memory, so a call costs no read, write or lock,
 * and the limit across instances is `limit` times the function's maxInstances. An exact limit needs a RateLimit.
 */
export function createCallLimiter(routeName: string, limit = DEFAULT_CALLS_PER_MINUTE): CallLimiter {
  const callCounts = new Map<string, number>();
  let countedMinute = 0;

  return {
    countCall(subject, now) {
      const minute = Math.floor(now / MINUTE_MS);
      if (minute !== countedMinute) callCounts.clear();
      countedMinute = minute;

      const callCount = callCounts.get(subject) ?? 0;
      if (callCount >= limit) {
        const retryAfterMs = (minute + 1) * MINUTE_MS - now;
        throw new ApiError('rateLimited', `${routeName} allows ${limit} calls a minute.`, { limit, retryAfterMs });
      }
      callCounts.set(subject, callCount + 1);
    },
  };
}
