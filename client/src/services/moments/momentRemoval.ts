import { isUnexpired } from '@nearlight/common';
import { getNow, useClockStore } from '../../core/clock';
import type { Unsubscribe } from '../../core/subscriptions';
import { previewLookup, replyLookup } from '../../stores/moments/momentLookups';
import { openingLookup } from '../../stores/sparks/openingLookup';
import { momentFeed, pulseMomentList, userMomentList } from './momentFeed';
import { ownMomentList, replyList } from './ownMoments';

/** Removes the matching Moments, with their replies, from every list and store and their saved copies. */
export function removeMoments(shouldRemove: (moment: { id: string; expiresAt: number }) => boolean): void {
  const shouldRemoveReply = ({ momentId: id, expiresAt }: { momentId: string; expiresAt: number }) =>
    shouldRemove({ id, expiresAt });
  momentFeed.removeItems(shouldRemove);
  pulseMomentList.removeItems(shouldRemove);
  userMomentList.removeItems(shouldRemove);
  ownMomentList.removeItems(shouldRemove);
  previewLookup.removeValues(shouldRemove);
  replyList.removeItems(shouldRemoveReply);
  replyLookup.removeValues(shouldRemoveReply);
  openingLookup.removeValues(({ moment }) => shouldRemove(moment));
}

function removeExpiredMoments(): void {
  removeMoments((moment) => !isUnexpired(moment, getNow()));
}

export function startMomentExpiry(): Unsubscribe {
  removeExpiredMoments();
  return useClockStore.subscribe(removeExpiredMoments);
}
