import { DAY_MS, MINUTE_MS, REPORTING_PERIOD_MS, UNMATCH_DURATION_MS } from '@nearlight/common';
import { createChat } from '../../test/chats';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { linkEmailAddress, requestDeletion } from '../../test/filledAccount';
import { createPresence, getPulseFeed, HOME_CELL } from '../../test/presence';
import { signInWithEmail } from '../../test/signIn';
import { callSendSpark, createSpark, getSpark } from '../../test/sparks';
import { createUser, getWallet } from '../../test/users';
import { getBlocks } from '../moderation/collections';
import { getHiddenUsers } from '../moderation/hiddenUserPages';
import { continueAccountDeletions } from './deletion/deleteAccount';

const EMAIL = 'sam@example.com';
const PROFILE = {
  displayName: 'Sam',
  bio: '',
  interests: ['hiking', 'books', 'coffee'],
  intentions: ['chat'],
  languages: ['en'],
};

let user, otherUser;

async function signUpAgain(now = Date.now()) {
  const newUser = { id: await signInWithEmail(EMAIL, { now }) };
  await callFunction('submitBirthDate', newUser, { birthDate: '1990-01-01', timeZone: 'UTC' });
  await callFunction('saveProfile', newUser, { ...PROFILE, acceptsTerms: true });
  return newUser;
}

/** Deletes `formerUser`, and returns the active account that its address opens after `delayMs`. */
async function replaceAccount(formerUser, delayMs = 0) {
  await requestDeletion(formerUser);
  const now = Date.now() + delayMs;
  await continueAccountDeletions(createPublicContext({ now }));
  return signUpAgain(now);
}

function finishDeletions() {
  return continueAccountDeletions(createPublicContext({ now: Date.now() + REPORTING_PERIOD_MS + MINUTE_MS }));
}

async function isVisibleToOtherUser({ id }, now = Date.now()) {
  return (await callFunction('getProfileCards', otherUser, { userIds: [id] }, { now })).cards.length === 1;
}

const callBlockUser = ({ id }) => callFunction('blockUser', otherUser, { userId: id });
const callUnblockUser = ({ id }) => callFunction('unblockUser', otherUser, { userId: id });

async function listBlocks() {
  return (await getBlocks(database).get()).docs.map((snapshot) => snapshot.data());
}

beforeEach(async () => {
  [user, otherUser] = await Promise.all([createUser(), createUser()]);
  await linkEmailAddress(user, EMAIL);
});

describe("another user's block", () => {
  beforeEach(() => callFunction('blockUser', otherUser, { userId: user.id }));

  it('applies to the next account', async () => {
    const newUser = await replaceAccount(user, 27 * DAY_MS);

    await expect(callSendSpark(newUser, otherUser)).rejects.toMatchObject({ reason: 'userUnavailable' });
  });

  it('applies to the account after the next', async () => {
    const newUser = await replaceAccount(await replaceAccount(user));

    await expect(callSendSpark(newUser, otherUser)).rejects.toMatchObject({ reason: 'userUnavailable' });
  });

  it("stays one nameless entry in the blocker's list", async () => {
    const [{ createdAt }] = await listBlocks();

    await replaceAccount(user);

    expect(await listBlocks()).toMatchObject([{ blockerId: otherUser.id, blockedName: null, createdAt }]);
  });

  it('can be lifted', async () => {
    const newUser = await replaceAccount(user);
    const [{ blockedId }] = await listBlocks();

    await callFunction('unblockUser', otherUser, { userId: blockedId });

    await expect(callSendSpark(newUser, otherUser)).resolves.toMatchObject({ outcome: 'sent' });
  });

  it('is not written to when the address signs up again', async () => {
    await requestDeletion(user);
    const snapshotBefore = await getBlocks(database).get();

    await signUpAgain();

    const listVersions = ({ docs }) => docs.map(({ id, updateTime }) => ({ id, updateTime }));
    expect(listVersions(await getBlocks(database).get())).toEqual(listVersions(snapshotBefore));
  });

  it("does not put the next account's id in the blocker's export", async () => {
    const newUser = await replaceAccount(user);

    const { sections } = await callFunction('exportAccountData', otherUser, { cursor: null });

    expect(JSON.stringify(sections)).not.toContain(newUser.id);
  });

  it('can be lifted by the former id after that account is erased', async () => {
    const newUser = await replaceAccount(user);
    await finishDeletions();

    await callUnblockUser(user);

    expect(await isVisibleToOtherUser(newUser)).toBe(true);
  });

  it('applies to the account after the next when the first one is erased', async () => {
    const secondUser = await replaceAccount(user);
    await finishDeletions();

    expect(await isVisibleToOtherUser(await replaceAccount(secondUser))).toBe(false);
  });

  it('does not apply to the account after the next once it is lifted', async () => {
    await requestDeletion(await replaceAccount(user));

    await callUnblockUser(user);

    expect(await isVisibleToOtherUser(await signUpAgain())).toBe(true);
  });

  it.each(['former', 'next'])(
    'stays in force with blocks of both accounts when that of the %s is lifted',
    async (account) => {
      const newUser = await replaceAccount(user);
      await callBlockUser(newUser);

      await callUnblockUser(account === 'former' ? user : newUser);

      expect(await isVisibleToOtherUser(newUser)).toBe(false);
    },
  );

  it('does not apply after the reporting period', async () => {
    const newUser = await replaceAccount(user, REPORTING_PERIOD_MS + MINUTE_MS);

    await expect(callSendSpark(newUser, otherUser)).resolves.toMatchObject({ outcome: 'sent' });
  });
});

