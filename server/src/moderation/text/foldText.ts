import { normalizeDigits } from '@nearlight/common';
import { normalizeUnicode } from 'glin-profanity';

// One of these unit symbols and Arabic ligatures decomposes into as many as 18 letters, and none disguises a word.
const LONG_LIGATURES = /[\u3300-\u33FF\uFDFA-\uFDFC]/g;

const APOSTROPHES = /[’‘‛`´ʼ′]/g;

/** Returns `text` in lower case, without accents, invisible characters, or letters that only look like Latin ones. */
export function foldText(text: string): string {
  // Precedes normalizeUnicode, which decomposes "´" into a space and a mark.
  const plainText = text.replace(APOSTROPHES, "'").replace(LONG_LIGATURES, ' ');
  const latinText = /^[\x20-\x7e]*$/.test(plainText) ? plainText : normalizeUnicode(normalizeDigits(plainText));
  return latinText
    .toLowerCase()
    .replace(/[\p{Default_Ignorable_Code_Point}\p{Mark}]/gu, '')
    .replaceAll('ß', 'ss');
}
