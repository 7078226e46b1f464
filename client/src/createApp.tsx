import './locales/i18n';
import { useEffect, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/core/RecoveryScreen';
import { setServices, type Services } from './services/services';
import { startApp } from './services/startApp';
import { useAuthStore } from './stores/authStore';

function App() {
  const isRestored = useAuthStore((state) => state.isRestored);
  useEffect(() => startApp(), []);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ErrorBoundary FallbackComponent={RecoveryScreen}>{isRestored && <RootNavigator />}</ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

/** Returns the root component, bound to `services`. */
export function createApp(services: Services): ComponentType {
  setServices(services);
  return App;
}
