import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

/** Renders the root component that `loadEntry` registers. */
export function renderEntry(loadEntry: () => unknown): void {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntry();
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}
