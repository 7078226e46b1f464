import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const INVISIBLE_CHARACTERS = /[\s\p{Default_Ignorable_Code_Point}\u2800]/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Counts grapheme clusters. Hermes has no Intl.Segmenter, so the device and the server share this library. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first visible grapheme cluster. A name pasted from a contact can start with a direction mark. */
export function getFirstCharacter(text: string): string {
  return [...splitGraphemes(text)].find((character) => removeInvisibleCharacters(character) !== '') ?? '';
}

/** Returns the first `characterCount` grapheme clusters of `text`. */
export function truncateCharacters(text: string, characterCount: number): string {
  return [...splitGraphemes(text)].slice(0, characterCount).join('');
}
