import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef';

/** Waits until the button is shown and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Selects the action with `label` from the list that a screen reader offers for `element`. */
export function runAccessibilityAction(element, label: string): void {
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForRoute(name: string): Promise<void> {
  return waitFor(() => expect(navigationRef.isReady() && navigationRef.getCurrentRoute()?.name).toBe(name));
}

/** Jest lays nothing out, so a list renders only its first rows until it is given a size. */
export function showAllRows(testId: string): void {
  const list = screen.getByTestId(testId);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 400, height: 100_000 } } });
  fireEvent(list, 'contentSizeChange', 400, 100_000);
}
