import { MINUTE_MS } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { v5 as createNameBasedUuid } from 'uuid';
import { createChat } from '../../test/chats';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { BLOCKED_WORD, PENDING_WORD } from '../../test/fixedModeration';
import { createUsersWithChat, getChatSummary, listMessages, seedMessages, sendText } from '../../test/messages';
import { createUser } from '../../test/users';
import { getRateLimits } from '../core/rateLimit';
import { getPendingContent } from '../moderation/pendingContent';
import { getNotifications } from '../notifications/collections';
import { getChats } from './collections';
import { MESSAGE_RATE_LIMIT } from './sendMessage';

it('numbers the messages of both users in the order of sending', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();

  await sendText(sender, chatId, 'First');
  await sendText(recipient, chatId, 'Second');

  expect(await listMessages(chatId)).toMatchObject([
    { sequence: 1, senderId: sender.id, body: 'First' },
    { sequence: 2, senderId: recipient.id, body: 'Second' },
  ]);
});

it('counts a message as unread only for its recipient', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();

  await sendText(sender, chatId);

  expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 1 });
  expect(await getChatSummary(sender, chatId)).toMatchObject({ unreadCount: 0 });
});

it('shortens the preview to one line without splitting a character', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();

  await sendText(sender, chatId, `Hi\n${'👨‍👩‍👧‍👦'.repeat(200)}`);

  expect((await getChatSummary(recipient, chatId)).lastMessage.preview).toBe(`Hi ${'👨‍👩‍👧‍👦'.repeat(97)}`);
});

it('keeps one notification for all the messages of a chat', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();

  await sendText(sender, chatId);
  await sendText(sender, chatId);

  const { docs } = await getNotifications(database, recipient.id).get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([{ kind: 'message', chatId, actorId: sender.id }]);
});

it('stores a retried message once, and counts it once toward the image threshold', async () => {
  const { sender, chatId } = await createUsersWithChat();
  const requestId = randomUUID();

  const firstResponse = await sendText(sender, chatId, 'Hello', { requestId });
  const secondResponse = await sendText(sender, chatId, 'Hello', { requestId });

  expect(secondResponse).toEqual(firstResponse);
  expect((await getChats(database).doc(chatId).get()).data()).toMatchObject({
    lastSequence: 1,
    textCounts: { [sender.id]: 1 },
  });
});

it('returns a message that 2.0.0 stored under another id when its request is retried', async () => {
  const { sender, chatId } = await createUsersWithChat();
  const requestId = randomUUID();
  const storedMessage = { id: createNameBasedUuid(requestId, sender.id), senderId: sender.id, requestId };
  await seedMessages(chatId, [storedMessage]);

  expect(await sendText(sender, chatId, 'Hello', { requestId })).toMatchObject(storedMessage);
});

it('queues both flagged messages when one requestId is used in two chats', async () => {
  const { sender, chatId } = await createUsersWithChat();
  const otherChatId = await createChat(sender, await createUser());
  const requestId = randomUUID();

  await sendText(sender, chatId, PENDING_WORD, { requestId });
  await sendText(sender, otherChatId, PENDING_WORD, { requestId });

  expect((await getPendingContent(database).get()).size).toBe(2);
});

it('stores only the id of a quoted message', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  const { id: quotedMessageId } = await sendText(sender, chatId, 'Flat route or the cliffs?');

  const { message } = await callFunction('sendMessage', recipient, {
    chatId,
    kind: 'text',
    body: 'Cliffs',
    quotedMessageId,
  });

  expect(message.quotedMessageId).toBe(quotedMessageId);
  expect(JSON.stringify(message)).not.toContain('Flat route');
});

it("rejects a quote of another chat's message", async () => {
  const [{ sender, chatId }, otherChat] = await Promise.all([createUsersWithChat(), createUsersWithChat()]);
  const { id: quotedMessageId } = await sendText(otherChat.sender, otherChat.chatId);

  const result = callFunction('sendMessage', sender, { chatId, kind: 'text', body: 'Hello', quotedMessageId });

  await expect(result).rejects.toMatchObject({ reason: 'messageUnavailable' });
});

it('gives concurrent messages distinct sequence numbers', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();

  await Promise.all([sendText(sender, chatId), sendText(recipient, chatId)]);

  expect((await listMessages(chatId)).map(({ sequence }) => sequence)).toEqual([1, 2]);
});

it('rejects text that moderation blocks', async () => {
  const { sender, chatId } = await createUsersWithChat();

  await expect(sendText(sender, chatId, BLOCKED_WORD)).rejects.toMatchObject({ reason: 'contentBlocked' });

  expect(await listMessages(chatId)).toEqual([]);
});

it('publishes flagged text and queues it for a moderator', async () => {
  const { sender, chatId } = await createUsersWithChat();

  const message = await sendText(sender, chatId, PENDING_WORD);

  const { docs } = await getPendingContent(database).get();
  expect(message.moderationState).toBe('pending');
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([{ targetId: message.id, parentId: chatId }]);
});

it.each([
  ['only spaces', ' \u200b ', { reason: 'textEmpty' }],
  ['2,001 characters', 'a'.repeat(2001), { reason: 'textTooLong', details: { limit: 2000 } }],
])('rejects %s', async (_, body, expectedError) => {
  const { sender, chatId } = await createUsersWithChat();

  await expect(sendText(sender, chatId, body)).rejects.toMatchObject(expectedError);
});

it('rejects a third user', async () => {
  const { chatId } = await createUsersWithChat();

  await expect(sendText(await createUser(), chatId)).rejects.toMatchObject({ reason: 'userUnavailable' });
});

it('rejects a blocked sender', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await callFunction('blockUser', recipient, { userId: sender.id });

  await expect(sendText(sender, chatId)).rejects.toMatchObject({ reason: 'userUnavailable' });
});

it.each(['suspended', 'deleted'])('rejects a message to a %s recipient', async (status) => {
  const { sender, chatId } = await createUsersWithChat({}, { status });

  await expect(sendText(sender, chatId)).rejects.toMatchObject({ reason: 'userUnavailable' });
});

it('rejects the 121st message of a minute, and names the delay', async () => {
  const { sender, chatId } = await createUsersWithChat();
  const now = Date.now();
  await getRateLimits(database)
    .doc(`${MESSAGE_RATE_LIMIT.name}_${sender.id}`)
    .set({ subject: sender.id, usedAt: Array(120).fill(now - 1000), expiresAt: now + MINUTE_MS });

  await expect(sendText(sender, chatId, 'Hello', { now })).rejects.toMatchObject({
    reason: 'rateLimited',
    details: { retryAfterMs: MINUTE_MS - 1000 },
  });
});

it('rejects a sender whose profile a moderator has hidden', async () => {
  const { sender, chatId } = await createUsersWithChat({ profile: { moderationState: 'hidden' } });

  await expect(sendText(sender, chatId)).rejects.toMatchObject({ reason: 'senderProfileHidden' });
});

it('rejects a message in a paused chat', async () => {
  const { sender, chatId } = await createUsersWithChat();
  await getChats(database).doc(chatId).update({ isPaused: true });

  await expect(sendText(sender, chatId)).rejects.toMatchObject({ reason: 'chatPaused' });
});
