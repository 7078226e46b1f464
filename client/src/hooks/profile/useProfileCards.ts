import type { ProfileCard } from '@nearlight/common';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useShallow } from 'zustand/shallow';
import { isUserAvailable, useAvailabilityStore } from '../../core/availability';
import { startPolling, subscribeToResume } from '../../core/deviceStore';
import { combineSubscriptions } from '../../core/subscriptions';
import { requestProfileCards, useProfileCardStore } from '../../stores/profile/profileCardStore';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';

/** Returns each cached card by user id, without a request: undefined if absent, null for an unavailable user. */
export function useCachedCards(userIds: string[]): Record<string, ProfileCard | null | undefined> {
  const unavailableIds = useAvailabilityStore(
    useShallow((state) => userIds.filter((id) => !isUserAvailable(id, state))),
  );
  return useProfileCardStore(
    useShallow(({ entries }) =>
      Object.fromEntries(userIds.map((id) => [id, unavailableIds.includes(id) ? null : entries[id]?.card])),
    ),
  );
}

/** Like useCachedCards, and fetches the cards that are absent or old. */
export function useProfileCards(userIds: string[]): Record<string, ProfileCard | null | undefined> {
  const cardsById = useCachedCards(userIds);
  const availableIds = userIds.filter((userId) => cardsById[userId] !== null).join();
  const unavailableIds = userIds.filter((userId) => cardsById[userId] === null).join();
  useRefreshOnFocus(
    useCallback(
      () => requestProfileCards(`${availableIds},${unavailableIds}`.split(',').filter(Boolean)),
      [availableIds, unavailableIds],
    ),
  );
  return cardsById;
}

export type ProfileCardStatus = 'loading' | 'available' | 'unavailable' | 'error';

/** Stays `loading` while `userId` is undefined. */
export function useProfileCard(userId: string | undefined) {
  const userIds = userId === undefined ? [] : [userId];
  const [card] = Object.values(useProfileCards(userIds));
  const error = useProfileCardStore(({ errors }) => (userId && card === undefined ? errors[userId] : undefined));

  let status: ProfileCardStatus = error ? 'error' : 'loading';
  if (card !== undefined) status = card ? 'available' : 'unavailable';
  return { status, card: card ?? null, error, refresh: () => requestProfileCards(userIds, 0) };
}

/** For a screen that is about one user: the card is fetched at each focus, resume and poll, whatever its age. */
export function useCurrentProfileCard(userId: string | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (userId === undefined) return;
      const fetchCard = () => requestProfileCards([userId], 0);
      fetchCard();
      return combineSubscriptions([subscribeToResume(fetchCard), startPolling(fetchCard)]);
    }, [userId]),
  );
  return useProfileCard(userId);
}
