import type { StoreApi } from 'zustand';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { useChatListStore } from '../../stores/chat/chatListStore';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { requestProfileCards, useProfileCardStore } from '../../stores/profile/profileCardStore';
import { usePulseStore } from '../../stores/pulse/pulseStore';
import { useSparksStore } from '../../stores/sparks/sparksStore';

function watchUserIds<State>(
  store: StoreApi<State>,
  selectUserIds: (state: State) => string[],
  isComparable: (state: State, previousState: State) => boolean = () => true,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (!isComparable(state, previousState)) return;
    const userIds = new Set(selectUserIds(state));
    const { entries } = useProfileCardStore.getState();
    const removedIds = selectUserIds(previousState).filter((id) => !userIds.has(id) && entries[id]?.card !== null);
    requestProfileCards(removedIds, 0);
  });
}

/**
 * The server never announces a block. When a user drops out of a live list, this fetches their card, and an absent
 * card removes them from the caches that have no listener, such as Moments and Split.
 */
export function startAvailabilityChecks(): Unsubscribe {
  return combineSubscriptions([
    watchUserIds(useChatListStore, ({ summaries }) => summaries.map(({ otherUserId }) => otherUserId)),
    watchUserIds(useNotificationStore, ({ notifications }) => notifications.map(({ actorId }) => actorId)),
    watchUserIds(useSparksStore, ({ received }) => received?.map(({ fromId }) => fromId) ?? []),
    watchUserIds(useSparksStore, ({ sent }) => sent?.map(({ toId }) => toId) ?? []),
    watchUserIds(
      usePulseStore,
      ({ feed }) => feed?.userIds ?? [],
      // A new search replaces many cards for ordinary reasons.
      (state, previousState) => state.feed?.refreshedAt === previousState.feed?.refreshedAt,
    ),
  ]);
}
