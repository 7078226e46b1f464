import {
  HOUR_MS,
  MAX_CARDS_PER_REQUEST,
  SPARK_LIFETIME_MS,
  SPLIT_BATCH_PAIR_COUNT,
  type SplitPair,
} from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { createChat } from '../../test/chats';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import {
  createNearbyUser,
  createNearbyUsers,
  createPresence,
  getCellInBand,
  getPresence,
  HOME_CELL,
} from '../../test/presence';
import { seedNearbyUsers } from '../../test/seedNearbyUsers';
import { createSpark } from '../../test/sparks';
import { seedSplitUnlocks } from '../../test/split';
import { createUser } from '../../test/users';

let viewer;

beforeEach(async () => {
  viewer = await createUser();
});

function getBatch(filters = {}) {
  return callFunction('getSplitPairs', viewer, { cell: HOME_CELL, filters });
}

function getUserIds(pairs: SplitPair[]) {
  return pairs.flatMap((pair) => pair.cards.map((card) => card.userId));
}

function recordPick(pair: Pick<SplitPair, 'id'>, pickedId: string) {
  return callFunction('recordSplitPick', viewer, { pairId: pair.id, pickedId });
}

/** Needs exactly two users nearby, so that every pair contains `user`. */
async function recordPicks(user, count: number) {
  for (const pair of (await getBatch()).pairs.slice(0, count)) await recordPick(pair, user.id);
}

