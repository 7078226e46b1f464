import { calendarDateSchema } from '../time';

export const MINIMUM_AGE = 18;
export const MAXIMUM_AGE = 120;

/** Both arguments are YYYY-MM-DD. A birthday on 29 February falls on 1 March in a common year. */
export function calculateAge(birthDate: string, currentDate: string): number {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = currentDate.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

export type BirthDateError = 'birthDateInvalid' | 'birthDateInFuture' | 'birthDateTooEarly';

/** Finds typing mistakes, which never block an account. Returns null for a plausible date, under 18 or not. */
export function validateBirthDate(birthDate: string, currentDate: string): BirthDateError | null {
  if (!calendarDateSchema.safeParse(birthDate).success) return 'birthDateInvalid';
  if (birthDate > currentDate) return 'birthDateInFuture';
  if (calculateAge(birthDate, currentDate) > MAXIMUM_AGE) return 'birthDateTooEarly';
  return null;
}
