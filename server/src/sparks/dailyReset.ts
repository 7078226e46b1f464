import { TZDate } from '@date-fns/tz';
import { HOUR_MS } from '@nearlight/common';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

// Stops a user from gaining resets by changing the time zone.
const MINIMUM_RESET_INTERVAL_MS = 20 * HOUR_MS;

/** Returns the first midnight in `timeZone` that is after `now` and at least 20 hours after `previousResetAt`. */
export function getNextDailyReset(previousResetAt: number, timeZone: string, now: number): number {
  const lowerBound = Math.max(now, previousResetAt + MINIMUM_RESET_INTERVAL_MS - 1);
  return startOfDay(addDays(new TZDate(lowerBound, timeZone), 1)).getTime();
}
