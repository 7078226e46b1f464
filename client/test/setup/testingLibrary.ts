import { configure } from '@testing-library/react-native';

// The app's own timeout for a face check, during which the Functions emulator serves no other call.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // Listeners update the app whenever the emulators answer, which no test can wrap in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
