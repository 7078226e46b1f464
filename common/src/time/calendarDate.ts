import * as z from 'zod';

/** A date without a time or a zone, as YYYY-MM-DD. Rejects dates that do not exist, such as 31 February. */
export const calendarDateSchema = z.iso.date();

// Constructing a formatter costs about 100 times as much as using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** A formatter holds tens of kilobytes, and a caller can choose among thousands of zones and offsets. */
export const MAX_CACHED_FORMATTER_COUNT = 100;

/** Throws RangeError for an unknown zone. */
function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  // Intl ignores the case of ASCII letters in a zone's name.
  const key = timeZone.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  const formatter =
    formattersByTimeZone.get(key) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  if (formattersByTimeZone.size >= MAX_CACHED_FORMATTER_COUNT) formattersByTimeZone.clear();
  formattersByTimeZone.set(key, formatter);
  return formatter;
}

function isTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    // Intl reports an unknown zone only by throwing RangeError.
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(isTimeZone, 'timeZone must be an IANA time zone.');

/** Returns the YYYY-MM-DD date of `timestamp` in `timeZone`. */
export function getCalendarDate(timestamp: number, timeZone: string): string {
  const [month, day, year] = getDateFormatter(timeZone).format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}
