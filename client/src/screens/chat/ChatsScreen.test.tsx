import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import { createUsersWithChat, getChatSummary, seedTexts, sendText } from '@nearlight/server/test/messages';
import { createNearbyUser } from '@nearlight/server/test/presence';
import { createUser } from '@nearlight/server/test/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openConversation, sendTypedText, waitForMessages } from '../../../test/chat';
import { renderApp } from '../../../test/renderApp';
import { pressButton, runAccessibilityAction } from '../../../test/steps';
import * as chatPreviewModule from '../../hooks/chat/useChatPreview';
import { chatList } from '../../services/chat/chatList';

const MIRA = { profile: { displayName: 'Mira' } };

async function openChatList(user) {
  const app = await renderApp({ user });
  await app.navigate('Tabs', { screen: 'Chats' });
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('the Chats tab', () => {
  it('counts unread messages on the row and the tab until the chat is opened', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat(MIRA);
    await seedTexts(chatId, sender, 2);
    await openChatList(recipient);
    await screen.findByRole('tab', { name: 'Chats, 2 new' });

    await pressButton(/^Mira, 2 unread messages, Message 2/);

    await waitFor(async () => expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 0 }));
    await pressButton('Back');
    expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
  });

  it('shows nobody as online while the device is offline', async () => {
    const user = await createUser();
    await createChat(user, await createNearbyUser(MIRA));
    const app = await openChatList(user);
    await screen.findByRole('button', { name: /^Mira, Online/ });

    await app.goOffline();

    expect(await screen.findByRole('button', { name: /^Mira, You sparked/ })).toBeOnTheScreen();
  });

  it.each([
    ['blocks', (sender, recipient) => callFunction('blockUser', sender, { userId: recipient.id })],
    ['deletes the account', (sender) => callFunction('deleteAccount', sender, { confirmation: 'DELETE' })],
  ])('drops the badge, the row and the saved copy when the sender %s', async (_, endChat) => {
    const { sender, recipient, chatId } = await createUsersWithChat(MIRA);
    await sendText(sender, chatId, 'See you at the jetty');
    const app = await openChatList(recipient);
    await screen.findByRole('button', { name: /^Mira, 1 unread/ });

    await endChat(sender, recipient);

    await screen.findByText('No chats yet');
    await screen.findByRole('tab', { name: 'Chats' });
    await waitFor(async () => expect(JSON.stringify(await app.readStorage())).not.toMatch(/jetty|Mira/));
  });

  it('marks the list as out of date after a listener error, until the app resumes', async () => {
    const { recipient } = await createUsersWithChat(MIRA);
    const app = await openChatList(recipient);
    await screen.findByRole('button', { name: /^Mira, / });
    act(() => chatList.useStore.setState({ error: new Error('The listener failed.') }));
    await screen.findByText('This list may be out of date');

    await app.moveToBackground();
    await app.moveToForeground();

    expect(screen.queryByText('This list may be out of date')).not.toBeOnTheScreen();
  });

  it("marks a chat whose last message is the other member's and has been read", async () => {
    const { sender, recipient, chatId } = await createUsersWithChat(MIRA);
    await sendText(sender, chatId);
    await callFunction('markChatRead', recipient, { chatId, sequence: 1 });

    await openChatList(recipient);

    expect(await screen.findByText('Your turn')).toBeOnTheScreen();
  });

  it('previews a message that was sent after a rejected one', async () => {
    const { recipient, chatId } = await createUsersWithChat(MIRA);
    const app = await openConversation(recipient, chatId);
    await sendTypedText(BLOCKED_WORD);
    await screen.findByRole('button', { name: 'Edit' });
    await sendTypedText('Later');

    await app.navigate('Tabs', { screen: 'Chats' });

    await waitForMessages(chatId, [{ body: 'Later' }]);
    expect(await screen.findByText('You: Later')).toBeOnTheScreen();
  });

  it('offers report and block to a screen reader as an action of the row', async () => {
    const { recipient } = await createUsersWithChat(MIRA);
    await openChatList(recipient);

    runAccessibilityAction(await screen.findByRole('button', { name: /^Mira, / }), 'Report or block Mira');

    expect(await screen.findByText('Block Mira')).toBeOnTheScreen();
  });

  it('renders only the row whose chat has a new message', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat(MIRA);
    for (let index = 0; index < 3; index += 1) await createChat(await createUser(), recipient);
    await openChatList(recipient);
    await waitFor(() => expect(screen.getAllByRole('button', { name: /^(Mira|Sam), / })).toHaveLength(4));
    await sendText(sender, chatId, 'First');
    await screen.findByText('First');
    const renderSpy = jest.spyOn(chatPreviewModule, 'useChatPreview');

    await sendText(sender, chatId, 'Second');

    await screen.findByText('Second');
    expect(new Set(renderSpy.mock.calls.map(([summary]) => summary.chatId))).toEqual(new Set([chatId]));
  });
});
