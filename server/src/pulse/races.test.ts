import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { requestDeletion } from '../../test/filledAccount';
import { abortFirstAttempt, raceWithBatch, raceWithTransaction } from '../../test/forcedRaces';
import { createModerator } from '../../test/moderation';
import { createNearbyUser, createPresence, getCellInBand, getPulseFeed, HOME_CELL } from '../../test/presence';
import { createUser } from '../../test/users';

let viewer, user;

beforeEach(async () => {
  [viewer, user] = await Promise.all([createUser(), createUser({ tier: 'pro' })]);
});

function refreshFeed(options = {}) {
  return callFunction('refreshPulse', viewer, { cell: HOME_CELL }, options);
}

async function suspendUser(options) {
  const request = { userId: user.id, reason: 'Spam' };
  return callFunction('suspendUser', await createModerator(), request, { ...options, isModerator: true });
}

describe.each([
  ['blocks the viewer', (options) => callFunction('blockUser', user, { userId: viewer.id }, options)],
  ['is blocked by the viewer', (options) => callFunction('blockUser', viewer, { userId: user.id }, options)],
  ['is dismissed', (options) => callFunction('dismissUser', viewer, { userId: user.id }, options)],
  ['goes invisible', (options) => callFunction('updatePaidSettings', user, { invisible: true }, options)],
  ['is suspended', suspendUser],
  ['deletes their account', (options) => requestDeletion(user, options)],
])('the feed keeps no card of a user who %s', (_, hideUser) => {
  it('between the reads and the commit of a refresh', async () => {
    await createPresence(user);

    await raceWithTransaction(refreshFeed, hideUser);

    expect(await getPulseFeed(viewer.id)).toMatchObject({ cards: [] });
  });

  it('between the reads and the commit of their arrival', async () => {
    await refreshFeed();

    await raceWithBatch((options) => callFunction('sendHeartbeat', user, { cell: HOME_CELL }, options), hideUser);

    expect(await getPulseFeed(viewer.id)).toMatchObject({ cards: [] });
  });
});

it('an arrival is not added to a feed that a search with other filters has replaced', async () => {
  await refreshFeed();

  await raceWithBatch(
    (options) => callFunction('sendHeartbeat', user, { cell: HOME_CELL }, options),
    () => callFunction('refreshPulse', viewer, { cell: HOME_CELL, filters: { intentions: ['chat'] } }),
  );

  expect(await getPulseFeed(viewer.id)).toMatchObject({ cards: [] });
});

it.each(['refreshPulse', 'getSplitPairs'] as const)(
  '%s counts one cell change when its transaction is retried',
  async (name) => {
    const mover = await createNearbyUser();

    await callFunction(name, mover, { cell: getCellInBand(5) }, { database: abortFirstAttempt() });

    expect((await database.doc(`rateLimits/cellChange_${mover.id}`).get()).get('usedAt')).toHaveLength(1);
  },
);

it('two simultaneous arrivals both reach the feed', async () => {
  await refreshFeed();
  const users = [user, await createUser()];

  await Promise.all(users.map((arrival) => callFunction('sendHeartbeat', arrival, { cell: HOME_CELL })));

  expect((await getPulseFeed(viewer.id)).userIds.toSorted()).toEqual(users.map(({ id }) => id).toSorted());
});

it('the next search finds every user of a concurrent crowd', async () => {
  await refreshFeed();
  const users = await Promise.all(Array.from({ length: 10 }, () => createUser()));

  await Promise.all(users.map((arrival) => callFunction('sendHeartbeat', arrival, { cell: HOME_CELL })));

  expect((await refreshFeed()).userIds.toSorted()).toEqual(users.map(({ id }) => id).toSorted());
});
