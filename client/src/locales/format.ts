import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearlight/common';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars, getLocales } from 'expo-localization';
import { getLocale, i18n } from './i18n';

const DAYS_PER_WEEK = 7;
export const NO_BREAK_SPACE = '\u00A0';

// Constructing a formatter is slow on Hermes, and lists format a date for every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** A locale implies an hour cycle, which the phone's 24-hour setting overrides. */
function getHourCycle(): Intl.DateTimeFormatOptions['hourCycle'] {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

/** Formats in the app's language, with the device's regional conventions when the device uses that language. */
export function formatDate(timestamp: number, options: Intl.DateTimeFormatOptions = { dateStyle: 'long' }): string {
  const locale = getLocale();
  const hourCycle = (options.hour ?? options.timeStyle) ? getHourCycle() : undefined;
  const key = JSON.stringify([locale, new Date(timestamp).getTimezoneOffset(), options, hourCycle]);
  let formatter = formatters.get(key);
  if (!formatter) {
    const deviceLocale = getLocales().find(({ languageCode }) => languageCode === locale);
    // Without its leading zero, 3:00 could be mistaken for the afternoon.
    const hour = options.hour && hourCycle === 'h23' ? '2-digit' : options.hour;
    formatter = new Intl.DateTimeFormat(deviceLocale?.languageTag ?? locale, { ...options, hour, hourCycle });
    formatters.set(key, formatter);
  }
  return formatter.format(timestamp);
}

/** Formats in the device's locale, whatever the app's language, so that it matches the stores' own prices. */
export function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat(getLocales()[0].languageTag, { style: 'currency', currency }).format(price);
}

/** "18:05" or "6:05 PM". */
export function formatClockTime(timestamp: number): string {
  return formatDate(timestamp, { hour: 'numeric', minute: '2-digit' });
}

/** "Today", "Yesterday", a weekday within the last week, else the date. */
export function formatDay(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return i18n.t('core.time.today');
  if (dayCount === 1) return i18n.t('core.time.yesterday');
  if (dayCount < DAYS_PER_WEEK) return formatDate(timestamp, { weekday: 'long' });
  const year = isSameYear(now, timestamp) ? undefined : 'numeric';
  return formatDate(timestamp, { day: 'numeric', month: 'short', year });
}

/** "Today", "Tomorrow" or "Sat 23 Jan". A weekday alone would not say which week a plan is in. */
export function formatPlanDay(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(timestamp, now);
  if (dayCount === 0) return i18n.t('core.time.today');
  if (dayCount === 1) return i18n.t('chat.plan.tomorrow');
  return formatDate(timestamp, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** A part of a day counts only from its last hour on, so that a new 7-day period is 7 days and 37 hours are 1. */
export function countDays(durationMs: number): number {
  return Math.floor((durationMs + HOUR_MS) / DAY_MS);
}

/** "40 s", "5 min", "37 h" or "2 days". */
export function formatDuration(durationMs: number): string {
  if (countDays(durationMs) >= 2) return i18n.t('core.time.days', { count: countDays(durationMs) });
  if (durationMs >= HOUR_MS) return i18n.t('core.time.hours', { count: Math.floor(durationMs / HOUR_MS) });
  if (durationMs >= MINUTE_MS) return i18n.t('core.time.minutes', { count: Math.floor(durationMs / MINUTE_MS) });
  return i18n.t('core.time.seconds', { count: Math.max(1, Math.floor(durationMs / SECOND_MS)) });
}

/** "just now", "5 min ago" or "2 days ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  if (elapsedMs < MINUTE_MS) return i18n.t('core.time.now');
  if (elapsedMs >= DAY_MS) return i18n.t('core.time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
  return i18n.t('core.time.ago', { duration: formatDuration(elapsedMs) });
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return i18n.t('core.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** "0:07" or "1:00". */
export function formatTimer(durationMs: number): string {
  const secondCount = Math.round(durationMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** The clock time for today, else the day. */
export function formatTimeOrDay(timestamp: number, now: number): string {
  return differenceInCalendarDays(now, timestamp) <= 0 ? formatClockTime(timestamp) : formatDay(timestamp, now);
}
