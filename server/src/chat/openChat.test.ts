import { randomUUID } from 'node:crypto';
import { createChat } from '../../test/chats';
import { database } from '../../test/database';
import { getChatSummary, listMessages, sendText } from '../../test/messages';
import { createUser } from '../../test/users';
import { getPendingContent } from '../moderation/pendingContent';
import { getChats } from './collections';
import type { OpeningReply } from './openChat';

const REPLY_TEXT = 'I can only do 7:30, meet at the lighthouse?';

async function createChatWithReply(overrides: Partial<OpeningReply> = {}) {
  const [author, replier] = await Promise.all([createUser(), createUser()]);
  const reply: OpeningReply = {
    id: randomUUID(),
    momentId: randomUUID(),
    senderId: replier.id,
    text: REPLY_TEXT,
    moderationState: 'ok',
    createdAt: Date.now(),
    ...overrides,
  };
  return { author, replier, reply, chatId: await createChat(author, replier, null, reply) };
}

it('stores the reply as the first message', async () => {
  const { author, replier, reply, chatId } = await createChatWithReply();

  await sendText(author, chatId, '7:30 works');

  expect(await listMessages(chatId)).toMatchObject([
    { sequence: 1, senderId: replier.id, body: REPLY_TEXT, momentId: reply.momentId },
    { sequence: 2, senderId: author.id, momentId: null },
  ]);
});

it('does not count the reply in textCounts', async () => {
  const { author, replier, chatId } = await createChatWithReply();

  const chat = await getChats(database).doc(chatId).get();

  expect(chat.data()?.textCounts).toEqual({ [author.id]: 0, [replier.id]: 0 });
});

it("previews the reply as read in the author's summary", async () => {
  const { author, chatId } = await createChatWithReply();

  expect(await getChatSummary(author, chatId)).toMatchObject({ lastMessage: { preview: REPLY_TEXT }, unreadCount: 0 });
});

it('omits a hidden reply', async () => {
  const { chatId } = await createChatWithReply({ moderationState: 'hidden' });

  expect(await listMessages(chatId)).toEqual([]);
});

it('queues the copy of a pending reply for a moderator', async () => {
  const { chatId } = await createChatWithReply({ moderationState: 'pending' });

  const { docs } = await getPendingContent(database).where('parentId', '==', chatId).get();

  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([{ targetType: 'message', text: REPLY_TEXT }]);
});
