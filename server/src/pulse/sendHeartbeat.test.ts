import { HOUR_MS, MINUTE_MS, PULSE_PAGE_SIZE } from '@nearlight/common';
import { FieldValue } from 'firebase-admin/firestore';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { createNearbyUser, FAR_CELL, getCellInBand, getPresence, getPulseFeed, HOME_CELL } from '../../test/presence';
import { findCollectionsContaining } from '../../test/scanDatabase';
import { seedNearbyUsers } from '../../test/seedNearbyUsers';
import { createUser } from '../../test/users';
import { MAX_FEEDS_EXAMINED } from './addCardToFeeds';
import { migratePresences } from './migratePresences';
import { MIN_VISIBILITY_AFTER_SEARCH_MS } from './prepareVisit';
import { purgePulseData } from './purgePulseData';
import { EARLY_DEPARTURE_RATE_LIMIT } from './rateLimits';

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

  it('skips a viewer who has dismissed the user', async () => {
    const [viewer, user] = [await createViewer(), await createUser()];
    await callFunction('dismissUser', viewer, { userId: user.id });
    await callFunction('sendHeartbeat', user, { cell: HOME_CELL });
    expect((await getPulseFeed(viewer.id)).cards).toEqual([]);
  });

  it('applies Dating fit to the card', async () => {
    const viewer = await createUser({ profile: { intentions: ['dating', 'chat'], datingGenders: ['man'] } });
    await callFunction('refreshPulse', viewer, { cell: HOME_CELL });
    await createArrival(HOME_CELL, { profile: { intentions: ['dating', 'chat'], gender: 'woman' } });
    expect((await getPulseFeed(viewer.id)).cards).toMatchObject([{ intentions: ['chat'] }]);
  });

  it('adds cards until the feed is full', async () => {
    await seedNearbyUsers(PULSE_PAGE_SIZE - 1);
    const viewer = await createViewer();

    const [firstUser] = [await createArrival(), await createArrival()];

    expect((await getPulseFeed(viewer.id)).userIds.slice(PULSE_PAGE_SIZE - 1)).toEqual([firstUser.id]);
  });

  it('updates a bounded number of feeds', async () => {
    const filters = { intentions: ['chat'] };
    for (let index = 0; index < MAX_FEEDS_EXAMINED + 2; index++) await createViewer(filters);
    const user = await createArrival(HOME_CELL, { profile: { intentions: ['chat'] } });
    const feeds = await database.collection('pulseFeeds').where('userIds', 'array-contains', user.id).get();
    expect(feeds.size).toBe(MAX_FEEDS_EXAMINED);
  });
});

describe.each([
  ['moves out of range', (user) => callFunction('sendHeartbeat', user, { cell: FAR_CELL })],
  ['loses location access', (user) => callFunction('sendHeartbeat', user, { cell: null })],
  ['signs out', (user) => callFunction('endPresence', user, {})],
])('a user who %s', (_, depart) => {
  let user, viewer;

  beforeEach(async () => {
    user = await createArrival();
    viewer = await createViewer();
    await depart(user);
  });

  it("leaves the viewer's feed at once", async () => {
    expect(await getPulseFeed(viewer.id)).toMatchObject({ cards: [], userIds: [] });
  });

  it('is absent from the next search', async () => {
    expect((await callFunction('refreshPulse', viewer, { cell: HOME_CELL })).cards).toEqual([]);
  });

  it('is added to the feed again on their return', async () => {
    await callFunction('sendHeartbeat', user, { cell: HOME_CELL });
    expect((await getPulseFeed(viewer.id)).userIds).toEqual([user.id]);
  });
});

it('a user who moves out of range with a search leaves the feed with the next heartbeat', async () => {
  const user = await createArrival();
  const viewer = await createViewer();

  await callFunction('refreshPulse', user, { cell: FAR_CELL });
  await callFunction('sendHeartbeat', user, { cell: FAR_CELL });

  expect((await getPulseFeed(viewer.id)).cards).toEqual([]);
});

it('a user who has signed out is not online', async () => {
  const user = await createArrival();
  await callFunction('endPresence', user, {});

  const { cards } = await callFunction('getProfileCards', await createUser(), { userIds: [user.id] });

  expect(cards).toMatchObject([{ online: false }]);
});

describe('a user who has just searched', () => {
  let user;

  beforeEach(async () => {
    user = await createViewer();
  });

  async function isUserVisible(now = Date.now()) {
    return (await getPulseFeed((await createViewer({}, now)).id)).userIds.includes(user.id);
  }

  function useUpEarlyDepartures() {
    const usedAt = Array(EARLY_DEPARTURE_RATE_LIMIT.limit).fill(Date.now());
    return database.doc(`rateLimits/earlyDepartures_${user.id}`).set({ subject: user.id, usedAt, expiresAt: 0 });
  }

  it('stays visible after a heartbeat without a cell', async () => {
    await callFunction('sendHeartbeat', user, { cell: null });
    expect(await isUserVisible()).toBe(true);
  });

  it('is hidden by that heartbeat once the delay has passed', async () => {
    await callFunction('sendHeartbeat', user, { cell: null });
    expect(await isUserVisible(Date.now() + MIN_VISIBILITY_AFTER_SEARCH_MS)).toBe(false);
  });

  it('is hidden at once by a sign-out', async () => {
    await callFunction('endPresence', user, {});
    expect(await isUserVisible()).toBe(false);
  });

  it('stays visible after a sign-out past the daily limit', async () => {
    await useUpEarlyDepartures();
    await callFunction('endPresence', user, {});
    expect(await isUserVisible()).toBe(true);
  });

  it('cannot move out of range past the daily limit', async () => {
    await useUpEarlyDepartures();
    const request = callFunction('sendHeartbeat', user, { cell: FAR_CELL });
    await expect(request).rejects.toMatchObject({ reason: 'rateLimited' });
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

  it.each([
    [false, false],
    [true, true],
  ])(
    'with notifyNearby=%p, keeps a presence without acceptsNearbyAlerts past two hours: %p',
    async (notifyNearby, isKept) => {
      const user = await createArrival();
      await database.doc(`users/${user.id}/preferences/app`).set({ notifyNearby }, { merge: true });
      await database.doc(`presence/${user.id}`).update({ acceptsNearbyAlerts: FieldValue.delete() });
      await migratePresences(createPublicContext());
      await purgePulseData(createPublicContext({ now: Date.now() + 2 * HOUR_MS + MINUTE_MS }));
      expect((await getPresence(user.id)) !== undefined).toBe(isKept);
    },
  );

  it('erases the index entries of a user who has been away for two hours', async () => {
    const user = await createArrival();
    await purgePulseData(createPublicContext({ now: Date.now() + 2 * HOUR_MS + MINUTE_MS }));
    expect(await findCollectionsContaining([user.id])).toEqual(['profiles', 'users', 'wallets']);
  });

  it('erases the cell that a user has left', async () => {
    const user = await createArrival();
    await callFunction('sendHeartbeat', user, { cell: FAR_CELL });
    await purgePulseData(createPublicContext());
    expect(await findCollectionsContaining([HOME_CELL])).toEqual([]);
  });
});