describe('a block that arrives after the address has signed up again', () => {
  it('applies to the next account', async () => {
    const newUser = await replaceAccount(user);

    await callBlockUser(user);

    expect(await isVisibleToOtherUser(newUser)).toBe(false);
  });

  it('cancels a Spark of the next account', async () => {
    const sparkId = await createSpark(await replaceAccount(user), otherUser);

    await callBlockUser(user);

    expect(await getSpark(sparkId)).toMatchObject({ state: 'cancelled', readerIds: [] });
  });

  it('is listed under the former id, without a name', async () => {
    await replaceAccount(user);

    await callBlockUser(user);

    expect(await listBlocks()).toEqual([
      { blockerId: otherUser.id, blockedId: user.id, blockedName: null, createdAt: expect.any(Number) },
    ]);
  });

  it('can be lifted', async () => {
    const newUser = await replaceAccount(user);
    await callBlockUser(user);

    await callUnblockUser(user);

    expect(await isVisibleToOtherUser(newUser)).toBe(true);
  });

  it("does not hide the next account from itself when it names the caller's former id", async () => {
    const newUser = await replaceAccount(user);

    await callFunction('blockUser', newUser, { userId: user.id });

    expect((await getHiddenUsers(database).get()).size).toBe(0);
  });
});

describe('an unmatch that arrives after the deletion', () => {
  let chatId;

  const callUnmatchUser = () => callFunction('unmatchUser', otherUser, { chatId });

  beforeEach(async () => {
    chatId = await createChat(user, otherUser);
    await requestDeletion(user);
  });

  it('applies to a next account that exists', async () => {
    const newUser = await signUpAgain();

    await callUnmatchUser();

    expect(await isVisibleToOtherUser(newUser)).toBe(false);
  });

  it('applies to a next account that is created later', async () => {
    await callUnmatchUser();

    expect(await isVisibleToOtherUser(await signUpAgain())).toBe(false);
  });

  it('expires', async () => {
    const newUser = await signUpAgain();

    await callUnmatchUser();

    expect(await isVisibleToOtherUser(newUser, Date.now() + UNMATCH_DURATION_MS)).toBe(true);
  });
});

it("does not inherit the user's own block", async () => {
  await callFunction('blockUser', user, { userId: otherUser.id });

  await expect(callSendSpark(await replaceAccount(user), otherUser)).resolves.toMatchObject({ outcome: 'sent' });
});

it("inherits another user's unmatch", async () => {
  await callFunction('unmatchUser', otherUser, { chatId: await createChat(user, otherUser) });

  await expect(callSendSpark(await replaceAccount(user), otherUser)).rejects.toMatchObject({
    reason: 'userUnavailable',
  });
});

it('inherits the cooldown of a declined Spark', async () => {
  await callFunction('declineSpark', otherUser, { sparkId: await createSpark(user, otherUser) });

  const newUser = await replaceAccount(user, 20 * MINUTE_MS);

  await expect(callSendSpark(newUser, otherUser)).rejects.toMatchObject({ reason: 'sparkCooldown' });
});

it('omits from Pulse a user toward whom it inherits a cooldown', async () => {
  await callFunction('declineSpark', otherUser, { sparkId: await createSpark(user, otherUser) });
  await createPresence(otherUser, HOME_CELL);
  const newUser = await replaceAccount(user);

  await callFunction('refreshPulse', newUser, { cell: HOME_CELL });

  expect(await getPulseFeed(newUser.id)).toMatchObject({ cards: [] });
});

it('cannot repeat a Spark that was pending at the deletion', async () => {
  await createSpark(user, otherUser);

  await expect(callSendSpark(await replaceAccount(user), otherUser)).rejects.toMatchObject({ reason: 'sparkCooldown' });
});

it("inherits the day's used Sparks", async () => {
  await createSpark(user, otherUser);
  const { dailyResetAt } = await getWallet(user.id);

  const newUser = await replaceAccount(user);

  expect(await getWallet(newUser.id)).toMatchObject({ dailyUsed: 1, dailyResetAt });
});
