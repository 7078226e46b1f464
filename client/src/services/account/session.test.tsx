import { createUsersWithChat, sendText } from '@nearlight/server/test/messages';
import { createUser, getUser } from '@nearlight/server/test/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openConversation } from '../../../test/chat';
import { secureStoreItems } from '../../../test/device';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import { SessionEndedError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { useDeviceStore } from '../../core/deviceStore';
import * as unreadCountModule from '../../hooks/chat/useUnreadMessageCount';
import { i18n } from '../../locales/i18n';
import { useSessionStore } from '../../stores/account/sessionStore';
import { signOut } from './signOut';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['is not JSON', '{"formatVersion":1,"sta'],
  ['has another shape', '{"formatVersion":1,"state":{"entries":7,"user":7,"summaries":7}}'],
  ['has a later format version', '{"formatVersion":2,"state":{}}'],
])('launches when the saved state %s', async (_, savedValue) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await renderApp({ user: await createUser() });

  await app.restart(async () =>
    AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, savedValue])),
  );

  expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
});

it('starts signed out after a reinstallation, although the Keychain kept the session', async () => {
  const app = await renderApp({ user: await createUser() });

  await app.restart(() => AsyncStorage.clear());

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
  expect(secureStoreItems.size).toBe(0);
});

it('shows a recovery screen after a render error, and recovers from it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ user: await createUser() });
  const hookSpy = jest.spyOn(unreadCountModule, 'useUnreadMessageCount').mockImplementation(() => {
    throw new Error('Render failed.');
  });

  // Any change that renders the tab navigator again.
  await act(() => i18n.changeLanguage('en'));
  await screen.findByText('Something went wrong');
  hookSpy.mockRestore();
  await pressButton('Restart Nearlight');

  expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
});

it('rejects a call that is in flight at sign-out', async () => {
  const user = await createUser();
  const app = await renderApp({ user });
  app.network.holdRequests('getProfileCards');
  const result = callApi('getProfileCards', { userIds: [user.id] }).catch((error) => error);
  await waitFor(() => expect(app.network.getRequests('getProfileCards')).toHaveLength(1));

  await act(signOut);

  expect(await result).toBeInstanceOf(SessionEndedError);
});

it("reports the device's time zone and language", async () => {
  const user = await createUser({ timeZone: 'Asia/Tokyo' });

  await renderApp({ user, languageCode: 'de' });

  await waitFor(async () => expect(await getUser(user.id)).toMatchObject({ timeZone: 'Europe/Berlin' }));
  await waitFor(() => expect(useSessionStore.getState().preferences.locale).toBe('de'));
});

it('receives what it missed when the connection returns', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  const app = await openConversation(recipient, chatId);
  await app.goOffline();
  await waitFor(() => expect(useDeviceStore.getState().isServerReachable).toBe(false));
  await sendText(sender, chatId, 'While you were away');

  await app.goOnline();

  expect(await screen.findByText('While you were away')).toBeOnTheScreen();
});
