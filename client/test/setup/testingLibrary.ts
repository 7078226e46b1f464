import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Listeners update the app whenever the emulators answer, which no test can wrap in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
