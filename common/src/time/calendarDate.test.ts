import { getCalendarDate, MAX_CACHED_FORMATTER_COUNT, timeZoneSchema } from './calendarDate';

afterEach(() => jest.restoreAllMocks());

function countNewFormatters(timeZones: string[]): number {
  const { DateTimeFormat } = Intl;
  const createFormatter = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, options));
  for (const timeZone of timeZones) getCalendarDate(0, timeZoneSchema.parse(timeZone));
  return createFormatter.mock.calls.length;
}

it('uses one formatter for every case variant of a zone', () => {
  expect(countNewFormatters(['Asia/Tokyo', 'asia/tokyo', 'ASIA/TOKYO', 'aSiA/tOkYo'])).toBe(1);
});

it('keeps at most MAX_CACHED_FORMATTER_COUNT formatters', () => {
  const timeZones = Intl.supportedValuesOf('timeZone').slice(0, MAX_CACHED_FORMATTER_COUNT + 1);

  expect(countNewFormatters([...timeZones, timeZones[0]])).toBe(timeZones.length + 1);
});

it('rejects a name whose lower case alone equals a cached zone', () => {
  timeZoneSchema.parse('Asia/Tokyo');

  // U+212A is the Kelvin sign.
  expect(timeZoneSchema.safeParse('Asia/To\u212ayo').success).toBe(false);
});
