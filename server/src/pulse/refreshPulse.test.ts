import { MINUTE_MS, PULSE_PAGE_SIZE, type Profile, type PulsePage } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import {
  createNearbyUser,
  createNearbyUsers,
  FAR_CELL,
  getCellInBand,
  getPresence,
  getPulseFeed,
  HOME_CELL,
  storeLegacyPresence,
} from '../../test/presence';
import { seedNearbyUsers } from '../../test/seedNearbyUsers';
import { createUser } from '../../test/users';
import { getUsers } from '../account/collections';
import { getProfiles } from '../profile/collections';

const CELL_PATTERN = /\br\d+c\d+\b/;

let viewer;

beforeEach(async () => {
  viewer = await createUser();
});

function refreshFeed(filters = {}, caller = viewer) {
  return callFunction('refreshPulse', caller, { cell: HOME_CELL, filters });
}

function getUserIds({ cards }: PulsePage) {
  return cards.map((card) => card.userId);
}

describe('refreshPulse', () => {
  it('gives each user within 25 km the band of their cell, best match first', async () => {
    const bands = [25, 10, 5, 1] as const;
    const users = await createNearbyUsers(4, (index) => ({ cell: getCellInBand(bands[index]) }));
    await createNearbyUser({ cell: FAR_CELL });

    const { cards } = await refreshFeed();

    expect(cards).toMatchObject(users.map((user, index) => ({ userId: user.id, band: bands[index] })).reverse());
  });

  it('ranks a better match in a far band above a worse one in the same cell', async () => {
    const nearUser = await createNearbyUser({ profile: { interests: ['film', 'art', 'wine'] } });
    const farUser = await createNearbyUser({ cell: getCellInBand(25) });

    expect(getUserIds(await refreshFeed())).toEqual([farUser.id, nearUser.id]);
  });

  it.each([
    [30, null],
    [31, 30],
    [47, 40],
  ])('with %d users nearby, returns roundedCount=%p', async (userCount, roundedCount) => {
    await seedNearbyUsers(userCount);
    expect(await refreshFeed()).toMatchObject({ roundedCount });
  });

  it('fills the page when a nominated profile has been hidden', async () => {
    await createNearbyUser({ profile: { moderationState: 'hidden' } });
    await seedNearbyUsers(PULSE_PAGE_SIZE, () => ({ cell: getCellInBand(5) }));

    expect(await refreshFeed()).toMatchObject({ cards: { length: PULSE_PAGE_SIZE }, nextCursor: null });
  });

  it("writes the page to the caller's feed", async () => {
    const user = await createNearbyUser();
    const feed = await refreshFeed();
    expect(feed.userIds).toEqual([user.id]);
    expect(await getPulseFeed(viewer.id)).toEqual(feed);
  });

  it('makes the caller visible to others', async () => {
    await refreshFeed();
    expect(getUserIds(await refreshFeed({}, await createUser()))).toEqual([viewer.id]);
  });

  it('puts no cell and no timestamp of another user in the feed', async () => {
    await seedNearbyUsers(PULSE_PAGE_SIZE + 1);
    await refreshFeed();

    const { refreshedAt, ...feed } = (await database.doc(`pulseFeeds/${viewer.id}`).get()).data();

    expect(refreshedAt).toEqual(expect.any(Number));
    expect(JSON.stringify(feed)).not.toMatch(CELL_PATTERN);
    expect(JSON.stringify(feed)).not.toMatch(/:\d{13}/);
  });

  it.each([
    [119, 1],
    [121, 0],
  ])('with a presence %d minutes old, returns %d cards', async (minuteCount, expectedCount) => {
    await createNearbyUser({ presence: { updatedAt: Date.now() - minuteCount * MINUTE_MS } });
    expect((await refreshFeed()).cards).toHaveLength(expectedCount);
  });

  it.each([
    [4, true],
    [6, false],
  ])('with a presence %d minutes old, returns online=%p', async (minuteCount, online) => {
    await createNearbyUser({ presence: { updatedAt: Date.now() - minuteCount * MINUTE_MS } });
    expect((await refreshFeed()).cards).toMatchObject([{ online }]);
  });

  it('hides a blocked pair from each other', async () => {
    const blocker = await createNearbyUser();
    await callFunction('blockUser', blocker, { userId: viewer.id });
    expect((await refreshFeed()).cards).toEqual([]);
    expect((await refreshFeed({}, blocker)).cards).toEqual([]);
  });

  it('fills the page despite a block, so that its length does not reveal one', async () => {
    const [blocker] = await createNearbyUsers(1);
    await seedNearbyUsers(PULSE_PAGE_SIZE, () => ({ cell: getCellInBand(5) }));
    await callFunction('blockUser', blocker, { userId: viewer.id });
    expect((await refreshFeed()).cards).toHaveLength(PULSE_PAGE_SIZE);
  });

  it.each(['suspended', 'deleted'] as const)('omits a %s user whose presence remains', async (status) => {
    const user = await createNearbyUser();
    await getUsers(database).doc(user.id).update({ status });
    expect((await refreshFeed()).cards).toEqual([]);
  });

  it('omits an invisible user whose presence still says visible', async () => {
    const user = await createNearbyUser({ tier: 'pro' });
    await getProfiles(database).doc(user.id).update({ invisible: true });
    expect((await refreshFeed()).cards).toEqual([]);
  });

  it('shows an invisible user once Pro has expired, before any job has run', async () => {
    const tierExpiresAt = Date.now() + MINUTE_MS;
    const user = await createNearbyUser({ tier: 'pro', tierExpiresAt, profile: { invisible: true } });
    const feed = await callFunction('refreshPulse', viewer, { cell: HOME_CELL }, { now: tierExpiresAt });
    expect(feed.userIds).toEqual([user.id]);
  });

  it('rejects the 31st refresh in a minute', async () => {
    const usedAt = Array(30).fill(Date.now());
    await database.doc(`rateLimits/pulseRefreshes_${viewer.id}`).set({ subject: viewer.id, usedAt, expiresAt: 0 });
    await expect(refreshFeed()).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 30 } });
  });

  it('rejects the 31st cell change in an hour, and keeps the previous cell', async () => {
    await refreshFeed();
    const usedAt = Array(30).fill(Date.now());
    await database.doc(`rateLimits/cellChange_${viewer.id}`).set({ subject: viewer.id, usedAt, expiresAt: 0 });

    const request = callFunction('refreshPulse', viewer, { cell: getCellInBand(5) });

    await expect(request).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 30 } });
    expect(await getPresence(viewer.id)).toMatchObject({ cell: HOME_CELL });
  });
});

