import { getNextDailyReset } from './dailyReset';

function getReset(previousReset: string, timeZone: string, now: string): string {
  return new Date(getNextDailyReset(Date.parse(previousReset), timeZone, Date.parse(now))).toISOString();
}

it.each([
  ['Europe/Berlin', '2027-01-10T22:59:00Z', '2027-01-10T23:00:00.000Z'],
  ['Europe/Berlin', '2027-01-10T23:00:00Z', '2027-01-11T23:00:00.000Z'],
  ['America/New_York', '2027-01-11T04:30:00Z', '2027-01-11T05:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-10T12:00:00Z', '2027-01-10T18:15:00.000Z'],
])('resets at the next midnight in %s after %s', (timeZone, now, expected) => {
  expect(getReset('2027-01-01T00:00:00Z', timeZone, now)).toBe(expected);
});

it('resets after 23 hours when daylight saving time starts', () => {
  expect(getReset('2027-03-27T23:00:00Z', 'Europe/Berlin', '2027-03-28T08:00:00Z')).toBe('2027-03-28T22:00:00.000Z');
});

it('skips a midnight in a new zone that is less than 20 hours after the previous reset', () => {
  expect(getReset('2027-01-10T23:00:00Z', 'Asia/Tokyo', '2027-01-11T00:00:00Z')).toBe('2027-01-12T15:00:00.000Z');
});
