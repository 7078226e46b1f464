import type { Token } from './types';
import type { Vocabulary } from './Vocabulary';

// A word keeps the symbols that can stand for a letter, and a number keeps its separators, as in 17:30.
const WORD_AND_SEPARATOR = /((?:[\p{L}\p{N}@$]|[*!|]{1,8}(?=[\p{L}\p{N}])|(?<=\d)[:.,](?=\d))+)([^\p{L}\p{N}@$]*)/gu;
const MIN_SPELLED_LENGTH = 3;
const MIN_REJOINED_LENGTH = 4;
const MIN_COMPOUND_LENGTH = 7;

function getBoundary(separator: string): Token['boundary'] {
  if (/[.!?]\s/.test(separator)) return 'sentence';
  return /[,;:()\n–—\p{Extended_Pictographic}]|\s-|\.\./u.test(separator) ? 'clause' : 'none';
}

function splitTokens(foldedText: string): Token[] {
  // Without their apostrophes, "who're" and "Kike's" would read as slurs, "we're" as "were" and "we'll" as "well".
  const text = foldedText
    .replace(/(who|we)'re/g, '$1 are')
    .replaceAll("we'll", 'we will')
    .replaceAll("kike's", 'kike is')
    .replaceAll("'", '');
  const tokens = [...text.matchAll(WORD_AND_SEPARATOR)].map(([, word = '', separator = '']) => ({
    word: word.replace(/^[*!|]+/, ''),
    boundary: getBoundary(separator),
  }));
  const lastToken = tokens.at(-1);
  if (lastToken !== undefined) lastToken.boundary = 'sentence';
  return tokens;
}

function createTokens(words: string[], lastBoundary: Token['boundary']): Token[] {
  return words.map((word, index) => ({ word, boundary: index === words.length - 1 ? lastBoundary : 'none' }));
}

/** Turns `k i l l y o u` and `k.1.l.l` into words. */
function joinSpelledWords(tokens: Token[], vocabulary: Vocabulary): Token[] {
  const runs: Token[][] = [];
  for (const token of tokens) {
    const run = runs.at(-1);
    if (token.word.length === 1 && run?.[0]?.word.length === 1) run.push(token);
    else runs.push([token]);
  }
  return runs.flatMap((run) => {
    if (run.length < MIN_SPELLED_LENGTH) return run;
    const letters = run.map(({ word }) => word).join('');
    const word = vocabulary.findWord(letters) ?? vocabulary.findMisspelledWord(letters);
    return createTokens(word === undefined ? vocabulary.splitWords(letters) : [word], run.at(-1)?.boundary ?? 'none');
  });
}

/** Turns `ki ll` into one word, unless both halves are words. */
function joinSplitWords(tokens: Token[], vocabulary: Vocabulary): Token[] {
  const joinedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = joinedTokens.at(-1);
    const word = `${previous?.word}${token.word}`;
    const isSplitWord =
      previous?.boundary === 'none' &&
      word.length >= MIN_REJOINED_LENGTH &&
      vocabulary.has(word) &&
      !(vocabulary.has(previous.word) && vocabulary.has(token.word));
    if (isSplitWord) joinedTokens[joinedTokens.length - 1] = { word, boundary: token.boundary, isApproximate: true };
    else joinedTokens.push(token);
  }
  return joinedTokens;
}

/** Returns the tokens that `token` stands for: itself, a disguised word, or several words without spaces. */
function resolveToken(token: Token, vocabulary: Vocabulary): Token[] {
  const { word: spelling, boundary } = token;
  const word = vocabulary.findWord(spelling);
  if (word !== undefined) return [{ ...token, word }];
  const misspelledWord = vocabulary.findMisspelledWord(spelling);
  if (misspelledWord !== undefined) return [{ word: misspelledWord, boundary, isApproximate: true }];

  const parts = spelling.match(/\p{L}+|\d[\d:.,]*/gu) ?? [];
  if (parts.some((part) => part !== spelling)) {
    return createTokens(parts, boundary).flatMap((part) => resolveToken(part, vocabulary));
  }

  if (spelling.length < MIN_COMPOUND_LENGTH) return [token];
  const pieces = vocabulary.splitWords(spelling);
  // Many names and ordinary words split into short pieces by chance.
  const isCompound = pieces.every((piece, index) => vocabulary.has(piece) && (index === 0 || piece.length > 2));
  return isCompound ? createTokens(pieces, boundary) : [token];
}

/** Splits `foldedText` into words, and replaces disguised ones with the words of `vocabulary` that they stand for. */
export function tokenizeText(foldedText: string, vocabulary: Vocabulary): Token[] {
  const tokens = joinSplitWords(joinSpelledWords(splitTokens(foldedText), vocabulary), vocabulary);
  return tokens.flatMap((token) => resolveToken(token, vocabulary));
}
