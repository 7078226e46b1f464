import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { createUsersWithChat, getChatSummary, listMessages, seedMessages, sendText } from '../../test/messages';
import { getNotifications } from '../notifications/collections';

async function createChatWithMessage() {
  const users = await createUsersWithChat();
  const { id: messageId, chatId } = await sendText(users.sender, users.chatId);
  const setLiked = (caller, isLiked) => callFunction('setMessageLiked', caller, { chatId, messageId, isLiked });
  return { ...users, setLiked };
}

it('stores the like on the message', async () => {
  const { recipient, chatId, setLiked } = await createChatWithMessage();

  await setLiked(recipient, true);

  expect(await listMessages(chatId)).toMatchObject([{ likedById: recipient.id }]);
});

it('removes the like', async () => {
  const { recipient, chatId, setLiked } = await createChatWithMessage();
  await setLiked(recipient, true);

  await setLiked(recipient, false);

  expect(await listMessages(chatId)).toMatchObject([{ likedById: null }]);
});

it("creates no notification and leaves the sender's summary unchanged", async () => {
  const { sender, recipient, chatId, setLiked } = await createChatWithMessage();
  const summary = await getChatSummary(sender, chatId);

  await setLiked(recipient, true);

  expect(await getChatSummary(sender, chatId)).toEqual(summary);
  expect((await getNotifications(database, sender.id).get()).size).toBe(0);
});

it('rejects a like of an own message', async () => {
  const { sender, setLiked } = await createChatWithMessage();

  await expect(setLiked(sender, true)).rejects.toMatchObject({ reason: 'messageUnavailable' });
});

it('rejects a like of a hidden message', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await seedMessages(chatId, [{ senderId: sender.id, body: null, moderationState: 'hidden' }]);
  const [{ id: messageId }] = await listMessages(chatId);

  const result = callFunction('setMessageLiked', recipient, { chatId, messageId, isLiked: true });

  await expect(result).rejects.toMatchObject({ reason: 'messageUnavailable' });
});

it('rejects a blocked caller', async () => {
  const { sender, recipient, setLiked } = await createChatWithMessage();
  await callFunction('blockUser', sender, { userId: recipient.id });

  await expect(setLiked(recipient, true)).rejects.toMatchObject({ reason: 'userUnavailable' });
});
