import type { Interest } from '@nearlight/common';
import { formatList } from './format';
import { getLocale, i18n } from './i18n';

/** "hiking, books and coffee", for use inside a sentence. */
export function formatInterests(interests: Interest[]): string {
  const names = interests.map((interest) => i18n.t(`profile.interests.${interest}`));
  // German capitalizes nouns inside a sentence too.
  return formatList(getLocale() === 'de' ? names : names.map((name) => name.toLowerCase()));
}
