import { DAY_MS, HOUR_MS, NEARBY_ALERTS_PER_DAY, NEARBY_SUBSCRIPTION_LIFETIME_MS, type User } from '@nearlight/common';
import { createChat } from '../../test/chats';
import { callFunction, createPublicContext } from '../../test/context';
import { createNearbySubscriber, listNotifications, setNearbyPreference } from '../../test/notifications';
import { createNearbyUser, createPresence, getCellInBand, HOME_CELL, storeLegacyPresence } from '../../test/presence';
import { createUser, type UserOptions } from '../../test/users';
import { purgePulseData } from '../pulse/purgePulseData';
import { updateNearbySubscription } from './nearbySubscription';
import { MAX_ALERTS_PER_ARRIVAL, PAIR_ALERT_INTERVAL_MS } from './sendNearbyAlerts';

function sendHeartbeat(user: User, cell = HOME_CELL, now = Date.now()) {
  return callFunction('sendHeartbeat', user, { cell }, { now });
}

async function createArrival(options: UserOptions = {}, cell = HOME_CELL, now = Date.now()): Promise<User> {
  const user = await createUser(options);
  await sendHeartbeat(user, cell, now);
  return user;
}

it.each([1, 5] as const)('alerts a subscriber to an arrival in band=%d', async (band) => {
  const subscriber = await createNearbySubscriber();

  const arrival = await createArrival({}, getCellInBand(band));

  expect(await listNotifications(subscriber)).toMatchObject([{ kind: 'nearby', actorId: arrival.id, band }]);
});

it('sends no alert beyond 5 km', async () => {
  const subscriber = await createNearbySubscriber();

  await createArrival({}, getCellInBand(10));

  expect(await listNotifications(subscriber)).toEqual([]);
});

it.each<[string, UserOptions]>([
  ['shares one interest', { profile: { interests: ['hiking', 'film', 'art'] } }],
  ['shares no intention', { profile: { intentions: ['dating'] } }],
  ['is invisible', { tier: 'pro', profile: { invisible: true } }],
  ['appears offline', { tier: 'pro', profile: { appearOffline: true } }],
  ['has a hidden profile', { profile: { moderationState: 'hidden' } }],
])('sends no alert about a user who %s', async (_, options) => {
  const subscriber = await createNearbySubscriber();

  await createArrival(options);

  expect(await listNotifications(subscriber)).toEqual([]);
});

it.each<[string, (subscriber: User, arrival: User) => Promise<unknown>]>([
  ['a block by the subscriber', (subscriber, arrival) => callFunction('blockUser', subscriber, { userId: arrival.id })],
  ['a block by the arrival', (subscriber, arrival) => callFunction('blockUser', arrival, { userId: subscriber.id })],
  ['a dismissal', (subscriber, arrival) => callFunction('dismissUser', subscriber, { userId: arrival.id })],
  ['a sign-out', (subscriber) => callFunction('endPresence', subscriber, {})],
  ['an open chat', (subscriber, arrival) => createChat(subscriber, arrival)],
  ['an opt-out that presence does not have yet', (subscriber) => setNearbyPreference(subscriber, false)],
])('sends no alert after %s', async (_, prepare) => {
  const [subscriber, arrival] = await Promise.all([createNearbySubscriber(), createUser()]);
  await prepare(subscriber, arrival);

  await sendHeartbeat(arrival);

  expect(await listNotifications(subscriber)).toEqual([]);
});

it('sends no alert to a user who has not opted in', async () => {
  const user = await createNearbyUser();

  await createArrival();

  expect(await listNotifications(user)).toEqual([]);
});

it('alerts a user who opts in during a stay', async () => {
  const user = await createNearbyUser();
  await setNearbyPreference(user, true);
  await updateNearbySubscription(createPublicContext(), user.id);

  await createArrival();

  expect(await listNotifications(user)).toHaveLength(1);
});

it('alerts a user who opted in before their first heartbeat', async () => {
  const user = await createUser();
  await setNearbyPreference(user, true);
  await sendHeartbeat(user);

  await createArrival();

  expect(await listNotifications(user)).toHaveLength(1);
});

it('alerts a subscriber whose presence was stored by 1.1.0', async () => {
  const subscriber = await createUser();
  await setNearbyPreference(subscriber, true);
  await storeLegacyPresence(subscriber, HOME_CELL, true);

  await createArrival();

  expect(await listNotifications(subscriber)).toHaveLength(1);
});

it('sends no alert when Dating is the only shared intention and the two do not fit', async () => {
  const subscriber = await createNearbySubscriber({
    profile: { intentions: ['dating', 'chat'], datingGenders: ['man'] },
  });

  await createArrival({ profile: { intentions: ['dating', 'friendship'], gender: 'woman' } });

  expect(await listNotifications(subscriber)).toEqual([]);
});

describe('a subscriber who has been away', () => {
  it.each([
    [NEARBY_SUBSCRIPTION_LIFETIME_MS - 2 * HOUR_MS, 1],
    [NEARBY_SUBSCRIPTION_LIFETIME_MS, 0],
  ])('for %d ms receives %d alerts', async (elapsedMs, expectedCount) => {
    const subscriber = await createNearbySubscriber();
    const now = Date.now() + elapsedMs;
    await purgePulseData(createPublicContext({ now }));

    await createArrival({}, HOME_CELL, now);

    expect(await listNotifications(subscriber)).toHaveLength(expectedCount);
  });

  it('is absent from Pulse', async () => {
    await createNearbySubscriber();

    const feed = await callFunction(
      'refreshPulse',
      await createUser(),
      { cell: HOME_CELL },
      { now: Date.now() + DAY_MS },
    );

    expect(feed.cards).toEqual([]);
  });
});

it('sends at most three alerts a day to one user', async () => {
  const subscriber = await createNearbySubscriber();

  for (let index = 0; index <= NEARBY_ALERTS_PER_DAY; index++) await createArrival();

  expect(await listNotifications(subscriber)).toHaveLength(NEARBY_ALERTS_PER_DAY);
});

it.each([
  { elapsedMs: PAIR_ALERT_INTERVAL_MS - DAY_MS, isRepeated: false },
  { elapsedMs: PAIR_ALERT_INTERVAL_MS, isRepeated: true },
])('repeats a pair’s alert after $elapsedMs ms: $isRepeated', async ({ elapsedMs, isRepeated }) => {
  const firstTime = Date.now();
  const secondTime = firstTime + elapsedMs;
  const subscriber = await createNearbySubscriber();
  const arrival = await createArrival({}, HOME_CELL, firstTime);
  await createPresence(subscriber, HOME_CELL, { updatedAt: secondTime, acceptsNearbyAlerts: true });

  await sendHeartbeat(arrival, HOME_CELL, secondTime);

  expect(await listNotifications(subscriber)).toMatchObject([{ createdAt: isRepeated ? secondTime : firstTime }]);
});

it('bounds the alerts of one arrival', async () => {
  const subscribers = await Promise.all(
    Array.from({ length: MAX_ALERTS_PER_ARRIVAL + 5 }, () => createNearbySubscriber()),
  );

  await createArrival();

  expect((await Promise.all(subscribers.map(listNotifications))).flat()).toHaveLength(MAX_ALERTS_PER_ARRIVAL);
});
