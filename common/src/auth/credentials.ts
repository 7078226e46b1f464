import * as z from 'zod';
import { extractDigits } from '../text';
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

export const signInCodeSchema = z
  .string()
  .max(64)
  .transform(extractDigits)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH));
