import { SAFETY_LIST_PAGE_SIZE } from '@nearlight/common';
import { callFunction } from '../../../test/context';
import { createUsersWithChat, sendText } from '../../../test/messages';
import { fileReport, seedEndedChats } from '../../../test/moderation';
import { createUser } from '../../../test/users';

async function createEndedChat() {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await callFunction('blockUser', sender, { userId: recipient.id });
  return { sender, recipient, chatId };
}

it('gives dates, and neither the other user nor the cause', async () => {
  const { recipient, chatId } = await createEndedChat();

  expect(await callFunction('listEndedConversations', recipient, {})).toEqual({
    conversations: [
      { chatId, startedAt: expect.any(Number), endedAt: expect.any(Number), lastOwnMessage: null, isReported: false },
    ],
    nextCursor: null,
  });
});

it("gives the caller's own last message, and none of the other user's", async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await sendText(recipient, chatId, 'Hello');
  await sendText(recipient, chatId, 'Please stop');
  await sendText(sender, chatId, 'No');
  await callFunction('blockUser', sender, { userId: recipient.id });

  const { conversations } = await callFunction('listEndedConversations', recipient, {});

  expect(conversations[0].lastOwnMessage).toEqual({ kind: 'text', preview: 'Please stop' });
});

it('leaves out an open chat', async () => {
  const { sender } = await createUsersWithChat();

  expect(await callFunction('listEndedConversations', sender, {})).toEqual({ conversations: [], nextCursor: null });
});

it('marks a conversation as reported for the reporter alone', async () => {
  const { sender, recipient, chatId } = await createEndedChat();
  await fileReport(recipient, { targetType: 'conversation', targetId: chatId });

  const lists = await Promise.all([recipient, sender].map((user) => callFunction('listEndedConversations', user, {})));

  expect(lists).toMatchObject([{ conversations: [{ isReported: true }] }, { conversations: [{ isReported: false }] }]);
});

it('keeps a conversation reportable after a report from before its end', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  const message = await sendText(sender, chatId);
  await fileReport(recipient, { targetType: 'message', targetId: message.id, chatId });
  await callFunction('blockUser', sender, { userId: recipient.id });

  const { conversations } = await callFunction('listEndedConversations', recipient, {});

  expect(conversations).toMatchObject([{ isReported: false }]);
});

it('lists each conversation once across pages, from both sides and with equal end times', async () => {
  const user = await createUser();
  const chatIds = await seedEndedChats(user, SAFETY_LIST_PAGE_SIZE + 5);

  const firstPage = await callFunction('listEndedConversations', user, {});
  const secondPage = await callFunction('listEndedConversations', user, { cursor: firstPage.nextCursor });

  const listedIds = [...firstPage.conversations, ...secondPage.conversations].map(({ chatId }) => chatId);
  expect(listedIds.sort()).toEqual(chatIds.sort());
  expect(secondPage.nextCursor).toBeNull();
});
