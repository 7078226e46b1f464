import { calculateAge, getCalendarDate, MINIMUM_AGE, type User } from '@nearlight/common';

/** Returns the age in the user's own time zone, or null before the age gate. */
export function getAge({ birthDate, timeZone }: Pick<User, 'birthDate' | 'timeZone'>, now: number): number | null {
  return birthDate === null ? null : calculateAge(birthDate, getCalendarDate(now, timeZone));
}

/** False before the age gate. */
export function isUnderage(user: Pick<User, 'birthDate' | 'timeZone'>, now: number): boolean {
  const age = getAge(user, now);
  return age !== null && age < MINIMUM_AGE;
}
