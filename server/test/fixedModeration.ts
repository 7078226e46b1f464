import type { ModerationResult } from '../src/moderation/moderateText';

export const BLOCKED_WORD = 'blockedword';
export const PENDING_WORD = 'flaggedword';

export function moderateTextByFixedRules(text: string): ModerationResult {
  if (text.toLowerCase().includes(BLOCKED_WORD)) return 'blocked';
  return text.toLowerCase().includes(PENDING_WORD) ? 'pending' : 'ok';
}
