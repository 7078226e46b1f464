import { appendValue, type CompiledRules, type Pattern, type PatternElement, type PhraseIndex } from './compileRules';
import type { Finding, Token } from './types';

/** Returns the index after each phrase that starts at `index`. A phrase contains no punctuation. */
function findPhraseEnds(phrases: PhraseIndex, tokens: Token[], index: number): number[] {
  const candidates = phrases.get(tokens[index]?.word ?? '') ?? [];
  return candidates
    .filter((phrase) =>
      phrase.every((word, offset) => {
        const token = tokens[index + offset];
        return token?.word === word && (token.boundary === 'none' || offset === phrase.length - 1);
      }),
    )
    .map((phrase) => index + phrase.length);
}

/** Returns every index at which the next element can start when `element` starts at `index`. */
function findElementEnds(element: PatternElement, tokens: Token[], index: number): number[] {
  const isAtBoundary = tokens[index - 1]?.boundary !== 'none';
  switch (element.type) {
    case 'phrase':
      return findPhraseEnds(element.phrases, tokens, index);
    case 'absentPhrase':
      return isAtBoundary || findPhraseEnds(element.phrases, tokens, index).length === 0 ? [index] : [];
    case 'clauseStart':
    case 'clauseEnd':
      return isAtBoundary ? [index] : [];
    case 'gap': {
      const ends = [index];
      for (let end = index; end < index + element.maximumWordCount; end++) {
        const token = tokens[end];
        if (token === undefined || element.negations.has(token.word)) break;
        ends.push(end + 1);
      }
      return ends;
    }
  }
}

/** Advances all start indexes together, so that each element is tried at most once at an index. */
function matchesPattern({ elements }: Pattern, tokens: Token[], startIndexes: number[]): boolean {
  let indexes = new Set(startIndexes);
  for (const element of elements) {
    const endIndexes = new Set<number>();
    for (const index of indexes) {
      for (const endIndex of findElementEnds(element, tokens, index)) endIndexes.add(endIndex);
    }
    if (endIndexes.size === 0) return false;
    indexes = endIndexes;
  }
  return true;
}

/** Returns the rules that match `tokens`, out of those with the given `spansSentences`. */
function findMatchingRules(
  tokens: Token[],
  { patternsByFirstWord }: CompiledRules,
  spansSentences: boolean,
): Finding[] {
  const startIndexesByPattern = new Map<Pattern, number[]>();
  tokens.forEach(({ word }, index) => {
    for (const pattern of patternsByFirstWord.get(word) ?? []) {
      if ((pattern.rule.spansSentences ?? false) === spansSentences) appendValue(startIndexesByPattern, pattern, index);
    }
  });
  return [...startIndexesByPattern]
    .filter(([pattern, startIndexes]) => matchesPattern(pattern, tokens, startIndexes))
    .map(([{ rule }]) => rule);
}

function splitSentences(tokens: Token[]): Token[][] {
  const sentences: Token[][] = [];
  let startIndex = 0;
  tokens.forEach((token, index) => {
    if (token.boundary !== 'sentence') return;
    sentences.push(tokens.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return sentences;
}

/** Returns every rule that matches. Gaps are bounded, so the time is linear in the token count. */
export function matchRules(tokens: Token[], rules: CompiledRules): Finding[] {
  return [
    ...splitSentences(tokens).flatMap((sentence) => findMatchingRules(sentence, rules, false)),
    ...findMatchingRules(tokens, rules, true),
  ];
}