describe('getSplitPairs', () => {
  it.each([0, 1])('returns no pair with %d other users nearby', async (userCount) => {
    await createNearbyUsers(userCount);
    expect((await getBatch()).pairs).toEqual([]);
  });

  it.each([2, 3, 5])('returns a full batch of two different users each with %d nearby', async (userCount) => {
    await createNearbyUsers(userCount);
    const { pairs } = await getBatch();
    expect(pairs.map((pair) => new Set(getUserIds([pair])).size)).toEqual(Array(SPLIT_BATCH_PAIR_COUNT).fill(2));
  });

  it("stores the caller's presence, also when nobody is nearby", async () => {
    await getBatch();
    expect(await getPresence(viewer.id)).toMatchObject({ cell: HOME_CELL });
  });

  it('rejects the 31st batch of a minute', async () => {
    for (let count = 0; count < 30; count += 1) await getBatch();
    await expect(getBatch()).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  it('repeats nobody in a batch when enough users are nearby', async () => {
    await createNearbyUsers(12, (index) => ({ cell: getCellInBand(25, index * 11) }));
    expect(new Set(getUserIds((await getBatch()).pairs)).size).toBe(2 * SPLIT_BATCH_PAIR_COUNT);
  });

  it('reaches into the 25 km band when a populous region has nobody nearer', async () => {
    await seedNearbyUsers(70, () => ({ cell: getCellInBand(25) }));
    expect(new Set(getUserIds((await getBatch()).pairs)).size).toBe(2 * SPLIT_BATCH_PAIR_COUNT);
  });

  it('draws only nearby, visible and unblocked users', async () => {
    const users = await createNearbyUsers(2, () => ({ cell: getCellInBand(25) }));
    await createNearbyUser({ cell: 'r100c100' });
    await createNearbyUser({ presence: { updatedAt: Date.now() - 3 * HOUR_MS } });
    await createNearbyUser({ tier: 'pro', profile: { invisible: true } });
    await createNearbyUser({ status: 'suspended' });
    await callFunction('blockUser', await createNearbyUser(), { userId: viewer.id });

    expect(new Set(getUserIds((await getBatch()).pairs))).toEqual(new Set(users.map((user) => user.id)));
  });

  it("applies Pulse's filters", async () => {
    const users = await createNearbyUsers(2, () => ({ profile: { intentions: ['chat'] } }));
    await createNearbyUser();

    const { pairs } = await getBatch({ intentions: ['chat'] });

    expect(new Set(getUserIds(pairs))).toEqual(new Set(users.map((user) => user.id)));
  });

  it('rejects an advanced filter from a Free user', async () => {
    await expect(getBatch({ verifiedOnly: true })).rejects.toMatchObject({ reason: 'tierRequired' });
  });

  it.each([
    ['unlocked', (user) => recordPicks(user, 3)],
    ['sparked', (user) => createSpark(viewer, user)],
    ['opened a chat with', (user) => createChat(viewer, user)],
    ['dismissed', (user) => callFunction('dismissUser', viewer, { userId: user.id })],
  ])('omits a user whom the viewer has %s', async (_, handleUser) => {
    const [handledUser, other] = await createNearbyUsers(2);
    await handleUser(handledUser);
    const newcomer = await createNearbyUser();

    expect(new Set(getUserIds((await getBatch()).pairs))).toEqual(new Set([other.id, newcomer.id]));
  });

  it('keeps the first band of a picked user who has moved', async () => {
    const [pickedUser] = await createNearbyUsers(2, () => ({ cell: getCellInBand(5) }));
    await recordPicks(pickedUser, 1);
    await createPresence(pickedUser, getCellInBand(25));

    const { pairs } = await getBatch();

    expect(pairs[0].cards.find((card) => card.userId === pickedUser.id)).toMatchObject({ band: 5 });
  });

  it('returns the pick count of each card', async () => {
    const [pickedUser, other] = await createNearbyUsers(2);
    await recordPicks(pickedUser, 2);
    expect((await getBatch()).pickCounts).toEqual({ [pickedUser.id]: 2, [other.id]: 0 });
  });

  it('serves every pick of a batch again in the next one, in a big city', async () => {
    await seedNearbyUsers(80, (index) => ({ cell: getCellInBand(10, index) }));
    const { pairs } = await getBatch();
    const pickedIds = pairs.map((pair) => pair.cards[0].userId);
    for (const [index, pair] of pairs.entries()) await recordPick(pair, pickedIds[index]);

    expect(getUserIds((await getBatch()).pairs)).toEqual(expect.arrayContaining(pickedIds));
  });

  it.each([
    ['moved out of range', (user) => createPresence(user, 'r100c100')],
    ['been away for hours', (user) => createPresence(user, HOME_CELL, { updatedAt: Date.now() - 3 * HOUR_MS })],
    ['become invisible', (user) => callFunction('updatePaidSettings', user, { invisible: true })],
    ['blocked the viewer', (user) => callFunction('blockUser', user, { userId: viewer.id })],
  ])('does not bring back a picked user who has %s', async (_, changeUser) => {
    const [pickedUser] = await createNearbyUsers(2, () => ({ tier: 'pro' }));
    await recordPicks(pickedUser, 1);
    await createNearbyUser();
    await changeUser(pickedUser);

    const userIds = getUserIds((await getBatch()).pairs);

    expect(userIds).toHaveLength(2 * SPLIT_BATCH_PAIR_COUNT);
    expect(userIds).not.toContain(pickedUser.id);
  });
});

describe('recordSplitPick', () => {
  let pickedUser, other, pairs;

  beforeEach(async () => {
    [pickedUser, other] = await createNearbyUsers(2, () => ({ tier: 'pro' }));
    ({ pairs } = await getBatch());
  });

  it('counts one pick for each pair, up to three', async () => {
    const counts = [];
    for (const pair of pairs) counts.push((await recordPick(pair, pickedUser.id)).count);
    expect(counts).toEqual([1, 2, 3, 3]);
  });

  it('counts a pair once, however often it is sent', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => recordPick(pairs[0], pickedUser.id)));
    expect(responses).toEqual(Array(3).fill({ count: 1, isUnlocked: false }));
  });

  it('rejects the other card of a decided pair', async () => {
    await recordPick(pairs[0], pickedUser.id);
    await expect(recordPick(pairs[0], other.id)).rejects.toMatchObject({ reason: 'splitPairExpired' });
  });

  it('rejects a pair that was never served', async () => {
    await expect(recordPick({ id: randomUUID() }, pickedUser.id)).rejects.toMatchObject({ reason: 'splitPairExpired' });
  });

  it('rejects a user who is not in the pair', async () => {
    const outsider = await createNearbyUser();
    await expect(recordPick(pairs[0], outsider.id)).rejects.toMatchObject({ reason: 'splitPairExpired' });
  });

  it("rejects another user's pair", async () => {
    const request = callFunction('recordSplitPick', other, { pairId: pairs[0].id, pickedId: pickedUser.id });
    await expect(request).rejects.toMatchObject({ reason: 'splitPairExpired' });
  });

  it('rejects a user who has since blocked the picker', async () => {
    await callFunction('blockUser', pickedUser, { userId: viewer.id });
    await expect(recordPick(pairs[0], pickedUser.id)).rejects.toMatchObject({ reason: 'userUnavailable' });
  });

  it('does not count a pick of a user who has since become invisible', async () => {
    await callFunction('updatePaidSettings', pickedUser, { invisible: true });
    await expect(recordPick(pairs[0], pickedUser.id)).rejects.toMatchObject({ reason: 'userUnavailable' });
  });

  it('does not reveal the invisibility of a user outside the pair', async () => {
    const outsider = await createNearbyUser({ tier: 'pro', profile: { invisible: true } });
    await expect(recordPick(pairs[0], outsider.id)).rejects.toMatchObject({ reason: 'splitPairExpired' });
  });

  it('counts a pick for a pair that 1.1.0 served', async () => {
    const pair = { id: randomUUID(), userIds: [pickedUser.id, other.id], pickedId: null };
    await database.doc(`splitDecks/${viewer.id}`).update({ servedPairs: [pair] });
    expect(await recordPick(pair, pickedUser.id)).toMatchObject({ count: 1 });
  });

  it.each([
    [false, true],
    [true, false],
  ])(
    'at the third pick of a user with verifiedOnlySparks=%p returns isUnlocked=%p',
    async (verifiedOnlySparks, isUnlocked) => {
      await callFunction('updatePaidSettings', pickedUser, { verifiedOnlySparks });
      await recordPicks(pickedUser, 2);
      expect(await recordPick(pairs[0], pickedUser.id)).toEqual({ count: 3, isUnlocked });
    },
  );

  it('unlocks a Spark from Split at the third pick', async () => {
    await recordPicks(pickedUser, 3);
    const response = await callFunction('sendSpark', viewer, { toId: pickedUser.id, source: 'split' });
    expect(response).toMatchObject({ outcome: 'sent' });
  });
});

