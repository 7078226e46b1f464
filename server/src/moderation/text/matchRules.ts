import type { CompiledRules, PatternElement, PhraseIndex } from './compileRules';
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

function matchesAt(elements: PatternElement[], elementIndex: number, tokens: Token[], index: number): boolean {
  const element = elements[elementIndex];
  if (element === undefined) return true;
  return findElementEnds(element, tokens, index).some((end) => matchesAt(elements, elementIndex + 1, tokens, end));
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
export function matchRules(tokens: Token[], { patternsByFirstWord }: CompiledRules): Finding[] {
  const matchingRules = new Set<Finding>();
  let sentenceOffset = 0;
  for (const sentence of splitSentences(tokens)) {
    sentence.forEach(({ word }, index) => {
      for (const { rule, elements } of patternsByFirstWord.get(word) ?? []) {
        if (matchingRules.has(rule)) continue;
        const isMatch = rule.spansSentences
          ? matchesAt(elements, 0, tokens, sentenceOffset + index)
          : matchesAt(elements, 0, sentence, index);
        if (isMatch) matchingRules.add(rule);
      }
    });
    sentenceOffset += sentence.length;
  }
  return [...matchingRules];
}
