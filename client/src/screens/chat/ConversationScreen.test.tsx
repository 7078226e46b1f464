import { callFunction } from '@nearlight/server/test/context';
import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import {
  createUsersWithChat,
  getChatSummary,
  listMessages,
  seedMessages,
  seedTexts,
  sendText,
} from '@nearlight/server/test/messages';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createUser } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { chooseAttachment, openConversation, sendTypedText, waitForMessages } from '../../../test/chat';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import * as rowFrameModule from '../../components/chat/RowFrame';
import { signOut } from '../../services/account/signOut';

const MIRA = { profile: { displayName: 'Mira' } };

afterEach(() => jest.restoreAllMocks());

describe('sending', () => {
  it('shows a message before the server has responded', async () => {
    const { sender, chatId } = await createUsersWithChat();
    const app = await openConversation(sender, chatId);
    app.network.holdRequests('sendMessage');

    await sendTypedText('Tea or coffee?');

    expect(screen.getByText('Tea or coffee?')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('stores and shows a message once when responses are lost', async () => {
    const { sender, chatId } = await createUsersWithChat({}, MIRA);
    const app = await openConversation(sender, chatId);
    app.network.failRequests('sendMessage', 'dropResponse', 2);

    await sendTypedText('Hello');

    await waitFor(() => expect(app.network.getRequests('sendMessage')).toHaveLength(3));
    expect(await screen.findByText('1 of 3 sent · 0 of 3 received')).toBeOnTheScreen();
    expect(screen.getAllByText('Hello')).toHaveLength(1);
    await waitForMessages(chatId, [{ body: 'Hello' }]);
  });

  it('sends messages written offline in order after a restart', async () => {
    const { sender, chatId } = await createUsersWithChat();
    const app = await openConversation(sender, chatId);
    await app.goOffline();
    for (const text of ['One', 'Two', 'Three']) await sendTypedText(text);

    await app.restart();
    await app.goOnline();

    await waitForMessages(chatId, [{ body: 'One' }, { body: 'Two' }, { body: 'Three' }]);
  });

  it('has a composer offline in a chat that this phone has not opened', async () => {
    const { sender, chatId } = await createUsersWithChat({}, MIRA);
    const app = await renderApp({ user: sender });
    await app.navigate('Tabs', { screen: 'Chats' });
    await screen.findByRole('button', { name: /^Mira, / });
    await app.goOffline();
    await pressButton(/^Mira, /);

    await sendTypedText('Written offline');
    await app.goOnline();

    await waitForMessages(chatId, [{ body: 'Written offline' }]);
  });

  it('keeps a plan form that was filled in offline while the chat loads', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat({}, MIRA);
    await sendText(recipient, chatId, 'Shall we meet?');
    const app = await renderApp({ user: sender });
    await app.navigate('Tabs', { screen: 'Chats' });
    await screen.findByRole('button', { name: /^Mira, / });
    await app.goOffline();
    await pressButton(/^Mira, /);
    await chooseAttachment('Plan to meet');
    fireEvent.changeText(await screen.findByLabelText('Place'), 'The lighthouse');

    await app.goOnline();

    await screen.findByText('You and Mira sparked', { includeHiddenElements: true });
    expect(screen.getByLabelText('Place')).toHaveDisplayValue('The lighthouse');
  });

  it('closes its menu when another screen opens', async () => {
    const { sender, chatId } = await createUsersWithChat();
    const app = await openConversation(sender, chatId);
    await pressButton('Add a plan, image or voice message');
    await screen.findByRole('menuitem', { name: 'Plan to meet' });

    await app.navigate('Notifications');

    expect(screen.queryByRole('menuitem', { name: 'Plan to meet', includeHiddenElements: true })).toBeNull();
  });

  it('never sends a queued message that was deleted offline', async () => {
    const { sender, chatId } = await createUsersWithChat();
    const app = await openConversation(sender, chatId);
    await app.goOffline();
    await sendTypedText('Second thoughts');

    await pressButton('Delete');
    await app.goOnline();
    await sendTypedText('Kept');

    await waitForMessages(chatId, [{ body: 'Kept' }]);
  });

  it('disables Delete while a retry is in flight', async () => {
    const { sender, chatId } = await createUsersWithChat();
    const app = await openConversation(sender, chatId);
    app.network.failRequests('sendMessage');
    await sendTypedText('Hello');
    await screen.findByRole('button', { name: 'Delete', disabled: false });

    app.network.holdRequests('sendMessage');

    expect(await screen.findByRole('button', { name: 'Delete', disabled: true })).toBeOnTheScreen();
  });

  it('puts a first line into the composer for editing', async () => {
    const profile = { interests: ['running', 'books', 'coffee'] };
    const { sender, chatId } = await createUsersWithChat({ profile }, { profile });
    await openConversation(sender, chatId);

    await pressButton('Where do you like to run?');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Where do you like to run?');
  });

  it('keeps a rejected message, and returns it to the composer for editing', async () => {
    const { sender, chatId } = await createUsersWithChat();
    await openConversation(sender, chatId);
    await sendTypedText(`You ${BLOCKED_WORD}`);
    await screen.findByText("This content can't be posted");

    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(`You ${BLOCKED_WORD}`);
  });

  it('names the limit for 2,001 characters, and keeps the text', async () => {
    const { sender, chatId } = await createUsersWithChat();
    await openConversation(sender, chatId);

    await sendTypedText('a'.repeat(2001));

    expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
  });

  it('names the unsent messages before a sign-out discards them', async () => {
    const { sender, chatId } = await createUsersWithChat();
    const app = await openConversation(sender, chatId);
    await app.goOffline();
    await sendTypedText('Still queued');
    await pressButton('Back');
    await app.navigate('Tabs', { screen: 'Profile' });

    await pressButton('Sign out');

    expect(await screen.findByText('Not sent yet: 1 message')).toBeOnTheScreen();
  });

  it("gives the next account on the phone none of the previous one's queue or cache", async () => {
    const { sender, chatId } = await createUsersWithChat({}, MIRA);
    const app = await openConversation(sender, chatId);
    const endFailures = app.network.failRequests('sendMessage');
    await sendTypedText('Still queued');

    await act(signOut);
    endFailures();
    // At the same position, the server would list the previous account in the next one's Pulse.
    app.fakes.locationSource.setState({ position: createRandomPosition() });
    await app.signIn(await createUser());

    fireEvent.press(await screen.findByRole('tab', { name: 'Chats' }));
    await screen.findByText('No chats yet');
    expect(JSON.stringify(await app.readStorage())).not.toMatch(new RegExp(`Still queued|Mira|${sender.id}`));
    expect(await listMessages(chatId)).toEqual([]);
  });
});

describe('a conversation', () => {
  it('shows its saved history and draft after an offline restart', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await sendText(sender, chatId, 'Saved message');
    const app = await openConversation(recipient, chatId);
    fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
    await app.goOffline();

    await app.restart();
    await app.navigate('Conversation', { chatId });

    expect(await screen.findByText('Saved message')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('has the composer and its send button inside the view that avoids the keyboard', async () => {
    const { sender, chatId } = await createUsersWithChat();
    await openConversation(sender, chatId);

    fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');

    // The tabs below the conversation have such a view too.
    const avoidingView = within(screen.UNSAFE_getAllByProps({ behavior: 'padding' }).at(-1));
    expect(avoidingView.getByLabelText('Message')).toBeOnTheScreen();
    expect(avoidingView.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  it('loads earlier messages a page at a time', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await seedTexts(chatId, sender, 45);
    await openConversation(recipient, chatId);
    const getRowCount = () => screen.getByTestId('message-list').props.data.length;
    expect(getRowCount()).toBe(30);

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitFor(() => expect(getRowCount()).toBe(45));
    expect(screen.getByText('You and Sam sparked')).toBeOnTheScreen();
  });

  it('marks a message that arrives in the background as read only on resume', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    const app = await openConversation(recipient, chatId);
    await app.moveToBackground();

    await sendText(sender, chatId, 'Are you there?');

    await screen.findByText('Are you there?');
    expect(app.network.getRequests('markChatRead')).toEqual([]);
    await app.moveToForeground();
    await waitFor(async () => expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 0 }));
  });

  it('keeps a message unread that arrives while the list is scrolled up, and counts it on the arrow', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await seedTexts(chatId, sender, 1);
    await openConversation(recipient, chatId);
    await waitFor(async () => expect(await getChatSummary(recipient, chatId)).toMatchObject({ readSequence: 1 }));
    const size = { width: 400, height: 600 };
    const nativeEvent = { contentOffset: { y: 500 }, contentSize: size, layoutMeasurement: size };
    fireEvent.scroll(screen.getByTestId('message-list'), { nativeEvent });

    await sendText(sender, chatId, 'Newest');

    expect(await screen.findByRole('button', { name: 'Go to the newest message, 1 new' })).toBeOnTheScreen();
    expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 1 });
  });

  it('opens at the first unread message, also on an earlier page', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await seedTexts(chatId, sender, 45);
    await callFunction('markChatRead', recipient, { chatId, sequence: 5 });
    const scrollSpy = jest.spyOn(FlatList.prototype, 'scrollToIndex');

    await openConversation(recipient, chatId);

    // Index 0 is message 45.
    await waitFor(() => expect(scrollSpy).toHaveBeenCalledWith(expect.objectContaining({ index: 39 })));
  });

  it('shows a placeholder for a message of an unknown kind', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await seedMessages(chatId, [{ senderId: sender.id, kind: 'poll', mediaDetails: { options: [] } }]);

    await openConversation(recipient, chatId);

    expect(screen.getByText('Update Nearlight to see this message')).toBeOnTheScreen();
  });

  it('shows a read receipt when both members are Pro', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat({ tier: 'pro' }, { tier: 'pro' });
    await sendText(sender, chatId);
    await openConversation(sender, chatId);
    expect(screen.queryByLabelText('Read')).not.toBeOnTheScreen();

    await callFunction('markChatRead', recipient, { chatId, sequence: 1 });

    expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('ends on screen when the other member blocks', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await sendText(sender, chatId, 'Last words');
    await openConversation(recipient, chatId);

    await callFunction('blockUser', sender, { userId: recipient.id });

    expect(await screen.findByText('This conversation has ended')).toBeOnTheScreen();
    expect(screen.queryByText('Last words')).not.toBeOnTheScreen();
  });

  it('renders only the new row when a message arrives', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    const seeds = Array.from({ length: 12 }, (_, index) => ({ senderId: index % 2 ? recipient.id : sender.id }));
    await seedMessages(chatId, seeds);
    await openConversation(recipient, chatId);
    const renderSpy = jest.spyOn(rowFrameModule, 'RowFrame');

    await sendText(sender, chatId, 'Newest');

    await screen.findByText('Newest');
    expect(renderSpy).toHaveBeenCalledTimes(1);
  });
});