describe('listSplitUnlocks', () => {
  let pickedUser, other;

  beforeEach(async () => {
    [pickedUser, other] = await createNearbyUsers(2, () => ({ tier: 'pro' }));
    await recordPicks(pickedUser, 3);
    // The unlocked user is no longer served, so `other` needs a new partner.
    await createNearbyUser();
  });

  async function listUnlockedIds(caller = viewer) {
    return (await callFunction('listSplitUnlocks', caller, {})).cards.map((card) => card.userId);
  }

  it('lists only users with three picks', async () => {
    await recordPicks(other, 2);
    expect(await listUnlockedIds()).toEqual([pickedUser.id]);
  });

  it('lists the latest unlock first', async () => {
    await recordPicks(other, 3);
    expect(await listUnlockedIds()).toEqual([other.id, pickedUser.id]);
  });

  it('continues after a full page', async () => {
    await seedSplitUnlocks(viewer, MAX_CARDS_PER_REQUEST);
    const { nextCursor } = await callFunction('listSplitUnlocks', viewer, {});

    const secondPage = await callFunction('listSplitUnlocks', viewer, { cursor: nextCursor });

    expect(secondPage).toMatchObject({ cards: [{ userId: pickedUser.id }], nextCursor: null });
  });

  it('tells the picked user nothing', async () => {
    expect(await listUnlockedIds(pickedUser)).toEqual([]);
  });

  it('returns the band that the picked card showed', async () => {
    await createPresence(pickedUser, getCellInBand(25));
    expect((await callFunction('listSplitUnlocks', viewer, {})).cards).toMatchObject([{ band: 1 }]);
  });

  it('omits a user who accepts only verified senders', async () => {
    await callFunction('updatePaidSettings', pickedUser, { verifiedOnlySparks: true });
    expect(await listUnlockedIds()).toEqual([]);
  });

  it('omits a dismissed user', async () => {
    await callFunction('dismissUser', viewer, { userId: pickedUser.id });
    expect(await listUnlockedIds()).toEqual([]);
  });

  it("omits the recipient of the viewer's Spark from its expiry on", async () => {
    await createSpark(viewer, pickedUser, {}, { now: Date.now() - SPARK_LIFETIME_MS });
    expect(await listUnlockedIds()).toEqual([]);
  });

  it('omits an invisible user', async () => {
    await callFunction('updatePaidSettings', pickedUser, { invisible: true });
    expect(await listUnlockedIds()).toEqual([]);
  });

  it('omits a blocked user', async () => {
    await callFunction('blockUser', viewer, { userId: pickedUser.id });
    expect(await listUnlockedIds()).toEqual([]);
  });
});
