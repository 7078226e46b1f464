import { Filter } from 'glin-profanity';
import { expandPhrases } from './expandPhrases';
import { QUEUE_PUBLIC } from './results';
import { TOLERATED_PROFANITY } from './rules/toleratedProfanity';
import type { Finding, Token } from './types';

let filter: Filter | undefined;

function createFilter(): Filter {
  const ignoreWords = expandPhrases(TOLERATED_PROFANITY, {}).map((words) => words.join(' '));
  // The tokens are already free of disguises, and the library's own search for them is quadratic on spaced letters.
  return new Filter({ languages: ['english', 'german'], ignoreWords, obfuscation: 'off' });
}

/** Finds the sexually explicit words of glin-profanity's dictionaries. */
export function findProfanity(tokens: Token[]): Finding[] {
  filter ??= createFilter();
  const isProfane = filter.isProfane(tokens.map(({ word }) => word).join(' '));
  return isProfane ? [{ category: 'explicit', results: QUEUE_PUBLIC }] : [];
}
