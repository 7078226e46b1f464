import * as z from 'zod';
import { countCharacters, removeInvisibleCharacters } from './characters';
import { collapseBlankLines, limitCombiningMarks, removeBadgeSymbols } from './displayText';

export const TEXT_LIMITS = {
  name: { minimum: 2, maximum: 30, isMultiline: false },
  bio: { minimum: 0, maximum: 300, isMultiline: true },
  moment: { minimum: 1, maximum: 280, isMultiline: true },
  reply: { minimum: 1, maximum: 140, isMultiline: true },
  ultraMessage: { minimum: 1, maximum: 140, isMultiline: true },
  message: { minimum: 1, maximum: 2000, isMultiline: true },
  place: { minimum: 1, maximum: 80, isMultiline: false },
  reportNote: { minimum: 0, maximum: 500, isMultiline: true },
  moderatorReason: { minimum: 1, maximum: 500, isMultiline: true },
} as const;

export type TextField = keyof typeof TEXT_LIMITS;

export interface TextError {
  reason: 'textEmpty' | 'textTooShort' | 'textTooLong' | 'textTooLarge' | 'textWithoutLetter' | 'textHasBadgeSymbol';
  /** The character limit of the field that the text violates. */
  limit: number;
}

const MAX_BYTES_PER_CHARACTER = 40;

// Control characters that are not white space, unpaired surrogates, the overrides that reorder surrounding text, and
// the placeholder U+FFFC, which iOS dictation leaves in a field.
const UNSAFE_CHARACTERS = /(?![\t-\r\u0085])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\uFFFC]/gu;

function convertToStoredText(text: string, isMultiline: boolean): string {
  // normalize() takes quadratic time in a run of marks, so runs are limited before it. They are limited again after
  // the decomposition, in which one mark or letter can become several marks.
  const decomposedText = limitCombiningMarks(text.replace(UNSAFE_CHARACTERS, '')).normalize('NFD');
  const normalizedText = collapseBlankLines(limitCombiningMarks(decomposedText).normalize('NFC'));
  return isMultiline ? normalizedText : normalizedText.replace(/\s+/g, ' ');
}

/** Returns `text` as it is stored. Text without a visible character becomes the empty string. */
export function normalizeText(text: string, field: TextField): string {
  return convertToStoredText(text, TEXT_LIMITS[field].isMultiline);
}

/** Returns the count that validateText compares with a field's maximum. */
export function countStoredCharacters(text: string, isMultiline: boolean): number {
  return countCharacters(convertToStoredText(text, isMultiline));
}

function findErrorReason(normalizedText: string, field: TextField): TextError['reason'] | null {
  const { minimum, maximum } = TEXT_LIMITS[field];
  if (normalizedText === '') return minimum > 0 ? 'textEmpty' : null;
  if (countCharacters(normalizedText) > maximum) return 'textTooLong';
  if (new TextEncoder().encode(normalizedText).length > maximum * MAX_BYTES_PER_CHARACTER) return 'textTooLarge';
  if (field !== 'name') return null;

  const visibleText = removeInvisibleCharacters(normalizedText);
  if (removeBadgeSymbols(visibleText) !== visibleText) return 'textHasBadgeSymbol';
  if (countCharacters(visibleText) < minimum) return 'textTooShort';
  return /\p{Letter}/u.test(visibleText) ? null : 'textWithoutLetter';
}

function parseText(text: string, field: TextField): { normalizedText: string; error: TextError | null } {
  const { minimum, maximum } = TEXT_LIMITS[field];
  // Rejects oversized input before the cost of normalization and segmentation.
  if (text.length > maximum * MAX_BYTES_PER_CHARACTER) {
    return { normalizedText: '', error: { reason: 'textTooLong', limit: maximum } };
  }
  const normalizedText = normalizeText(text, field);
  const reason = findErrorReason(normalizedText, field);
  const limit = reason === 'textEmpty' || reason === 'textTooShort' ? minimum : maximum;
  return { normalizedText, error: reason === null ? null : { reason, limit } };
}

/** Checks `text`, as typed, against the limits of `field`. Returns null when it is valid. */
export function validateText(text: string, field: TextField): TextError | null {
  return parseText(text, field).error;
}

/** Validates and normalizes a request field. The issue's `params` carry the TextError. */
export function createTextSchema(field: TextField) {
  return z.string().transform((text, context) => {
    const { normalizedText, error } = parseText(text, field);
    if (error === null) return normalizedText;
    context.addIssue({
      code: 'custom',
      message: `${error.reason}: field=${field}, limit=${error.limit}`,
      params: error,
    });
    return z.NEVER;
  });
}
