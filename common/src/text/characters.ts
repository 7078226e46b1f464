import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts grapheme clusters. Hermes has no Intl.Segmenter, so the device and the server share this library. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function getFirstCharacter(text: string): string {
  const [firstCharacter = ''] = splitGraphemes(text);
  return firstCharacter;
}

/** Returns the first `characterCount` grapheme clusters of `text`. */
export function truncateCharacters(text: string, characterCount: number): string {
  return [...splitGraphemes(text)].slice(0, characterCount).join('');
}
