import * as z from 'zod';

/** A date without a time or a zone, as YYYY-MM-DD. Rejects dates that do not exist, such as 31 February. */
export const calendarDateSchema = z.iso.date();

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    // Intl reports an unknown zone only by throwing RangeError.
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'timeZone must be an IANA time zone.');

// Constructing a formatter costs about 100 times as much as using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the YYYY-MM-DD date of `timestamp` in `timeZone`. */
export function getCalendarDate(timestamp: number, timeZone: string): string {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formattersByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}
