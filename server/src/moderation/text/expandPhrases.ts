import { foldText } from './foldText';
import type { LanguageRules } from './types';

const TERM_REFERENCE = /\{(\w+)\}/;
const SUFFIX_GROUP = /\(([^)]*)\)/;

function spellOutUmlauts(phrase: string): string {
  return phrase.replaceAll('ä', 'ae').replaceAll('ö', 'oe').replaceAll('ü', 'ue');
}

function expandPhrase(phrase: string, terms: LanguageRules['terms']): string[] {
  const [reference, listName] = TERM_REFERENCE.exec(phrase) ?? [];
  if (reference !== undefined && listName !== undefined) {
    const list = terms[listName];
    if (list === undefined) throw new Error(`Phrase "${phrase}" refers to the undefined term list ${listName}.`);
    return list.split(',').flatMap((term) => expandPhrase(phrase.replace(reference, term.trim()), terms));
  }
  const [group, suffixes] = SUFFIX_GROUP.exec(phrase) ?? [];
  if (group !== undefined && suffixes !== undefined) {
    return ['', ...suffixes.split('|')].flatMap((suffix) => expandPhrase(phrase.replace(group, suffix), terms));
  }
  return [phrase, spellOutUmlauts(phrase)];
}

/** Returns the words of every phrase that the comma-separated `list` stands for. */
export function expandPhrases(list: string, terms: LanguageRules['terms']): string[][] {
  const phrases = new Set(list.split(',').flatMap((phrase) => expandPhrase(phrase.trim(), terms)));
  return [...phrases].map((phrase) => foldText(phrase).replaceAll("'", '').split(/\s+/));
}
