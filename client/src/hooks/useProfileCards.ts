import type { ProfileCard } from '@nearlight/common';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import { combineSubscriptions } from '../services/subscriptions';
import { subscribeToResume } from '../stores/deviceStore';
import { requestProfileCards, useProfileCardStore } from '../stores/profileCardStore';

/** Fetches absent and stale cards on mount, when the screen regains focus, and when the app resumes. */
function useCardRefresh(userIds: string[]): void {
  const navigation = useContext(NavigationContext);
  const joinedUserIds = userIds.join();

  useEffect(() => {
    if (joinedUserIds === '') return;
    const refreshCards = () => {
      if (navigation?.isFocused() ?? true) requestProfileCards(joinedUserIds.split(','));
    };
    refreshCards();
    return combineSubscriptions([subscribeToResume(refreshCards), navigation?.addListener('focus', refreshCards)]);
  }, [joinedUserIds, navigation]);
}

/** Returns each user's card by id: undefined until it has loaded, null when the user is unavailable. */
export function useProfileCards(userIds: string[]): Record<string, ProfileCard | null | undefined> {
  useCardRefresh(userIds);
  return useProfileCardStore(
    useShallow(({ entries }) => Object.fromEntries(userIds.map((userId) => [userId, entries[userId]?.card]))),
  );
}

export type ProfileCardStatus = 'loading' | 'available' | 'unavailable' | 'error';

export function useProfileCard(userId: string) {
  const card = useProfileCards([userId])[userId];
  const error = useProfileCardStore(({ entries, errors }) => (entries[userId] ? undefined : errors[userId]));

  let status: ProfileCardStatus = error ? 'error' : 'loading';
  if (card !== undefined) status = card ? 'available' : 'unavailable';
  return { status, card: card ?? null, error, refresh: () => requestProfileCards([userId], 0) };
}