describe('a conversation with many unread messages', () => {
  const getList = () => screen.getByTestId('message-list');
  const getListedSequences = () => getList().props.data.map(({ item }) => item.sequence);

  /** Message 6 is the first unread one. */
  async function createUnreadChat(messageCount: number) {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await seedTexts(chatId, sender, messageCount);
    await callFunction('markChatRead', recipient, { chatId, sequence: 5 });
    return { sender, recipient, chatId };
  }

  async function openAtFirstUnread(messageCount: number) {
    const { recipient, chatId } = await createUnreadChat(messageCount);
    await openConversation(recipient, chatId);
    await waitFor(() => expect(getListedSequences()).toContain(6));
    return { recipient, chatId };
  }

  /** Jest lays nothing out, so the list reports no row as viewable by itself. */
  function showMessages(firstSequence: number, lastSequence: number) {
    const viewableItems = getList()
      .props.data.filter(({ item }) => item.sequence >= firstSequence && item.sequence <= lastSequence)
      .map((item) => ({ item }));
    fireEvent(getList(), 'viewableItemsChanged', { viewableItems });
  }

  it('opens at the first unread message without loading the 260 after it', async () => {
    const scrollSpy = jest.spyOn(FlatList.prototype, 'scrollToIndex');

    await openAtFirstUnread(266);

    expect(getListedSequences()).toHaveLength(35);
    const index = getListedSequences().indexOf(6);
    await waitFor(() => expect(scrollSpy).toHaveBeenCalledWith(expect.objectContaining({ index })));
  });

  it('marks only the messages that have been on screen as read', async () => {
    const { recipient, chatId } = await openAtFirstUnread(100);

    showMessages(6, 15);

    await waitFor(async () => expect(await getChatSummary(recipient, chatId)).toMatchObject({ readSequence: 15 }));
  });

  it('loads later messages a page at a time', async () => {
    await openAtFirstUnread(100);

    showMessages(21, 30);

    await waitFor(() => expect(getListedSequences()[0]).toBe(65));
  });

  it('goes to the newest page with the arrow, which counts every unread message', async () => {
    await openAtFirstUnread(100);

    await pressButton('Go to the newest message, 95 new');

    expect(getListedSequences()).toEqual(Array.from({ length: 30 }, (_, index) => 100 - index));
  });

  it('clears the unread count after a jump to the newest page', async () => {
    const { recipient, chatId } = await openAtFirstUnread(100);

    await pressButton('Go to the newest message, 95 new');

    await waitFor(async () => expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 0 }));
  });

  it('goes to the newest page for a sent message', async () => {
    await openAtFirstUnread(100);

    await sendTypedText('Sorry, I was away');

    expect(await screen.findByText('Sorry, I was away')).toBeOnTheScreen();
  });

  it('returns to the first of several messages that arrived in the background', async () => {
    const { sender, recipient, chatId } = await createUnreadChat(5);
    const app = await openConversation(recipient, chatId);
    await app.moveToBackground();
    await seedTexts(chatId, sender, 20);
    await screen.findByText('Message 25');
    const scrollSpy = jest.spyOn(FlatList.prototype, 'scrollToIndex');

    await app.moveToForeground();

    // Index 0 is message 25.
    await waitFor(() => expect(scrollSpy).toHaveBeenCalledWith(expect.objectContaining({ index: 19 })));
  });
});
