import { configure } from '@testing-library/react-native';

// After the emulator resets a connection, the Firestore SDK waits up to 15 seconds before it listens again.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Listeners update the app whenever the emulators answer, which no test can wrap in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
