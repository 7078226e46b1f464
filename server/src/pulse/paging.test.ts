import { HOUR_MS, MINUTE_MS, PULSE_PAGE_SIZE, type PulsePage } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { requestDeletion } from '../../test/filledAccount';
import { createNearbyUser, createPresence, FAR_CELL, getCellInBand, HOME_CELL } from '../../test/presence';
import { seedNearbyUsers } from '../../test/seedNearbyUsers';
import { createUser, getUser } from '../../test/users';
import { RANKING_BATCH_SIZE } from './paging';

let viewer;

beforeEach(async () => {
  viewer = await createUser();
});

function refreshFeed() {
  return callFunction('refreshPulse', viewer, { cell: HOME_CELL });
}

function getUserIds({ cards }: PulsePage) {
  return cards.map((card) => card.userId);
}

/** Returns the ids of `firstPage` and of every later page. */
async function getUserIdsByPage(firstPage: PulsePage) {
  const pages = [firstPage];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await callFunction('getPulsePage', viewer, { cursor: pages.at(-1).nextCursor }));
  }
  return pages.map(getUserIds);
}

describe('getPulsePage', () => {
  it('returns every user exactly once', async () => {
    const bands = [1, 5, 10, 25, 25] as const;
    const users = await seedNearbyUsers(70, (index) => ({ cell: getCellInBand(bands[index % 5], index * 7) }));

    const pages = await getUserIdsByPage(await refreshFeed());

    expect(pages.map((page) => page.length)).toEqual([30, 30, 10]);
    expect(pages.flat().sort()).toEqual(users.map((user) => user.id).sort());
  });

  it('continues past the ids that the search stored', async () => {
    const users = await seedNearbyUsers(RANKING_BATCH_SIZE + 10);

    const pages = await getUserIdsByPage(await refreshFeed());

    expect(pages.flat().sort()).toEqual(users.map((user) => user.id).sort());
  });

  it('orders equal matches independently of their cells and activity', async () => {
    const getOptions = (index: number) => ({
      cell: getCellInBand(25, index * 7),
      presence: { updatedAt: Date.now() - index * MINUTE_MS },
    });
    const users = await seedNearbyUsers(10, getOptions);
    const now = Date.now();
    const firstFeed = await callFunction('refreshPulse', viewer, { cell: HOME_CELL }, { now });

    for (const [index, user] of users.entries()) {
      const { cell, presence } = getOptions(users.length - index);
      await createPresence(user, cell, presence);
    }

    expect((await callFunction('refreshPulse', viewer, { cell: HOME_CELL }, { now })).userIds).toEqual(
      firstFeed.userIds,
    );
  });

  describe('after a change since the search', () => {
    let feed, expectedIds;

    beforeEach(async () => {
      await seedNearbyUsers(2 * PULSE_PAGE_SIZE + 5, () => ({ cell: getCellInBand(5), tier: 'pro' }));
      feed = await refreshFeed();
      expectedIds = (await getUserIdsByPage(feed)).flat();
    });

    it('keeps the order when a better match arrives', async () => {
      await createNearbyUser();
      expect((await getUserIdsByPage(feed)).flat()).toEqual(expectedIds);
    });

    it('skips nobody when a user of the first page deletes their account', async () => {
      await requestDeletion({ id: expectedIds[0] });
      expect((await getUserIdsByPage(feed)).flat()).toEqual(expectedIds);
    });

    it.each([
      ['has left the range', (user) => callFunction('sendHeartbeat', user, { cell: FAR_CELL })],
      ['has become invisible', (user) => callFunction('updatePaidSettings', user, { invisible: true })],
      ['has blocked the viewer', (user) => callFunction('blockUser', user, { userId: viewer.id })],
      ['was dismissed', (user) => callFunction('dismissUser', viewer, { userId: user.id })],
    ])('omits a user of the second page who %s', async (_, changeUser) => {
      await changeUser(await getUser(expectedIds[40]));
      expect((await getUserIdsByPage(feed)).flat()).toEqual(expectedIds.toSpliced(40, 1));
    });
  });
});

describe('the cursor', () => {
  let feed;

  beforeEach(async () => {
    await seedNearbyUsers(PULSE_PAGE_SIZE + 1);
    feed = await refreshFeed();
  });

  it('names neither a cell nor a user', () => {
    expect([HOME_CELL, ...feed.userIds].filter((text) => feed.nextCursor.includes(text))).toEqual([]);
  });

  it('is rejected from another user', async () => {
    const request = callFunction('getPulsePage', await createUser(), { cursor: feed.nextCursor });
    await expect(request).rejects.toMatchObject({ reason: 'pulseCursorExpired' });
  });

  it('is rejected after the feed has expired', async () => {
    const request = callFunction('getPulsePage', viewer, { cursor: feed.nextCursor }, { now: Date.now() + HOUR_MS });
    await expect(request).rejects.toMatchObject({ reason: 'pulseCursorExpired' });
  });

  it('is rejected after a newer search', async () => {
    await refreshFeed();
    const request = callFunction('getPulsePage', viewer, { cursor: feed.nextCursor });
    await expect(request).rejects.toMatchObject({ reason: 'pulseCursorExpired' });
  });
});

it.each(['', 'abc', 'a.b.c.d.e', '....'])('rejects the malformed cursor %j', async (cursor) => {
  await refreshFeed();
  await expect(callFunction('getPulsePage', viewer, { cursor })).rejects.toMatchObject({
    reason: 'pulseCursorExpired',
  });
});
