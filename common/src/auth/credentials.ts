import * as z from 'zod';
import { MINUTE_MS } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;

// No whitespace, and none of the characters that delimit addresses in a mail header.
const EMAIL_ADDRESS_PATTERN = /^[^\s\p{C}@"<>(),;:[\]\\]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

/** NFKC folds the full-width letters and digits that East Asian keyboards produce. */
export const emailAddressSchema = z
  .string()
  .max(320)
  .transform((email) =>
    email
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .pipe(z.string().max(254).regex(EMAIL_ADDRESS_PATTERN));

// The code point of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai digit blocks.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Returns the digits of `text` in ASCII, without separators. */
export function extractDigits(text: string): string {
  return Array.from(text.normalize('NFKC'), convertDigit).join('').replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .max(64)
  .transform(extractDigits)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH));
