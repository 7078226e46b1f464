import { configure } from '@testing-library/react-native';

// The app's own timeout for a face check.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // Listeners update the app whenever the emulators respond, which no test can wrap in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
