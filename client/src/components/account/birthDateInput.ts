import { validateBirthDate, type BirthDateError } from '@nearlight/common';

export interface BirthDateParts {
  day: string;
  month: string;
  year: string;
}

export const BIRTH_DATE_PART_LENGTHS = { day: 2, month: 2, year: 4 };

export type BirthDateInput =
  { status: 'incomplete' } | { status: 'invalid'; error: BirthDateError } | { status: 'valid'; birthDate: string };

/** `currentDate` and the resulting `birthDate` are YYYY-MM-DD. */
export function parseBirthDateParts({ day, month, year }: BirthDateParts, currentDate: string): BirthDateInput {
  if (day === '' || month === '' || year.length < BIRTH_DATE_PART_LENGTHS.year) return { status: 'incomplete' };
  const birthDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const error = validateBirthDate(birthDate, currentDate);
  return error === null ? { status: 'valid', birthDate } : { status: 'invalid', error };
}
