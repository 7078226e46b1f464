import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';

/** Returns the device's IANA time zone. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns the YYYY-MM-DD date in the device's time zone. Hermes's Intl throws for valid zones such as Europe/Kyiv. */
export function getDeviceDate(timestamp: number): string {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}
