import { getCalendars } from 'expo-localization';

/** Returns the device's IANA time zone. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
