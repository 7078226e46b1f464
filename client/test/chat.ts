import { listMessages } from '@nearlight/server/test/messages';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { pressButton } from './steps';

/** Launches the app, and resolves when the conversation has loaded. */
export async function openConversation(user, chatId: string) {
  const app = await renderApp({ user });
  await app.navigate('Conversation', { chatId });
  await screen.findByLabelText('Message');
  return app;
}

export async function sendTypedText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  // Not pressButton: the button stays disabled for a text that is too long.
  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));
}

/** Waits until the server holds exactly these messages after the first `skippedCount`. */
export function waitForMessages(chatId: string, expectedMessages: object[], skippedCount = 0): Promise<void> {
  return waitFor(async () => expect((await listMessages(chatId)).slice(skippedCount)).toMatchObject(expectedMessages));
}

export async function pressMenuItem(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('menuitem', { name }));
}

/** Chooses an item of the composer's "+" menu. */
export async function chooseAttachment(name: 'Plan to meet' | 'Image' | 'Voice message'): Promise<void> {
  await pressButton('Add a plan, image or voice message');
  await pressMenuItem(name);
}

export async function chooseMessageAction(text: string, action: string): Promise<void> {
  fireEvent(await screen.findByText(text), 'longPress');
  await pressMenuItem(action);
}
