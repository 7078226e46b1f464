import { appendValue, type CompiledRules, type Pattern, type PatternElement, type PhraseIndex } from './compileRules';
import { limitToQueue } from './results';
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
function findPatternEnds(elements: PatternElement[], tokens: Token[], startIndexes: number[]): number[] {
  let indexes = new Set(startIndexes);
  for (const element of elements) {
    const endIndexes = new Set<number>();
    for (const index of indexes) {
      for (const endIndex of findElementEnds(element, tokens, index)) endIndexes.add(endIndex);
    }
    if (endIndexes.size === 0) return [];
    indexes = endIndexes;
  }
  return [...indexes];
}

function matchPattern({ rule, elements }: Pattern, tokens: Token[], startIndexes: number[]): Finding[] {
  if (findPatternEnds(elements, tokens, startIndexes).length === 0) return [];
  // No other word confirms the reading of an approximate token in a pattern of one phrase.
  const hasOnePhrase = elements.filter(({ type }) => type === 'phrase').length === 1;
  const exactIndexes = startIndexes.filter((index) => !tokens[index]?.isApproximate);
  const isAmbiguous = hasOnePhrase && findPatternEnds(elements, tokens, exactIndexes).length === 0;
  return [isAmbiguous ? { category: rule.category, results: limitToQueue(rule.results) } : rule];
}

/** Empties the words that a pattern of `hateExemptions` matches. Their tokens remain, so gaps keep their length. */
function maskExemptWords(tokens: Token[], { exemptionsByFirstWord }: CompiledRules): Token[] {
  let maskEndIndex = 0;
  return tokens.map((token, index) => {
    for (const elements of exemptionsByFirstWord.get(token.word) ?? []) {
      maskEndIndex = Math.max(maskEndIndex, ...findPatternEnds(elements, tokens, [index]));
    }
    return index < maskEndIndex ? { word: '', boundary: token.boundary } : token;
  });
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
  return [...startIndexesByPattern].flatMap(([pattern, startIndexes]) => matchPattern(pattern, tokens, startIndexes));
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

function matchAllRules(tokens: Token[], rules: CompiledRules): Finding[] {
  return [
    ...splitSentences(tokens).flatMap((sentence) => findMatchingRules(sentence, rules, false)),
    ...findMatchingRules(tokens, rules, true),
  ];
}

function isHate({ category }: Finding): boolean {
  return category === 'hate';
}

/** Returns every rule that matches. Gaps are bounded, so the time is linear in the token count. */
export function matchRules(tokens: Token[], rules: CompiledRules): Finding[] {
  const findings = matchAllRules(tokens, rules);
  if (!findings.some(isHate)) return findings;
  const hateFindings = matchAllRules(maskExemptWords(tokens, rules), rules).filter(isHate);
  return [...hateFindings, ...findings.filter((finding) => !isHate(finding))];
}
