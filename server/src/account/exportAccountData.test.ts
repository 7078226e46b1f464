import { callFunction } from '../../test/context';
import { copyMessage, createFilledAccount, OTHER_TEXT, OWN_TEXT } from '../../test/filledAccount';
import { createUsersWithChat, sendText } from '../../test/messages';
import { createUser } from '../../test/users';
import { EXPORT_PAGE_SIZE } from './exportAccountData';
import { EXPORT_SECTIONS } from './exportSections';

function exportPage(user, cursor = null) {
  return callFunction('exportAccountData', user, { cursor });
}

it('fills every section for an account with data in every collection', async () => {
  const { user } = await createFilledAccount();

  const { sections } = await exportPage(user);

  expect(EXPORT_SECTIONS.map(({ name }) => name).filter((name) => sections[name].length === 0)).toEqual([]);
}, 60_000);

it("holds the user's own text, but not another user's text or block", async () => {
  const { user, blocker } = await createFilledAccount();

  const json = JSON.stringify(await exportPage(user));

  expect(json).toContain(OWN_TEXT);
  expect(json).not.toContain(OTHER_TEXT);
  expect(json).not.toContain(blocker.id);
}, 60_000);

it('writes timestamps in ISO 8601', async () => {
  const { sections } = await exportPage(await createUser({ createdAt: Date.parse('2027-01-02T03:04:05Z') }));

  expect(sections.account).toMatchObject([{ createdAt: '2027-01-02T03:04:05.000Z' }]);
});

it('returns each message once across pages', async () => {
  const { sender, chatId } = await createUsersWithChat();
  await copyMessage(await sendText(sender, chatId), EXPORT_PAGE_SIZE);

  const firstPage = await exportPage(sender);
  const secondPage = await exportPage(sender, firstPage.nextCursor);

  const messageIds = [firstPage, secondPage].flatMap(({ sections }) => sections.sentMessages.map(({ id }) => id));
  expect(messageIds).toHaveLength(EXPORT_PAGE_SIZE + 1);
  expect(new Set(messageIds).size).toBe(EXPORT_PAGE_SIZE + 1);
  expect(secondPage.nextCursor).toBeNull();
});

it("returns nothing of another user's chat that a cursor names", async () => {
  const { sender, chatId } = await createUsersWithChat();
  await sendText(sender, chatId);
  const sectionIndex = EXPORT_SECTIONS.findIndex(({ name }) => name === 'sentMessages');

  const { sections } = await exportPage(await createUser(), { sectionIndex, documentPath: `chats/${chatId}` });

  expect(sections.sentMessages).toEqual([]);
});

it.each(['chats', 'chats/a/messages', 'chats/..', 'chats/__id__', ''])(
  'refuses documentPath=%j',
  async (documentPath) => {
    const response = exportPage(await createUser(), { sectionIndex: 0, documentPath });

    await expect(response).rejects.toMatchObject({ reason: 'invalidRequest' });
  },
);
