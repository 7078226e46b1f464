import { calculateAge, getCalendarDate, type User } from '@nearlight/common';

/** Returns the age in the user's own time zone, or null before the age gate. */
export function getAge({ birthDate, timeZone }: Pick<User, 'birthDate' | 'timeZone'>, now: number): number | null {
  return birthDate === null ? null : calculateAge(birthDate, getCalendarDate(now, timeZone));
}
