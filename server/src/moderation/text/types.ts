import type { ModerationCategory } from '@nearlight/common';

export type ModerationKind = 'name' | 'bio' | 'moment' | 'message';
export type ModerationResult = 'ok' | 'pending' | 'blocked';
export type ResultsByKind = Record<ModerationKind, ModerationResult>;

/** What a check found, and the result that follows for each kind of text. */
export interface Finding {
  category: ModerationCategory;
  results: ResultsByKind;
}

/**
 * A pattern is a sequence of elements that must match inside one sentence:
 *
 * | Element      | Matches                                                  |
 * | ------------ | -------------------------------------------------------- |
 * | `word`       | That word                                                |
 * | `word(s|ed)` | That word, alone or with one of the suffixes             |
 * | `{name}`     | A phrase of the term list `name`                         |
 * | `[a, b c]`   | One of the phrases, which may use suffixes and `{name}`  |
 * | `![a, b]`    | No word, provided that none of the phrases follows       |
 * | `~3`         | Up to 3 words, none of them in the term list `negation`  |
 * | `^`, `$`     | The start and the end of a clause                        |
 */
export interface TextRule extends Finding {
  patterns: string[];
  /** Lets a pattern continue into the next sentence. */
  spansSentences?: boolean;
}

export interface LanguageRules {
  /** Comma-separated phrases by list name. Case, accents and apostrophes are ignored. */
  terms: Record<string, string>;
  /** Patterns whose words no rule of the category `hate` sees, such as the "gay" of "I'm gay". */
  hateExemptions: string[];
  rules: TextRule[];
}

export interface Token {
  word: string;
  /** True when `word` is one edit or one space away from what was typed, which may be a different word or a name. */
  isApproximate?: boolean;
  /** The punctuation between this word and the next. */
  boundary: 'none' | 'clause' | 'sentence';
}
