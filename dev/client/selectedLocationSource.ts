import { logError } from '@nearlight/client/src/core/logError';
import { deviceLocationSource } from '@nearlight/client/src/services/pulse/deviceLocationSource';
import type { LocationSource } from '@nearlight/client/src/services/pulse/LocationSource';
import { getCellId } from '@nearlight/common';
import { callDevServer } from '../devApi';
import { DEV_HOST } from './devHost';
import { devSettingsLoaded, useDevSettings } from './devSettings';
import type { FakeLocationSource } from './FakeLocationSource';

const deviceSourceWithDemoCity: LocationSource = {
  ...deviceLocationSource,
  async getPosition() {
    const position = await deviceLocationSource.getPosition();
    await callDevServer(DEV_HOST, 'moveDemoCity', { cell: getCellId(position) }).catch((error: unknown) =>
      logError('The demo city did not move.', error),
    );
    return position;
  },
};

/** Delegates to the source that is selected in the dev menu. */
export function createSelectedLocationSource(fakeSource: FakeLocationSource): LocationSource {
  useDevSettings.subscribe(({ fakeLocation }) => fakeSource.setState({ permission: 'granted', ...fakeLocation }));

  async function getSource(): Promise<LocationSource> {
    await devSettingsLoaded;
    return useDevSettings.getState().fakeLocation ? fakeSource : deviceSourceWithDemoCity;
  }

  return {
    getPermission: async () => (await getSource()).getPermission(),
    requestPermission: async () => (await getSource()).requestPermission(),
    isEnabled: async () => (await getSource()).isEnabled(),
    requestNetworkLocation: async () => (await getSource()).requestNetworkLocation(),
    getPosition: async () => (await getSource()).getPosition(),
    watchPosition: async (listener) => (await getSource()).watchPosition(listener),
  };
}
