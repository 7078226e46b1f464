import { readSignInCode } from '@nearlight/dev/server/signIn';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { pressButton, typeText } from './steps';

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

/** Goes from the welcome screen to the code screen. */
export async function requestCode(email: string): Promise<void> {
  await pressButton('Continue with e-mail');
  await typeText('E-mail address', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
}

export async function signInWithEmail(email: string): Promise<void> {
  await requestCode(email);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), await readSignInCode(email));
}