describe('filters', () => {
  it.each([
    [{ maxBand: 5 }, { cell: getCellInBand(5) }, { cell: getCellInBand(10) }],
    [{ intentions: ['dating'] }, { profile: { intentions: ['chat', 'dating'] } }, {}],
    [{ minAge: 50 }, { birthDate: '1960-01-01' }, {}],
    [{ maxAge: 50 }, {}, { birthDate: '1960-01-01' }],
    [{ languages: ['tr'] }, { profile: { languages: ['en', 'tr'] } }, {}],
    [{ verifiedOnly: true }, { verified: true }, {}],
    [{ minMatch: 90 }, {}, { profile: { languages: ['tr'] } }],
  ])('applies %j', async (filters, matchingOptions, otherOptions) => {
    const [matchingUser] = await createNearbyUsers(2, (index) => [matchingOptions, otherOptions][index] as object);
    expect(getUserIds(await refreshFeed(filters, await createUser({ tier: 'plus' })))).toEqual([matchingUser.id]);
  });

  it('applies to a saved profile without a further heartbeat', async () => {
    const user = await createNearbyUser();
    await callFunction('saveProfile', user, { intentions: ['chat'] });

    expect(getUserIds(await refreshFeed({ intentions: ['chat'] }))).toEqual([user.id]);
  });

  it('trusts the profile over the copy in the presence', async () => {
    await createNearbyUser({ profile: { intentions: ['chat'] }, presence: { intentions: ['dating'] } });
    expect((await refreshFeed({ intentions: ['dating'] })).cards).toEqual([]);
  });

  it.each([{ minAge: 25 }, { maxAge: 40 }, { languages: ['de'] }, { verifiedOnly: true }, { minMatch: 50 }])(
    'rejects %j from a Free user',
    async (filters) => {
      await expect(refreshFeed(filters)).rejects.toMatchObject({ reason: 'tierRequired' });
    },
  );

  it('rejects an advanced filter once the subscription has expired', async () => {
    const expiredUser = await createUser({ tier: 'plus', tierExpiresAt: Date.now() - 1 });
    await expect(refreshFeed({ verifiedOnly: true }, expiredUser)).rejects.toMatchObject({ reason: 'tierRequired' });
  });
});

describe('Dating', () => {
  const WOMAN_SEEKING_MEN = { gender: 'woman', datingGenders: ['man'] } satisfies Partial<Profile>;

  beforeEach(async () => {
    viewer = await createUser({ profile: { ...WOMAN_SEEKING_MEN, intentions: ['dating', 'chat'] } });
  });

  it('stays on the card of a user who fits both ways', async () => {
    await createNearbyUser({ profile: { intentions: ['dating'], gender: 'man', datingGenders: ['woman'] } });
    expect((await refreshFeed()).cards).toMatchObject([{ intentions: ['dating'], gender: 'man' }]);
  });

  it('is removed from the card of a user who does not fit', async () => {
    await createNearbyUser({ profile: { intentions: ['dating', 'chat'], gender: 'woman' } });
    expect((await refreshFeed()).cards).toMatchObject([{ intentions: ['chat'] }]);
  });

  it('does not match the filter for a user who does not fit', async () => {
    await createNearbyUser({ profile: { intentions: ['dating', 'chat'], gender: 'man', datingGenders: ['man'] } });
    expect((await refreshFeed({ intentions: ['dating'] })).cards).toEqual([]);
  });

  it('omits a user who does not fit and has no other intention', async () => {
    await createNearbyUser({ profile: { intentions: ['dating'], gender: 'woman' } });
    expect((await refreshFeed()).cards).toEqual([]);
  });
});

describe('a presence stored by 1.1.0', () => {
  it('is found without a heartbeat', async () => {
    const user = await createUser();
    await storeLegacyPresence(user, getCellInBand(25));

    expect((await refreshFeed()).cards).toMatchObject([{ userId: user.id, band: 25, online: true }]);
  });

  it('is not found after its user has moved out of range', async () => {
    const user = await createUser();
    await storeLegacyPresence(user, HOME_CELL);
    await refreshFeed();

    await callFunction('sendHeartbeat', user, { cell: FAR_CELL });

    expect((await refreshFeed()).cards).toEqual([]);
  });
});
