import type { ProfileCard } from '@nearlight/common';
import { useCallback } from 'react';
import { useShallow } from 'zustand/shallow';
import { requestProfileCards, useProfileCardStore } from '../../stores/profile/profileCardStore';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';

/** Returns each user's card by id: undefined until it has loaded, null when the user is unavailable. */
export function useProfileCards(userIds: string[]): Record<string, ProfileCard | null | undefined> {
  const joinedUserIds = userIds.join();
  useRefreshOnFocus(useCallback(() => requestProfileCards(joinedUserIds.split(',').filter(Boolean)), [joinedUserIds]));
  return useProfileCardStore(
    useShallow(({ entries }) => Object.fromEntries(userIds.map((userId) => [userId, entries[userId]?.card]))),
  );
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
