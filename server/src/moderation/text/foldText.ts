import { normalizeUnicode } from 'glin-profanity';

/** Returns `text` in lower case, without accents, invisible characters, or letters that only look like Latin ones. */
export function foldText(text: string): string {
  const latinText = /^[\x20-\x7e]*$/.test(text) ? text : normalizeUnicode(text);
  return latinText
    .toLowerCase()
    .replace(/[\p{Default_Ignorable_Code_Point}\p{Mark}]/gu, '')
    .replaceAll('ß', 'ss')
    .replace(/[’‘`´]/g, "'");
}
