import * as z from 'zod';
import { countCharacters, removeInvisibleCharacters } from './characters';

export const TEXT_LIMITS = {
  name: { minimum: 2, maximum: 30, isMultiline: false },
  bio: { minimum: 0, maximum: 300, isMultiline: true },
  moment: { minimum: 1, maximum: 280, isMultiline: true },
  reply: { minimum: 1, maximum: 140, isMultiline: true },
  ultraMessage: { minimum: 1, maximum: 140, isMultiline: true },
  message: { minimum: 1, maximum: 2000, isMultiline: true },
  reportNote: { minimum: 0, maximum: 500, isMultiline: true },
  moderatorReason: { minimum: 1, maximum: 500, isMultiline: true },
} as const;

export type TextField = keyof typeof TEXT_LIMITS;

export interface TextError {
  reason: 'textEmpty' | 'textTooShort' | 'textTooLong' | 'textTooLarge';
  /** The character limit of the field that the text violates. */
  limit: number;
}

const MAX_BYTES_PER_CHARACTER = 40;

// Control characters, unpaired surrogates, and the bidirectional overrides that reorder surrounding text.
const UNSAFE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

/** Returns `text` as it is stored. Text without a visible character becomes the empty string. */
export function normalizeText(text: string, field: TextField): string {
  const safeText = text.replace(/\r\n?/g, '\n').replace(UNSAFE_CHARACTERS, '').normalize('NFC').trim();
  if (removeInvisibleCharacters(safeText) === '') return '';
  return TEXT_LIMITS[field].isMultiline ? safeText : safeText.replace(/\s+/g, ' ');
}

/** Checks `text`, as typed, against the limits of `field`. Returns null when it is valid. */
export function validateText(text: string, field: TextField): TextError | null {
  const { minimum, maximum } = TEXT_LIMITS[field];
  const maximumByteCount = maximum * MAX_BYTES_PER_CHARACTER;
  // Rejects oversized input before the cost of normalization and segmentation.
  if (text.length > maximumByteCount) return { reason: 'textTooLong', limit: maximum };

  const normalizedText = normalizeText(text, field);
  if (normalizedText === '' && minimum > 0) return { reason: 'textEmpty', limit: minimum };
  if (countCharacters(removeInvisibleCharacters(normalizedText)) < minimum) {
    return { reason: 'textTooShort', limit: minimum };
  }
  if (countCharacters(normalizedText) > maximum) return { reason: 'textTooLong', limit: maximum };
  if (new TextEncoder().encode(normalizedText).length > maximumByteCount) {
    return { reason: 'textTooLarge', limit: maximum };
  }
  return null;
}

/** Validates and normalizes a request field. The issue's `params` carry the TextError. */
export function createTextSchema(field: TextField) {
  return z.string().transform((text, context) => {
    const error = validateText(text, field);
    if (error === null) return normalizeText(text, field);
    context.addIssue({
      code: 'custom',
      message: `${error.reason}: field=${field}, limit=${error.limit}`,
      params: error,
    });
    return z.NEVER;
  });
}
