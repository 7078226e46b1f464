import { UNMATCH_DURATION_MS, type User } from '@nearlight/common';
import { callBlockUser, callUnblockUser, getVisibility, listBlocks, mira, sam } from '../../test/blockSteps';
import { createChat } from '../../test/chats';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { getChatSummary } from '../../test/messages';
import { callAsModerator, createModerator } from '../../test/moderation';
import { createUser } from '../../test/users';
import { getHiddenUsers } from './hiddenUserPages';
import { purgeExpiredUnmatches } from './hiddenUsers';

describe('unmatchUser', () => {
  it('expires after 30 days', async () => {
    const now = Date.now();
    await callFunction('unmatchUser', sam, { chatId: await createChat(sam, mira) }, { now });

    expect(await getVisibility(now + UNMATCH_DURATION_MS - 1)).toEqual([false, false]);
    expect(await getVisibility(now + UNMATCH_DURATION_MS)).toEqual([true, true]);
  });

  it('adds nothing to the blocked list', async () => {
    await callFunction('unmatchUser', sam, { chatId: await createChat(sam, mira) });

    expect(await listBlocks(sam)).toEqual([]);
  });

  it('keeps a chat closed that a suspension had closed first', async () => {
    const [chatId, moderator] = await Promise.all([createChat(sam, mira), createModerator()]);
    await callAsModerator('suspendUser', moderator, { userId: mira.id, reason: 'Spam' });

    await callFunction('unmatchUser', sam, { chatId });

    await callAsModerator('reinstateUser', moderator, { userId: mira.id, reason: 'Appeal upheld' });
    expect(await getChatSummary(sam, chatId)).toBeUndefined();
  });

  it("outlasts the other user's earlier block", async () => {
    const chatId = await createChat(sam, mira);
    await callBlockUser(mira, sam);

    await callFunction('unmatchUser', sam, { chatId });

    await callUnblockUser(mira, sam);
    expect(await getVisibility()).toEqual([false, false]);
  });

  it('stores one entry when it is repeated', async () => {
    const chatId = await createChat(sam, mira);
    await callFunction('unmatchUser', sam, { chatId });

    await callFunction('unmatchUser', sam, { chatId });

    expect((await getHiddenUsers(database).doc(mira.id).get()).data().entries).toHaveLength(1);
  });

  it('rejects a user outside the chat', async () => {
    const chatId = await createChat(sam, mira);

    await expect(callFunction('unmatchUser', await createUser(), { chatId })).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});

describe('purgeExpiredUnmatches', () => {
  const now = Date.now();

  async function unmatchAt(unmatchedAt: number, otherUser: User) {
    await callFunction('unmatchUser', sam, { chatId: await createChat(sam, otherUser) }, { now: unmatchedAt });
  }

  async function listEntryIds(user: User) {
    return (await getHiddenUsers(database).doc(user.id).get()).data().entries.map(({ userId }) => userId);
  }

  it('erases each unmatch for both users once it has expired', async () => {
    const laterUser = await createUser();
    await unmatchAt(now, mira);
    await unmatchAt(now + 1, laterUser);

    await purgeExpiredUnmatches(createPublicContext({ now: now + UNMATCH_DURATION_MS }));
    expect([await listEntryIds(sam), await listEntryIds(mira)]).toEqual([[laterUser.id], []]);

    await purgeExpiredUnmatches(createPublicContext({ now: now + 1 + UNMATCH_DURATION_MS }));
    expect(await listEntryIds(sam)).toEqual([]);
  });

  it('keeps a block between the same users', async () => {
    await unmatchAt(now, mira);
    await callBlockUser(mira, sam);

    await purgeExpiredUnmatches(createPublicContext({ now: now + UNMATCH_DURATION_MS }));

    expect(await getVisibility(now + UNMATCH_DURATION_MS)).toEqual([false, false]);
  });
});
