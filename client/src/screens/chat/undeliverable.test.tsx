import { callFunction } from '@nearlight/server/test/context';
import { createUsersWithChat, sendText } from '@nearlight/server/test/messages';
import { callAsModerator, createModerator, reportAndReview } from '@nearlight/server/test/moderation';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openConversation, sendTypedText, waitForMessages } from '../../../test/chat';
import { confirmBlock, MENU_LABEL } from '../../../test/safetySheet';
import { pressButton, typeText } from '../../../test/steps';
import { requestProfileCards } from '../../stores/profile/profileCardStore';

const DRAFT_TEXT = 'Half a thought';

async function openChatWithDraft() {
  const { sender: user, recipient: mira, chatId } = await createUsersWithChat({}, { profile: { displayName: 'Mira' } });
  const app = await openConversation(user, chatId);
  await typeText('Message', DRAFT_TEXT);
  return { app, user, mira, chatId };
}

async function openChatAfterBlockByMira() {
  const scenario = await openChatWithDraft();
  await callFunction('blockUser', scenario.mira, { userId: scenario.user.id });
  await screen.findByText('This conversation has ended');
  return scenario;
}

function waitUntilStorageOmits(app, pattern: string | RegExp) {
  return waitFor(async () => expect(JSON.stringify(await app.readStorage())).not.toMatch(pattern));
}

it('shows the draft in a conversation that the other user has ended', async () => {
  await openChatAfterBlockByMira();

  await screen.findByRole('heading', { name: 'Not sent' });
  expect(screen.getByText(DRAFT_TEXT)).toBeOnTheScreen();
});

it('deletes such a draft on request', async () => {
  const { app } = await openChatAfterBlockByMira();

  await pressButton('Delete unsent message');

  await waitUntilStorageOmits(app, DRAFT_TEXT);
});

it('shows a queued message in Chats, without a name, when its recipient blocked while the app was closed', async () => {
  const { app, user, mira } = await openChatWithDraft();
  await app.goOffline();
  await sendTypedText('Still queued');

  await app.restart(() => callFunction('blockUser', mira, { userId: user.id }));
  await app.goOnline();
  await app.navigate('Tabs', { screen: 'Chats' });

  await screen.findByRole('heading', { name: 'Not sent' });
  expect(screen.getByText('Still queued')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/Mira/)).not.toBeOnTheScreen());
});

describe('a chat whose other profile is hidden', () => {
  async function openPausedChat() {
    const { app, user, mira, chatId } = await openChatWithDraft();
    await sendText(mira, chatId, 'Last words');
    const moderator = await createModerator();
    const target = { targetType: 'user', targetId: mira.id } as const;
    await callAsModerator('hideContent', moderator, { review: await reportAndReview(user, target), reason: 'Spam' });
    await act(() => requestProfileCards([mira.id], 0));
    await screen.findByText('This chat is paused');
    return {
      app,
      restoreProfile: () => callAsModerator('restoreContent', moderator, { ...target, reason: 'A mistake' }),
    };
  }

  it('shows its messages without the name or a composer', async () => {
    await openPausedChat();

    expect(await screen.findByText('Last words')).toBeOnTheScreen();
    expect(screen.queryByText(/Mira/)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it('offers Report, Block and Unmatch', async () => {
    await openPausedChat();

    await pressButton(/^Report or block/);

    expect(await screen.findAllByRole('button', { name: /^(Report|Block|Unmatch)(?! or)/ })).toHaveLength(3);
  });

  it('stays in Chats', async () => {
    const { app } = await openPausedChat();

    await app.navigate('Tabs', { screen: 'Chats' });

    expect(await screen.findByRole('button', { name: /^Paused chat, / })).toBeOnTheScreen();
  });

  it('returns with its draft when the profile is restored', async () => {
    const { restoreProfile } = await openPausedChat();

    await restoreProfile();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(DRAFT_TEXT);
  });
});

it('deletes the draft and the queued messages at the user’s own block', async () => {
  const { app } = await openChatWithDraft();
  await app.goOffline();
  await sendTypedText('Still queued');
  await typeText('Message', DRAFT_TEXT);
  await pressButton(MENU_LABEL);

  await confirmBlock();

  await waitUntilStorageOmits(app, /Still queued|Half a thought/);
});

it('opens a draft of release 1.0.0, which has no isUndeliverable', async () => {
  const { app, user, mira, chatId } = await openChatWithDraft();
  const savedState = { formatVersion: 1, state: { drafts: { [mira.id]: { text: 'Saved earlier', recording: null } } } };

  await app.restart(() => AsyncStorage.setItem(`nearlight/accounts/${user.id}/chatDrafts`, JSON.stringify(savedState)));
  await app.navigate('Conversation', { chatId });

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Saved earlier');
});

it('sends a message that release 1.1.0 queued, which has no quotedMessageId', async () => {
  const { app, user, mira, chatId } = await openChatWithDraft();
  const payload = { chatId, recipientId: mira.id, kind: 'text', body: 'Queued earlier' };
  const entry = { id: randomUUID(), payload, createdAt: Date.now(), failedAttemptCount: 2, refusal: null };
  const savedJson = JSON.stringify({ formatVersion: 1, state: { entries: [entry] } });

  await app.restart(() => AsyncStorage.setItem(`nearlight/accounts/${user.id}/messageOutbox`, savedJson));

  await waitForMessages(chatId, [{ body: 'Queued earlier' }]);
});
