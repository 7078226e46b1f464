import { HOUR_MS, PULSE_PAGE_SIZE } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callFunction } from '../../test/context';
import { requestDeletion } from '../../test/filledAccount';
import { createNearbyUser, createNearbyUsers, FAR_CELL, getCellInBand, HOME_CELL } from '../../test/presence';
import { seedNearbyUsers } from '../../test/seedNearbyUsers';
import { createUser } from '../../test/users';

let viewer;

beforeEach(async () => {
  viewer = await createUser();
});

async function listDiscoverableIds(users: { id: string }[], options = {}) {
  return (await callFunction('checkDiscoverable', viewer, { userIds: users.map(({ id }) => id) }, options)).userIds;
}

describe('for the users of a served Split pair', () => {
  let user, other;

  beforeEach(async () => {
    [user, other] = await createNearbyUsers(2, () => ({ tier: 'pro' }));
    await callFunction('getSplitPairs', viewer, { cell: HOME_CELL });
  });

  it('returns those who are still nearby, in the order of the request', async () => {
    expect(await listDiscoverableIds([other, user])).toEqual([other.id, user.id]);
  });

  it.each([
    ['become invisible', () => callFunction('updatePaidSettings', user, { invisible: true })],
    ['left the range', () => callFunction('sendHeartbeat', user, { cell: FAR_CELL })],
    ['signed out', () => callFunction('endPresence', user, {})],
    ['blocked the caller', () => callFunction('blockUser', user, { userId: viewer.id })],
    ['deleted their account', () => requestDeletion(user)],
    ['been dismissed', () => callFunction('dismissUser', viewer, { userId: user.id })],
  ])('omits one who has %s', async (_, changeUser) => {
    await changeUser();
    expect(await listDiscoverableIds([user, other])).toEqual([other.id]);
  });

  it('returns nobody to a caller who is not visible nearby', async () => {
    await callFunction('endPresence', viewer, {});
    expect(await listDiscoverableIds([user, other])).toEqual([]);
  });
});

describe('for a user on the second page of a search', () => {
  let user, feed;

  beforeEach(async () => {
    await seedNearbyUsers(PULSE_PAGE_SIZE);
    user = await createNearbyUser({ cell: getCellInBand(25) });
    feed = await callFunction('refreshPulse', viewer, { cell: HOME_CELL });
  });

  it('responds as for an unknown id until that page is served', async () => {
    expect(await listDiscoverableIds([user, { id: randomUUID() }])).toEqual([]);
  });

  it('returns the id once that page is served', async () => {
    await callFunction('getPulsePage', viewer, { cursor: feed.nextCursor });
    expect(await listDiscoverableIds([user])).toEqual([user.id]);
  });

  it('omits the id when the search has expired', async () => {
    await callFunction('getPulsePage', viewer, { cursor: feed.nextCursor });
    expect(await listDiscoverableIds([user], { now: Date.now() + HOUR_MS })).toEqual([]);
  });
});
