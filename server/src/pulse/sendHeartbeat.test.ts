import { HOUR_MS, MINUTE_MS, PULSE_PAGE_SIZE } from '@nearlight/common';
import { callFunction, createContext, createPublicContext } from '../../test/context';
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
import { MAX_FEEDS_UPDATED } from './addCardToFeeds';
import { markPresenceAnnounced } from './presence';
import { purgePulseData } from './purgePulseData';

async function createViewer(filters = {}, now = Date.now()) {
  const viewer = await createUser();
  await callFunction('refreshPulse', viewer, { cell: HOME_CELL, filters }, { now });
  return viewer;
}

async function createArrival(cell = HOME_CELL, options = {}) {
  const user = await createUser(options);
  await callFunction('sendHeartbeat', user, { cell });
  return user;
}

describe('sendHeartbeat', () => {
  it('stores the cell and the time', async () => {
    const user = await createUser();
    const now = Date.now();
    await callFunction('sendHeartbeat', user, { cell: HOME_CELL }, { now });
    expect(await getPresence(user.id)).toMatchObject({ cell: HOME_CELL, updatedAt: now });
  });

  it('writes to no feed while the user stays in a cell', async () => {
    const user = await createArrival();
    const feedReference = database.doc(`pulseFeeds/${(await createViewer()).id}`);
    await feedReference.update({ cards: [], userIds: [] });

    await callFunction('sendHeartbeat', user, { cell: HOME_CELL });

    expect((await feedReference.get()).data().cards).toEqual([]);
  });

  it('forgets the search of an expired feed', async () => {
    const viewer = await createViewer({}, Date.now() - 16 * MINUTE_MS);
    await callFunction('sendHeartbeat', viewer, { cell: HOME_CELL });
    expect(await getPresence(viewer.id)).not.toHaveProperty('feedSearch');
  });

  it('keeps a user without a cell online and out of Pulse', async () => {
    const user = await createNearbyUser();
    await callFunction('sendHeartbeat', user, { cell: null });
    const viewer = await createViewer();

    expect((await getPulseFeed(viewer.id)).cards).toEqual([]);
    expect((await callFunction('getProfileCards', viewer, { userIds: [user.id] })).cards).toMatchObject([
      { online: true },
    ]);
  });
});

describe('an arrival', () => {
  it("adds the card to a nearby viewer's feed", async () => {
    const viewer = await createViewer();
    const user = await createArrival(getCellInBand(10));
    expect(await getPulseFeed(viewer.id)).toMatchObject({ userIds: [user.id], cards: [{ band: 10, online: true }] });
  });

  it('is announced when the first request was a refresh', async () => {
    const viewer = await createViewer();
    const user = await createViewer();
    await callFunction('sendHeartbeat', user, { cell: HOME_CELL });
    expect((await getPulseFeed(viewer.id)).userIds).toEqual([user.id]);
  });

  it('is announced again after more than two hours away', async () => {
    const user = await createNearbyUser({ presence: { updatedAt: Date.now() - 3 * HOUR_MS } });
    const viewer = await createViewer();
    await callFunction('sendHeartbeat', user, { cell: HOME_CELL });
    expect((await getPulseFeed(viewer.id)).userIds).toEqual([user.id]);
  });

  it('replaces the card of a user who has changed band', async () => {
    const user = await createNearbyUser();
    const viewer = await createViewer();
    await callFunction('sendHeartbeat', user, { cell: getCellInBand(5) });
    expect((await getPulseFeed(viewer.id)).cards).toMatchObject([{ userId: user.id, band: 5 }]);
  });

  it.each([
    ['an invisible user', { tier: 'pro', profile: { invisible: true } }],
    ['a user who appears offline', { tier: 'pro', profile: { appearOffline: true } }],
  ])('of %s changes no feed', async (_, options) => {
    const viewer = await createViewer();
    await createArrival(HOME_CELL, options);
    expect((await getPulseFeed(viewer.id)).cards).toEqual([]);
  });

  it('skips a viewer who has blocked the user', async () => {
    const [viewer, user] = [await createViewer(), await createUser()];
    await callFunction('blockUser', viewer, { userId: user.id });
    await callFunction('sendHeartbeat', user, { cell: HOME_CELL });
    expect((await getPulseFeed(viewer.id)).cards).toEqual([]);
  });

  it('skips a feed whose filters exclude the user', async () => {
    const viewer = await createViewer({ intentions: ['dating'] });
    await createArrival();
    expect((await getPulseFeed(viewer.id)).cards).toEqual([]);
  });

  it('skips an expired feed', async () => {
    const viewer = await createViewer({}, Date.now() - 16 * MINUTE_MS);
    await createArrival();
    expect((await getPulseFeed(viewer.id)).cards).toEqual([]);
  });

  it.each([
    [1, true],
    [10, false],
  ] as const)('in band %d joins a page that is full of band 5: %p', async (band, isExpected) => {
    await createNearbyUsers(PULSE_PAGE_SIZE, () => ({ cell: getCellInBand(5) }));
    const viewer = await createViewer();
    const user = await createArrival(getCellInBand(band));
    expect((await getPulseFeed(viewer.id)).userIds.includes(user.id)).toBe(isExpected);
  });

  it('updates a bounded number of feeds', async () => {
    for (let index = 0; index < MAX_FEEDS_UPDATED + 2; index++) await createViewer({ maxBand: 1 });
    const user = await createArrival();
    const feeds = await database.collection('pulseFeeds').where('userIds', 'array-contains', user.id).get();
    expect(feeds.size).toBe(MAX_FEEDS_UPDATED);
  });
});

describe('purgePulseData', () => {
  it.each([
    [14, true, true],
    [16, false, true],
    [121, false, false],
  ])('after %d minutes keeps feed=%p and presence=%p', async (minuteCount, hasFeed, hasPresence) => {
    const viewer = await createViewer();
    await purgePulseData(createPublicContext({ now: Date.now() + minuteCount * MINUTE_MS }));
    expect((await getPulseFeed(viewer.id)) !== undefined).toBe(hasFeed);
    expect((await getPresence(viewer.id)) !== undefined).toBe(hasPresence);
  });
});

describe('markPresenceAnnounced', () => {
  it('leaves a removed presence absent', async () => {
    const user = await createUser();
    await markPresenceAnnounced(createContext(user));
    expect(await getPresence(user.id)).toBeUndefined();
  });
});
