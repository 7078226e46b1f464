import type { MomentPreview, ProfileCard } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import type { Account } from '../profile/availableAccounts';
import { createProfileCard } from '../profile/createProfileCard';
import type { Viewer } from '../profile/viewer';
import type { Moment } from './collections';

/** A Moment outlasts its author's presence, and invisible users post too, so the card shows no online dot. */
export function createOfflineCard({ userId, now }: RequestContext, viewer: Viewer, account: Account): ProfileCard {
  return createProfileCard(account, { viewerId: userId, viewer, lastActiveAt: null, now });
}

export function createMomentPreview({ id, authorId, text, createdAt, expiresAt }: Moment): MomentPreview {
  return { id, authorId, text, createdAt, expiresAt };
}
