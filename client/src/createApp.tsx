import '../global.css';
import './locales/i18n';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield, ToastHost } from './components/shared';
import { useAppVersionStore } from './core/appVersion';
import { useAppFonts } from './hooks/shared/useAppFonts';
import { RootNavigator } from './root/RootNavigator';
import { RecoveryScreen } from './screens/core/RecoveryScreen';
import { UpdateRequiredScreen } from './screens/core/UpdateRequiredScreen';
import { setServices, type Services } from './services/services';
import { startApp } from './root/startApp';
import { useAuthStore } from './core/authStore';

function App() {
  const isRestored = useAuthStore((state) => state.isRestored);
  const userId = useAuthStore((state) => state.userId);
  const isUpdateRequired = useAppVersionStore((state) => state.isUpdateRequired);
  const isReady = useAppFonts() && isRestored;

  useEffect(() => startApp(), []);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={RecoveryScreen} resetKeys={[userId]}>
          {isReady && (isUpdateRequired ? <UpdateRequiredScreen /> : <RootNavigator />)}
        </ErrorBoundary>
        <ToastHost />
        <TapShield />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

/** Returns the root component, bound to `services`. */
export function createApp(services: Services): ComponentType {
  setServices(services);
  void SplashScreen.preventAutoHideAsync();
  return App;
}
