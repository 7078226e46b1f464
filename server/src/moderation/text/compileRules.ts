import { expandPhrases } from './expandPhrases';
import type { LanguageRules, TextRule } from './types';

/** The words of each phrase, by its first word. */
export type PhraseIndex = Map<string, string[][]>;

export type PatternElement =
  | { type: 'phrase' | 'absentPhrase'; phrases: PhraseIndex }
  | { type: 'gap'; maximumWordCount: number; negations: PhraseIndex }
  | { type: 'clauseStart' | 'clauseEnd' };

export interface Pattern {
  rule: TextRule;
  elements: PatternElement[];
}

export interface CompiledRules {
  /** Each pattern under every word that can start it, so that a check tries only the patterns that can match. */
  patternsByFirstWord: Map<string, Pattern[]>;
  /** The elements of each pattern of `hateExemptions`, under every word that can start it. */
  exemptionsByFirstWord: Map<string, PatternElement[][]>;
  /** Every word of the rules, in order of first use. */
  words: Set<string>;
}

const ELEMENT_SOURCE = /!?\[[^\]]*\]|\S+/g;

export function appendValue<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key);
  if (values === undefined) map.set(key, [value]);
  else values.push(value);
}

function compileLanguage({ terms, hateExemptions, rules }: LanguageRules, compiledRules: CompiledRules): void {
  const { patternsByFirstWord, exemptionsByFirstWord, words } = compiledRules;
  const indexesByList = new Map<string, PhraseIndex>();

  function getPhraseIndex(list: string): PhraseIndex {
    const cachedIndex = indexesByList.get(list);
    if (cachedIndex !== undefined) return cachedIndex;
    const index: PhraseIndex = new Map();
    for (const phrase of expandPhrases(list, terms)) {
      appendValue(index, phrase[0] ?? '', phrase);
      for (const word of phrase) words.add(word);
    }
    indexesByList.set(list, index);
    return index;
  }

  function parseElement(source: string): PatternElement {
    if (source === '^') return { type: 'clauseStart' };
    if (source === '$') return { type: 'clauseEnd' };
    if (source.startsWith('~')) {
      return { type: 'gap', maximumWordCount: Number(source.slice(1)), negations: getPhraseIndex('{negation}') };
    }
    const phrases = getPhraseIndex(source.replace(/[![\]]/g, ''));
    return { type: source.startsWith('!') ? 'absentPhrase' : 'phrase', phrases };
  }

  function parsePattern(source: string) {
    const elements = (source.match(ELEMENT_SOURCE) ?? []).map(parseElement);
    const firstElement = elements.find(({ type }) => type !== 'clauseStart');
    if (firstElement?.type !== 'phrase') throw new Error(`Pattern "${source}" does not start with a phrase.`);
    return { elements, firstWords: firstElement.phrases.keys() };
  }

  for (const rule of rules) {
    for (const { elements, firstWords } of rule.patterns.map(parsePattern)) {
      for (const word of firstWords) appendValue(patternsByFirstWord, word, { rule, elements });
    }
  }
  for (const { elements, firstWords } of hateExemptions.map(parsePattern)) {
    for (const word of firstWords) appendValue(exemptionsByFirstWord, word, elements);
  }
  getPhraseIndex('{ordinaryWord}');
}

export function compileRules(languages: LanguageRules[]): CompiledRules {
  const compiledRules: CompiledRules = {
    patternsByFirstWord: new Map(),
    exemptionsByFirstWord: new Map(),
    words: new Set(),
  };
  for (const language of languages) compileLanguage(language, compiledRules);
  return compiledRules;
}
