import { DAY_MS, isUnexpired } from '@nearlight/common';
import { subscribeToResume } from '../../core/deviceStore';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { previewLookup, replyLookup } from '../../stores/moments/momentLookups';
import { useMomentFeedStore, useOwnMomentsStore } from '../../stores/moments/momentsStore';

/** Removes a Moment, with its replies, from every store and its saved copy. */
export function removeMomentFromCaches(momentId: string): void {
  const isOtherMoment = (moment: { id: string }) => moment.id !== momentId;
  useMomentFeedStore.setState(({ moments, revision }) => ({
    moments: moments.filter(isOtherMoment),
    revision: revision + 1,
  }));
  useOwnMomentsStore.setState(({ moments, revision }) => ({
    moments: moments.filter(isOtherMoment),
    revision: revision + 1,
  }));
  previewLookup.removeValues((moment) => moment.id === momentId);
  replyLookup.removeValues((reply) => reply.momentId === momentId);
}

function getCachedMoments(): { id: string; expiresAt: number }[] {
  return [
    ...useMomentFeedStore.getState().moments,
    ...useOwnMomentsStore.getState().moments,
    ...previewLookup.getValues(),
    ...replyLookup.getValues().map(({ momentId, expiresAt }) => ({ id: momentId, expiresAt })),
  ];
}

/** Removes each cached Moment at its expiresAt, and one that a lookup reports gone. */
export function startMomentRemoval(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function removeExpiredMoments() {
    for (const moment of getCachedMoments()) {
      if (!isUnexpired(moment, Date.now())) removeMomentFromCaches(moment.id);
    }
    scheduleNextRemoval();
  }

  function scheduleNextRemoval() {
    clearTimeout(timer);
    const expiryTimes = getCachedMoments().map((moment) => moment.expiresAt);
    if (expiryTimes.length === 0) return;
    // A device clock that is far behind would otherwise overflow the timer's 32-bit delay.
    timer = setTimeout(removeExpiredMoments, Math.min(DAY_MS, Math.min(...expiryTimes) - Date.now()));
  }

  const stores = [useMomentFeedStore, useOwnMomentsStore, previewLookup.useStore, replyLookup.useStore];
  scheduleNextRemoval();
  return combineSubscriptions([
    ...stores.map((store) => store.subscribe(scheduleNextRemoval)),
    // Timers do not run in the background.
    subscribeToResume(removeExpiredMoments),
    previewLookup.useStore.subscribe(({ entries }, { entries: previousEntries }) => {
      const goneMoments = useMomentFeedStore
        .getState()
        .moments.filter(({ id }) => entries[id]?.value === null && previousEntries[id]?.value);
      goneMoments.forEach(({ id }) => removeMomentFromCaches(id));
    }),
    () => clearTimeout(timer),
  ]);
}
