import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Fakes } from './createDevServices';
import { DevMenu } from './menu/DevMenu';

/** Draws the dev menu, and whatever stands in for the system's own interface, above the app. */
export function createDevRoot(App: ComponentType, fakes: Fakes): ComponentType {
  return function DevRoot() {
    return (
      <SafeAreaProvider>
        <App />
        <DevMenu fakes={fakes} />
      </SafeAreaProvider>
    );
  };
}
