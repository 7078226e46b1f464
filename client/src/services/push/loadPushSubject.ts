import { SECOND_MS, type AppNotification, type PushData } from '@nearlight/common';
import { selectIsOffline, useDeviceStore } from '../../stores/deviceStore';
import { useNotificationStore } from '../../stores/notificationStore';
import { requestProfileCards, useProfileCardStore } from '../../stores/profileCardStore';
import { combineSubscriptions } from '../subscriptions';

const LOAD_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Waits for what a push lacks and a launch has not loaded yet: the actor's card, and the stored notification with its
 * band. Resolves to undefined when the notification is gone, or has not arrived within LOAD_TIMEOUT_MS.
 */
export function loadPushSubject({ notificationId, actorId }: PushData): Promise<AppNotification | undefined> {
  const findNotification = () => useNotificationStore.getState().notifications.find(({ id }) => id === notificationId);

  function isSettled(): boolean {
    const card = useProfileCardStore.getState().entries[actorId]?.card;
    const isLoaded = card !== undefined && findNotification() !== undefined;
    return isLoaded || card === null || selectIsOffline(useDeviceStore.getState());
  }

  requestProfileCards([actorId]);
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, LOAD_TIMEOUT_MS);
    const stores = [useNotificationStore, useProfileCardStore, useDeviceStore];
    const unsubscribe = combineSubscriptions(stores.map((store) => store.subscribe(finishIfSettled)));

    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve(findNotification());
    }

    function finishIfSettled() {
      if (isSettled()) finishWaiting();
    }

    finishIfSettled();
  });
}
