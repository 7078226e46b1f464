import { ApiError, DAY_MS, errorReasonSchema, HOUR_MS, MINUTE_MS } from '@nearlight/common';
import { getErrorText } from '../core/errorText';
import { de } from './de';
import { en } from './en';
import { formatClockTime, formatDuration, formatList, formatRelativeTime } from './format';
import { i18n } from './i18n';

afterEach(() => i18n.changeLanguage('en'));

it.each(['<script>', '$t(shared.back)', '{{age}}', '$& $$', 'two\nlines'])('keeps the name %j as text', (name) => {
  const text = i18n.t('pulse.nameAndAge', { name, age: 29 });

  expect(text).toBe(`${name}, 29`);
});

it.each([
  ['en', 30_000, 'just now'],
  ['en', 5 * MINUTE_MS, '5 min ago'],
  ['en', 23.9 * HOUR_MS, '23 h ago'],
  ['en', DAY_MS, '1 day ago'],
  ['de', 2 * DAY_MS, 'vor 2 Tagen'],
])('in %s formats an age of %i ms as "%s"', async (locale, ageMs, expectedText) => {
  await i18n.changeLanguage(locale);

  expect(formatRelativeTime(0, ageMs)).toBe(expectedText);
});

it.each([-MINUTE_MS, MINUTE_MS])('formats a duration of 7 days and %i ms as "7 days"', (offsetMs) => {
  expect(formatDuration(7 * DAY_MS + offsetMs)).toBe('7 days');
});

it.each([
  [37, '37 h'],
  [61, '2 days'],
])('formats %i hours as %j, without rounding up', (hourCount, expectedText) => {
  expect(formatDuration(hourCount * HOUR_MS)).toBe(expectedText);
});

it('joins a list in the current language', async () => {
  await i18n.changeLanguage('de');

  expect(formatList(['Wandern', 'Bücher', 'Kaffee'])).toBe('Wandern, Bücher und Kaffee');
});

it.each(['en', 'de'])('has a complete %s text for every error reason', async (locale) => {
  await i18n.changeLanguage(locale);

  const texts = errorReasonSchema.options.map((reason) => getErrorText(new ApiError(reason, '', { limit: 5 })));

  expect(texts.filter((text) => /^errors\.|\{\{|NaN/.test(text))).toEqual([]);
});

it('names the limit and the delay of a rate limit', () => {
  const error = new ApiError('rateLimited', '', { limit: 20, retryAfterMs: 3 * HOUR_MS });

  expect(getErrorText(error)).toBe('You’ve reached the limit of 20 for now. Try again in 3 h.');
});

it('uses no variable in German that the English text lacks', () => {
  function listVariables(texts: object, path = ''): string[] {
    return Object.entries(texts).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [...value.matchAll(/\{\{(\w+)/g)].map(([, name]) => `${path}${key}:${name}`)
        : listVariables(value, `${path}${key}.`),
    );
  }

  const englishVariables = new Set(listVariables(en));

  expect(listVariables(de).filter((variable) => !englishVariables.has(variable))).toEqual([]);
});

// A German duration can end in an abbreviation's period, as "3 Std." does.
it('has no German text with a period directly after a duration or a relative time', () => {
  expect(JSON.stringify(de).match(/[^"]*\{\{(duration|time)\}\}\./g)).toBeNull();
});

it.each(['דנה', 'ليلى'])('isolates the right-to-left name %s in a sentence', (name) => {
  expect(i18n.t('moderation.menu.block', { name, lng: 'en' })).toBe(`Block \u200e\u2068${name}\u2069`);
});

it.each([
  ['en', true, /^18:05$/],
  ['en', false, /^6:05\sPM$/],
  ['de', false, /^0?6:05\s\S/],
])('in %s with uses24hourClock=%s formats 18:05 as %s', async (locale, uses24hourClock, expectedPattern) => {
  await i18n.changeLanguage(locale);
  jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars').mockReturnValueOnce([{ uses24hourClock }]);

  expect(formatClockTime(new Date(2027, 0, 10, 18, 5).getTime())).toMatch(expectedPattern);
});
