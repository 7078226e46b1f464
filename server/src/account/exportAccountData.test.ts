import { callFunction } from '../../test/context';
import { copyMessage, createFilledAccount, OTHER_TEXT, OWN_TEXT } from '../../test/filledAccount';
import { createUsersWithChat, sendPlan, sendText } from '../../test/messages';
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

it('holds no timestamp as a number', async () => {
  const { user } = await createFilledAccount();

  expect(JSON.stringify((await exportPage(user)).sections)).not.toMatch(/[:,[]\d{13,}[,}\]]/);
}, 60_000);

it('writes timestamps in ISO 8601', async () => {
  const { sections } = await exportPage(await createUser({ createdAt: Date.parse('2027-01-02T03:04:05Z') }));

  expect(sections.account).toMatchObject([{ createdAt: '2027-01-02T03:04:05.000Z' }]);
});

it('writes nested timestamps in ISO 8601', async () => {
  const fallbackPlan = { tier: 'plus', tierExpiresAt: Date.parse('2027-03-01T00:00:00Z'), tierWillRenew: false };

  const { sections } = await exportPage(await createUser({ tier: 'pro', fallbackPlan }));

  expect(sections.account).toMatchObject([{ fallbackPlan: { tierExpiresAt: '2027-03-01T00:00:00.000Z' } }]);
});

it('holds the dating answers', async () => {
  const answers = { gender: 'woman', datingGenders: ['man'] };

  const { sections } = await exportPage(await createUser({ profile: { intentions: ['dating'], ...answers } }));

  expect(sections.profile).toMatchObject([answers]);
});

it('lists a dismissed user', async () => {
  const [user, dismissedUser] = await Promise.all([createUser(), createUser()]);
  await callFunction('dismissUser', user, { userId: dismissedUser.id });

  const { sections } = await exportPage(user);

  expect(sections.dismissals).toEqual([{ userId: dismissedUser.id, dismissedUntil: expect.any(String) }]);
});

it('lists messages oldest first across pages', async () => {
  const { sender, chatId } = await createUsersWithChat();
  const message = await sendText(sender, chatId);
  for (const offsetMs of [3, 1, 2]) await copyMessage({ ...message, createdAt: message.createdAt + offsetMs }, 110);

  const firstPage = await exportPage(sender);
  const secondPage = await exportPage(sender, firstPage.nextCursor);

  const times = [firstPage, secondPage].flatMap(({ sections }) =>
    sections.sentMessages.map(({ createdAt }) => createdAt),
  );
  expect(times).toHaveLength(331);
  expect(times).toEqual([...times].sort());
});

it("holds a plan's place and time", async () => {
  const { sender, chatId } = await createUsersWithChat();
  const { plan } = await sendPlan(sender, chatId, { place: 'Lighthouse steps' });

  const { sections } = await exportPage(sender);

  const startsAt = new Date(plan.startsAt).toISOString();
  expect(sections.sentMessages).toMatchObject([{ body: 'Lighthouse steps', plan: { startsAt } }]);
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
  'rejects documentPath=%j',
  async (documentPath) => {
    const response = exportPage(await createUser(), { sectionIndex: 0, documentPath });

    await expect(response).rejects.toMatchObject({ reason: 'invalidRequest' });
  },
);
