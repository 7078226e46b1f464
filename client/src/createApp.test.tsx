import { APP_VERSION_HEADER } from '@nearlight/common';
import { createUsersWithChat } from '@nearlight/server/test/messages';
import { createUser } from '@nearlight/server/test/users';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openConversation, sendTypedText, waitForMessages } from '../test/chat';
import { renderApp } from '../test/renderApp';
import { pressButton } from '../test/steps';
import { callApi } from './core/callApi';
import { useSessionStore } from './stores/account/sessionStore';

it('restores the session after a restart without a network', async () => {
  const user = await createUser();
  const app = await renderApp({ user });
  await waitFor(() => expect(useSessionStore.getState().profile).not.toBeNull());

  await app.restart(app.goOffline);

  expect(useSessionStore.getState().profile.userId).toBe(user.id);
});

it('retries a call with the same requestId after its response is lost', async () => {
  const { network } = await renderApp({ user: await createUser() });
  network.failRequests('checkProfileText', 'dropResponse', 1);

  await callApi('checkProfileText', { displayName: 'Sam' });

  const [firstRequest, retriedRequest] = network.getRequests('checkProfileText');
  expect(retriedRequest).toEqual(firstRequest);
});

describe("below the server's minimum version", () => {
  async function sendFromOutdatedApp(text: string) {
    const { sender, chatId } = await createUsersWithChat();
    const app = await openConversation(sender, chatId);
    const restoreVersion = app.network.replaceHeader('sendMessage', APP_VERSION_HEADER, '0.9.0');
    await sendTypedText(text);
    await screen.findByRole('heading', { name: 'Update Nearlight' });
    return { app, chatId, restoreVersion };
  }

  it("opens the app's store page", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await sendFromOutdatedApp('Hello');

    await pressButton(/^Open (App Store|Google Play)$/);

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/apps\.apple\.com\/app\/id\d+$|play\.google\.com/));
  });

  it('keeps an unsent message, and sends it after the update', async () => {
    const { app, chatId, restoreVersion } = await sendFromOutdatedApp('Still here');

    await app.restart(restoreVersion);

    await waitForMessages(chatId, [{ body: 'Still here' }]);
  });
});
