import { DAY_MS, SAFETY_LIST_PAGE_SIZE, type User } from '@nearlight/common';
import { getChats } from '@nearlight/server/src/chat/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { sendText } from '@nearlight/server/test/messages';
import { seedEndedChats } from '@nearlight/server/test/moderation';
import { createReplyNotification } from '@nearlight/server/test/notifications';
import { createNamedUser, createUser } from '@nearlight/server/test/users';
import { test } from '../support/fixtures';
import { captureWhenVisible, pressButton, extendToastDuration } from '../support/steps';

async function createEndedChat(user: User, ageInDays: number, ownText?: string): Promise<void> {
  const chatId = await createChat(user, await createUser());
  if (ownText !== undefined) await sendText(user, chatId, ownText);
  const now = Date.now() - ageInDays * DAY_MS;
  await getChats(database)
    .doc(chatId)
    .update({ createdAt: now - 4 * DAY_MS });
  await callFunction('unmatchUser', user, { chatId }, { now });
}

test('a report', async ({ openApp }) => {
  const user = await createUser();
  await createReplyNotification(user, await createNamedUser('Tomás'));
  const app = await openApp({ user });
  await app.navigate('Notifications');
  await app.page.getByText(/spare racket/).waitFor();
  await pressButton(app, 'Report or block Tomás');
  await app.captureScreen('menu', { hasVariants: true });
  await pressButton(app, 'Report this reply');
  await app.captureScreen('report-reasons', { hasVariants: true });
  await pressButton(app, 'Harassment or hate');
  await app.page.getByRole('textbox').fill('Keeps replying after I asked him to stop.');
  await app.captureScreen('report-note', { hasVariants: true });

  await app.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await captureWhenVisible(app, 'Discard this report?', 'report-discard');
  await pressButton(app, 'Keep writing');
  const stopFailures = await app.failRequests('createReport');
  await pressButton(app, 'Send report');
  await captureWhenVisible(app, /^No connection/, 'report-failed');
  await stopFailures();
  await pressButton(app, 'Send report');
  await captureWhenVisible(app, 'Thanks for telling us', 'report-sent', { hasVariants: true });
});

test('unmatch and block in a conversation', async ({ openApp }) => {
  const name = 'Maximiliane Charlotte von Berg';
  const [user, otherUser] = await Promise.all([createUser(), createNamedUser(name)]);
  const chatId = await createChat(user, otherUser);
  await sendText(otherUser, chatId, 'Tea or coffee?');
  const app = await openApp({ user });
  await extendToastDuration(app);
  await app.navigate('Conversation', { chatId });
  await pressButton(app, `Report or block ${name}`);
  await app.captureScreen('menu-chat', { hasVariants: true });
  await pressButton(app, 'Unmatch');
  await app.captureScreen('unmatch');
  await pressButton(app, 'Cancel');
  await pressButton(app, `Report or block ${name}`);
  await pressButton(app, `Block ${name}`);
  await app.captureScreen('block', { hasVariants: true });

  await app.failRequests('blockUser');
  await pressButton(app, 'Block');
  await app.navigate('BlockedList');
  await captureWhenVisible(app, /^Hidden on this phone/, 'blocked-queued');
});

test('the blocked list', async ({ openApp }) => {
  const user = await createUser();
  const app = await openApp({ user });
  await app.navigate('BlockedList');
  await captureWhenVisible(app, 'You haven’t blocked anyone', 'blocked-empty');
  for (const [index, name] of ['Viktor', 'Maximiliane Charlotte von Berg', 'Dana'].entries()) {
    const { id: userId } = await createNamedUser(name);
    await callFunction('blockUser', user, { userId }, { now: Date.now() - index * 9 * DAY_MS });
  }
  await captureWhenVisible(app, 'Dana', 'blocked', { hasVariants: true });
  await pressButton(app, 'Unblock Viktor');
  await app.captureScreen('unblock');
  await pressButton(app, 'Cancel');
  await app.goOffline();
  await captureWhenVisible(app, /^Last updated/, 'blocked-offline');
});

test('ended conversations', async ({ openApp }) => {
  const user = await createUser();
  const app = await openApp({ user });
  const stopFailures = await app.failRequests('listEndedConversations');
  await app.navigate('EndedConversations');
  await captureWhenVisible(app, 'Try again', 'ended-error');
  await stopFailures();
  await pressButton(app, 'Try again');
  await captureWhenVisible(app, 'No ended conversations', 'ended-empty');

  await pressButton(app, 'Back');
  await createEndedChat(user, 1, 'I don’t think we’re a match, sorry. All the best!');
  await createEndedChat(user, 1.1);
  await createEndedChat(user, 19, 'Please stop writing to me.');
  await app.navigate('EndedConversations');
  await app.page
    .getByRole('button', { name: /^Report: / })
    .last()
    .click();
  await pressButton(app, 'Spam or scam');
  await pressButton(app, 'Send report');
  await captureWhenVisible(app, /^Reported$/, 'ended', { hasVariants: true });
});

test('older ended conversations', async ({ openApp }) => {
  const user = await createUser();
  await seedEndedChats(user, SAFETY_LIST_PAGE_SIZE + 1);
  const app = await openApp({ user });
  await app.navigate('EndedConversations');
  await app.page.getByRole('button', { name: 'Show older' }).waitFor();
  await app.failRequests('listEndedConversations');
  await pressButton(app, 'Show older');
  await app.page.getByText(/^No connection/).waitFor();
  await app.page.getByRole('button', { name: 'Show older' }).scrollIntoViewIfNeeded();
  await app.captureScreen('ended-page-failed');
});
