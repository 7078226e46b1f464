import type { ModerationCategory } from '@nearlight/common';
import { compileRules, type CompiledRules } from './text/compileRules';
import { findContactDetails } from './text/findContactDetails';
import { findProfanity } from './text/findProfanity';
import { foldText } from './text/foldText';
import { matchRules } from './text/matchRules';
import { ENGLISH_RULES } from './text/rules/english';
import { GERMAN_RULES } from './text/rules/german';
import { tokenizeText } from './text/tokenizeText';
import type { ModerationKind, ModerationResult } from './text/types';
import { Vocabulary } from './text/Vocabulary';

export type { ModerationKind, ModerationResult };

export type TextClassification = { result: 'ok' } | { result: 'pending' | 'blocked'; category: ModerationCategory };

// Built on the first check, to keep it out of the cold start of a function that checks no text.
let matcher: { rules: CompiledRules; vocabulary: Vocabulary } | undefined;

function createMatcher() {
  const rules = compileRules([ENGLISH_RULES, GERMAN_RULES]);
  return { rules, vocabulary: new Vocabulary(rules.words) };
}

/** Returns the strictest result that a check gives `text`, and the category of that check. */
export function classifyText(text: string, kind: ModerationKind): TextClassification {
  matcher ??= createMatcher();
  const foldedText = foldText(text);
  const tokens = tokenizeText(foldedText, matcher.vocabulary);
  const findings = matchRules(tokens, matcher.rules);
  if (kind !== 'message') findings.push(...findContactDetails(foldedText), ...findProfanity(tokens));

  const blocking = findings.find(({ results }) => results[kind] === 'blocked');
  if (blocking !== undefined) return { result: 'blocked', category: blocking.category };

  const pendingFindings = findings.filter(({ results }) => results[kind] === 'pending');
  // The queue shows underage items first, so that category must not be lost to another.
  const finding = pendingFindings.find(({ category }) => category === 'underage') ?? pendingFindings[0];
  return finding === undefined ? { result: 'ok' } : { result: 'pending', category: finding.category };
}

/** Checks `text` before it is published. `blocked` text is rejected; `pending` text is published and queued. */
export function moderateText(text: string, kind: ModerationKind): ModerationResult {
  return classifyText(text, kind).result;
}
