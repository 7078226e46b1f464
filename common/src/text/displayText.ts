import * as z from 'zod';
import { removeInvisibleCharacters } from './characters';

// Invisible characters count toward the run, because marks continue to stack across a joiner.
const EXCESS_MARKS = /([\p{Mark}\p{Default_Ignorable_Code_Point}]{8})[\p{Mark}\p{Default_Ignorable_Code_Point}]+/gu;

const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

// Ticks and shields, and the private use plane in which iOS draws its system icons.
const BADGE_SYMBOLS = /[√⍻☑⛉⛊⛨✅✓✔\u{1F5F8}\u{1F5F9}\u{1F6E1}\u{1FBB1}\u{100000}-\u{10FFFD}]\uFE0F?/gu;

const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Keeps the first 8 combining marks on each letter, which is the most that a Tibetan stack needs. */
export function limitCombiningMarks(text: string): string {
  return text.replace(EXCESS_MARKS, '$1');
}

/** Turns each run of lines without a visible character into one empty line, and removes such a run at either end. */
export function collapseBlankLines(text: string): string {
  return text
    .split(LINE_BREAKS)
    .map((line) => (removeInvisibleCharacters(line) === '' ? '' : line))
    .filter((line, index, lines) => line !== '' || lines[index - 1] !== '')
    .join('\n')
    .trim();
}

/** Removes the symbols that resemble the verified badge. */
export function removeBadgeSymbols(name: string): string {
  return name.replace(BADGE_SYMBOLS, '');
}

/**
 * Keeps right-to-left `text` from reordering the left-to-right sentence that it is inserted into. The leading mark sets
 * the direction of a sentence that has no letter of its own, such as "<name>, 29".
 */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u200E\u2068${text}\u2069` : text;
}

/** A user's text in a stored document. Reading applies the limits that text stored by 1.1.0 does not meet. */
export const storedTextSchema = z.string().overwrite((text) => collapseBlankLines(limitCombiningMarks(text)));

export const storedNameSchema = storedTextSchema.overwrite((name) => removeBadgeSymbols(name).trim() || '?');
