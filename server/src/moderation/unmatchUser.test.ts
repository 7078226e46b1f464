import { UNMATCH_DURATION_MS, type User } from '@nearlight/common';
import { callBlockUser, getVisibility, listBlocks, mira, sam } from '../../test/blockSteps';
import { createChat } from '../../test/chats';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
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
