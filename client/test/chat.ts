import { listMessages } from '@nearlight/server/test/messages';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';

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
