import { DAY_MS, MINUTE_MS, REPORTING_PERIOD_MS } from '@nearlight/common';
import { createChat } from '../../test/chats';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { linkEmailAddress, requestDeletion } from '../../test/filledAccount';
import { createPresence, getPulseFeed, HOME_CELL } from '../../test/presence';
import { signInWithEmail } from '../../test/signIn';
import { callSendSpark, createSpark } from '../../test/sparks';
import { createUser, getWallet } from '../../test/users';
import { getBlocks } from '../moderation/collections';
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

/** Deletes `formerUser`, and returns the active account that its address opens after `delayMs`. */
async function replaceAccount(formerUser, delayMs = 0) {
  await requestDeletion(formerUser);
  const now = Date.now() + delayMs;
  await continueAccountDeletions(createPublicContext({ now }));
  const newUser = { id: await signInWithEmail(EMAIL, { now }) };
  await callFunction('submitBirthDate', newUser, { birthDate: '1990-01-01', timeZone: 'UTC' });
  await callFunction('saveProfile', newUser, { ...PROFILE, acceptsTerms: true });
  return newUser;
}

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

  it('does not apply after the reporting period', async () => {
    const newUser = await replaceAccount(user, REPORTING_PERIOD_MS + MINUTE_MS);

    await expect(callSendSpark(newUser, otherUser)).resolves.toMatchObject({ outcome: 'sent' });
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
