import { updatePushRegistration } from '@nearlight/client/src/services/notifications/pushRegistration';
import { devSettingsLoaded, useDevSettings } from './devSettings';
import type { FakePush } from './FakePush';

/** Keeps the fake's permission across reloads, as a phone does. */
export async function persistPushPermission({ store }: FakePush): Promise<void> {
  await devSettingsLoaded;
  store.setState({ permission: useDevSettings.getState().pushPermission });
  updatePushRegistration();
  store.subscribe(({ permission }, previousState) => {
    if (permission !== previousState.permission) useDevSettings.setState({ pushPermission: permission });
  });
}
