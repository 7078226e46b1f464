import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppProcess } from './appProcess';
import type { Fakes } from './createDevServices';
import { FakeSystemNotifications } from './FakeSystemNotifications';
import { DevMenu } from './menu/DevMenu';

/** Draws the dev menu and the fake system notifications above the app. */
export function createDevRoot(App: ComponentType, fakes: Fakes): ComponentType {
  return function DevRoot() {
    const isAppRunning = useAppProcess((state) => state.isRunning);
    return (
      <SafeAreaProvider>
        {isAppRunning && <App />}
        <FakeSystemNotifications push={fakes.push} />
        <DevMenu fakes={fakes} />
      </SafeAreaProvider>
    );
  };
}
