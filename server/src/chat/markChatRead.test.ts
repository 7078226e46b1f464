import { callFunction } from '../../test/context';
import { createUsersWithChat, getChatSummary, listMessages, seedTexts } from '../../test/messages';
import { createUser } from '../../test/users';

const PRO = { tier: 'pro' };

async function listReadTimes(chatId) {
  return (await listMessages(chatId)).map(({ readAt }) => readAt);
}

it('clears the unread count', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await seedTexts(chatId, sender, 2);

  await callFunction('markChatRead', recipient, { chatId, sequence: 2 });

  expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 0, readSequence: 2 });
});

it('leaves a later message unread', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await seedTexts(chatId, sender, 3);

  await callFunction('markChatRead', recipient, { chatId, sequence: 2 });

  expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 1 });
});

it("does not count the reader's own later message", async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await seedTexts(chatId, sender, 1);
  await seedTexts(chatId, recipient, 1);

  await callFunction('markChatRead', recipient, { chatId, sequence: 1 });

  expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 0 });
});

it('does not mark messages that do not exist yet', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await seedTexts(chatId, sender, 1);

  await callFunction('markChatRead', recipient, { chatId, sequence: 1000 });

  expect(await getChatSummary(recipient, chatId)).toMatchObject({ readSequence: 1 });
});

it('rejects a third user', async () => {
  const { chatId } = await createUsersWithChat();

  const result = callFunction('markChatRead', await createUser(), { chatId, sequence: 1 });

  await expect(result).rejects.toMatchObject({ reason: 'userUnavailable' });
});

describe('read receipts', () => {
  it('writes readAt on the messages that were on screen when both users are Pro', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat(PRO, PRO);
    await seedTexts(chatId, sender, 3);
    const now = Date.now();

    await callFunction('markChatRead', recipient, { chatId, sequence: 2 }, { now });

    expect(await listReadTimes(chatId)).toEqual([now, now, null]);
  });

  it("does not write readAt on the reader's own messages", async () => {
    const { sender, chatId } = await createUsersWithChat(PRO, PRO);
    await seedTexts(chatId, sender, 1);

    await callFunction('markChatRead', sender, { chatId, sequence: 1 });

    expect(await listReadTimes(chatId)).toEqual([null]);
  });

  it.each([
    ['the sender is Plus', { tier: 'plus' }, PRO],
    ['the reader is Free', PRO, {}],
    ["the sender's Pro has expired", { ...PRO, tierExpiresAt: 1 }, PRO],
  ])('does not write readAt when %s', async (_, senderOptions, recipientOptions) => {
    const { sender, recipient, chatId } = await createUsersWithChat(senderOptions, recipientOptions);
    await seedTexts(chatId, sender, 1);

    await callFunction('markChatRead', recipient, { chatId, sequence: 1 });

    expect(await listReadTimes(chatId)).toEqual([null]);
  });
});
