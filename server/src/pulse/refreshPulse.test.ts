import { MINUTE_MS, PULSE_PAGE_SIZE, type PulsePage } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import {
  createNearbyUser,
  createNearbyUsers,
  getCellInBand,
  getPresence,
  getPulseFeed,
  HOME_CELL,
} from '../../test/presence';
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
  it('gives each user within 25 km the band of their cell, nearest band first', async () => {
    const bands = [25, 10, 5, 1] as const;
    const users = await createNearbyUsers(4, (index) => ({ cell: getCellInBand(bands[index]) }));
    await createNearbyUser({ cell: 'r100c100' });

    const { cards } = await refreshFeed();

    expect(cards).toMatchObject(users.map((user, index) => ({ userId: user.id, band: bands[index] })).reverse());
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
    await createNearbyUsers(PULSE_PAGE_SIZE + 1);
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

  it('leaves out a presence older than 2 hours in an outer band of a sparse region', async () => {
    await createNearbyUser({ cell: getCellInBand(25), presence: { updatedAt: Date.now() - 121 * MINUTE_MS } });
    expect((await refreshFeed()).cards).toEqual([]);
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
    await createNearbyUsers(PULSE_PAGE_SIZE, () => ({ cell: getCellInBand(5) }));
    await callFunction('blockUser', blocker, { userId: viewer.id });
    expect((await refreshFeed()).cards).toHaveLength(PULSE_PAGE_SIZE);
  });

  it.each(['suspended', 'deleted'] as const)('leaves out a %s user whose presence remains', async (status) => {
    const user = await createNearbyUser();
    await getUsers(database).doc(user.id).update({ status });
    expect((await refreshFeed()).cards).toEqual([]);
  });

  it('leaves out an invisible user whose presence still says visible', async () => {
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

  it('refuses the 31st refresh in a minute', async () => {
    const usedAt = Array(30).fill(Date.now());
    await database.doc(`rateLimits/pulseRefreshes_${viewer.id}`).set({ subject: viewer.id, usedAt, expiresAt: 0 });
    await expect(refreshFeed()).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 30 } });
  });

  it('refuses the 121st cell change in an hour, and keeps the previous cell', async () => {
    await refreshFeed();
    const usedAt = Array(120).fill(Date.now());
    await database.doc(`rateLimits/cellChange_${viewer.id}`).set({ subject: viewer.id, usedAt, expiresAt: 0 });

    const request = callFunction('refreshPulse', viewer, { cell: getCellInBand(5) });

    await expect(request).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 120 } });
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
  ])('applies %j', async (filters, matchingOptions, otherOptions) => {
    const [matchingUser] = await createNearbyUsers(2, (index) => [matchingOptions, otherOptions][index] as object);
    expect(getUserIds(await refreshFeed(filters, await createUser({ tier: 'plus' })))).toEqual([matchingUser.id]);
  });

  it('trusts the profile over the copy in the presence', async () => {
    await createNearbyUser({ profile: { intentions: ['chat'] }, presence: { intentions: ['dating'] } });
    expect((await refreshFeed({ intentions: ['dating'] })).cards).toEqual([]);
  });

  it.each([{ minAge: 25 }, { maxAge: 40 }, { languages: ['de'] }, { verifiedOnly: true }])(
    'refuses %j from a Free user',
    async (filters) => {
      await expect(refreshFeed(filters)).rejects.toMatchObject({ reason: 'tierRequired' });
    },
  );

  it('refuses an advanced filter once the subscription has expired', async () => {
    const lapsedUser = await createUser({ tier: 'plus', tierExpiresAt: Date.now() - 1 });
    await expect(refreshFeed({ verifiedOnly: true }, lapsedUser)).rejects.toMatchObject({ reason: 'tierRequired' });
  });
});

describe('a refresh that races with a change of visibility', () => {
  it('leaves no card of a user who blocks the viewer', async () => {
    const blocker = await createNearbyUser();
    await Promise.all([refreshFeed(), callFunction('blockUser', blocker, { userId: viewer.id })]);
    expect(await getPulseFeed(viewer.id)).toMatchObject({ cards: [] });
  });

  it('leaves no card of a user who goes invisible', async () => {
    const user = await createNearbyUser({ tier: 'pro' });
    await Promise.all([refreshFeed(), callFunction('updatePaidSettings', user, { invisible: true })]);
    expect(await getPulseFeed(viewer.id)).toMatchObject({ cards: [] });
  });
});
