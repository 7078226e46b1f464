import { Filter } from 'glin-profanity';

export type ModerationKind = 'name' | 'bio' | 'moment' | 'message';
export type ModerationResult = 'ok' | 'pending' | 'blocked';

const PROFANITY_RESULTS: Record<ModerationKind, ModerationResult> = {
  name: 'blocked',
  bio: 'pending',
  moment: 'pending',
  message: 'ok',
};

let filter: Filter | undefined;

/** Classifies `text` before it is published. `pending` text is published and queued for a moderator. */
export function moderateText(text: string, kind: ModerationKind): ModerationResult {
  filter ??= new Filter({ languages: ['english'], detectLeetspeak: true, normalizeUnicode: true });
  return filter.isProfane(text) ? PROFANITY_RESULTS[kind] : 'ok';
}
