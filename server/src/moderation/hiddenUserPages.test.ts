import { UNMATCH_DURATION_MS, type User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { createChat } from '../../test/chats';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { requestDeletion } from '../../test/filledAccount';
import { createUser } from '../../test/users';
import { getHiddenUsers, HIDDEN_USER_PAGE_SIZE } from './hiddenUserPages';
import { getHiddenUserIds, purgeExpiredUnmatches } from './hiddenUsers';

/** What format version 1 could store in its single document. */
const FULL_DOCUMENT_ENTRY_COUNT = 9400;

let sam: User;
let mira: User;

beforeEach(async () => {
  [sam, mira] = await Promise.all([createUser(), createUser()]);
});

/** Adds blocks of Sam by `blockerIds` to the first page, as format version 1 did. */
async function seedBlocksOfSam(blockerIds: string[]) {
  const reference = getHiddenUsers(database).doc(sam.id);
  const page = (await reference.get()).data() ?? { entries: [] };
  const newEntries = blockerIds.map((userId) => ({ userId, initiatorId: userId, expiresAt: null }));
  await reference.set({ ...page, entries: [...page.entries, ...newEntries] });
}

/** Moves Sam's entries so far to an overflow page. */
async function overflowFirstPage() {
  await seedBlocksOfSam(Array(HIDDEN_USER_PAGE_SIZE).fill(randomUUID()));
  await callFunction('blockUser', await createUser(), { userId: sam.id });
}

function getIdsHiddenFrom(user: User) {
  return database.runTransaction((transaction) => getHiddenUserIds(createPublicContext(), transaction, user.id));
}

async function readAllPages() {
  return JSON.stringify((await getHiddenUsers(database).get()).docs.map((page) => [page.id, page.data()]));
}

describe('a user whose document is full', () => {
  const blockerIds = Array.from({ length: FULL_DOCUMENT_ENTRY_COUNT }, () => randomUUID());

  beforeEach(() => seedBlocksOfSam(blockerIds));

  it('can be blocked, and loses no entry', async () => {
    await callFunction('blockUser', mira, { userId: sam.id });

    expect([...(await getIdsHiddenFrom(sam))]).toEqual([...blockerIds, mira.id]);
  });

  it('can block', async () => {
    await callFunction('blockUser', sam, { userId: mira.id });

    expect(await getIdsHiddenFrom(mira)).toEqual(new Set([sam.id]));
  });
});

describe('an entry on an overflow page', () => {
  it('is removed by an unblock', async () => {
    await callFunction('blockUser', mira, { userId: sam.id });
    await overflowFirstPage();

    await callFunction('unblockUser', mira, { userId: sam.id });

    expect(await getIdsHiddenFrom(sam)).not.toContain(mira.id);
  });

  it('is purged when its unmatch expires', async () => {
    await callFunction('unmatchUser', mira, { chatId: await createChat(sam, mira) });
    await overflowFirstPage();

    await purgeExpiredUnmatches(createPublicContext({ now: Date.now() + UNMATCH_DURATION_MS }));

    expect(await getIdsHiddenFrom(sam)).not.toContain(mira.id);
  });

  it.each([
    ['owner', () => sam],
    ['other user', () => mira],
  ])('is erased with the account of its %s', async (_role, getUser) => {
    await callFunction('blockUser', mira, { userId: sam.id });
    await overflowFirstPage();

    await requestDeletion(getUser());

    expect(await readAllPages()).not.toContain(getUser().id);
  });
});
