import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// The whole app loads inside the test, and with an empty cache Babel compiles it first.
jest.setTimeout(240_000);

/** Renders the root component that `loadEntry` registers. */
export function renderEntry(loadEntry: () => unknown): void {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntry();
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}
