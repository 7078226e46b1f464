import { SECOND_MS, type AppNotification, type PushData } from '@nearlight/common';
import type { StoreApi } from 'zustand';
import { useDeviceStore } from '../../core/deviceStore';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { requestProfileCards, useProfileCardStore } from '../../stores/profile/profileCardStore';

const LOAD_TIMEOUT_MS = 3 * SECOND_MS;

/** Resolves to the selected value once it is defined, or to undefined without a network or after LOAD_TIMEOUT_MS. */
function waitForValue<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value | undefined,
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, LOAD_TIMEOUT_MS);
    const unsubscribe = store.subscribe((state) => select(state) !== undefined && finishWaiting());
    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve(select(store.getState()));
    }
    if (select(store.getState()) !== undefined || !useDeviceStore.getState().hasNetwork) finishWaiting();
  });
}

/** At a cold start the actor's card, and with it their name, is not in the cache yet. */
export async function loadActorCard({ actorId }: PushData): Promise<void> {
  requestProfileCards([actorId]);
  await waitForValue(useProfileCardStore, ({ entries, errors }) => entries[actorId] ?? errors[actorId]);
}

/** A push has no band. It comes from the stored notification, which may still be loading after a resume. */
export async function waitForBand({ notificationId }: PushData): Promise<AppNotification['band']> {
  const notification = await waitForValue(useNotificationStore, ({ notifications }) =>
    notifications.find(({ id }) => id === notificationId),
  );
  return notification?.band ?? null;
}
