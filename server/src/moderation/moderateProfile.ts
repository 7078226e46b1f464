import { formatProfileText, type Profile, type ProfileText } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { checkText } from './checkText';
import { queuePendingContent } from './pendingContent';

/** Returns the state to publish the text with, or throws `contentBlocked`. */
export function moderateProfileText(
  context: RequestContext,
  { displayName = '', bio = '' }: Partial<ProfileText>,
): 'ok' | 'pending' {
  const states = [checkText(context, displayName, 'name', 'displayName'), checkText(context, bio, 'bio', 'bio')];
  return states.includes('pending') ? 'pending' : 'ok';
}

/** Returns the moderation fields to store with `text`, and queues it where a moderator must see it. Writes only. */
export function moderateProfileChange(
  context: RequestContext,
  transaction: Transaction,
  storedProfile: Profile | undefined,
  text: ProfileText,
): Pick<Profile, 'moderationState' | 'isRewritePending'> {
  // Unchanged text keeps its state, so that saving again neither undoes a moderator's decision nor queues it twice.
  if (storedProfile?.displayName === text.displayName && storedProfile.bio === text.bio) {
    return { moderationState: storedProfile.moderationState };
  }
  const moderationState = moderateProfileText(context, text);
  const isHidden = storedProfile?.moderationState === 'hidden';
  if (isHidden || moderationState === 'pending') {
    const { userId } = context;
    const target = { targetType: 'user', targetId: userId, authorId: userId } as const;
    queuePendingContent(context, transaction, { ...target, text: formatProfileText(text), isRewrite: isHidden });
  }
  return isHidden ? { moderationState: 'hidden', isRewritePending: true } : { moderationState };
}
