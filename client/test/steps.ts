import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef';

/** Waits until the button is shown and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForRoute(name: string): Promise<void> {
  return waitFor(() => expect(navigationRef.isReady() && navigationRef.getCurrentRoute()?.name).toBe(name));
}
