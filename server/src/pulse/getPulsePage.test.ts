import { HOUR_MS, MINUTE_MS, PULSE_PAGE_SIZE, type PulsePage } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { createNearbyUser, createNearbyUsers, getCellInBand, HOME_CELL } from '../../test/presence';
import { createUser } from '../../test/users';

let viewer;

beforeEach(async () => {
  viewer = await createUser();
});

async function getUserIdsByPage(filters = {}) {
  const pages: PulsePage[] = [await callFunction('refreshPulse', viewer, { cell: HOME_CELL, filters })];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await callFunction('getPulsePage', viewer, { cursor: pages.at(-1).nextCursor }));
  }
  return pages.map(({ cards }) => cards.map((card) => card.userId));
}

describe('getPulsePage', () => {
  it('returns every user exactly once', async () => {
    const bands = [1, 5, 10, 25, 25] as const;
    const users = await createNearbyUsers(70, (index) => ({ cell: getCellInBand(bands[index % 5], index * 7) }));

    const pages = await getUserIdsByPage();

    expect(pages.map((page) => page.length)).toEqual([30, 30, 10]);
    expect(pages.flat().sort()).toEqual(users.map((user) => user.id).sort());
  });

  it('orders a band by id from the viewer onward, whatever the cells and activity', async () => {
    const users = await createNearbyUsers(40, (index) => ({
      cell: getCellInBand(25, index * 7),
      presence: { updatedAt: Date.now() - index * MINUTE_MS },
    }));
    const sortedIds = users.map((user) => user.id).sort();
    const expectedIds = [...sortedIds.filter((id) => id > viewer.id), ...sortedIds.filter((id) => id < viewer.id)];

    expect((await getUserIdsByPage()).flat()).toEqual(expectedIds);
  });

  it('continues a narrow search past the read limit of one call', async () => {
    await createNearbyUsers(200);
    const user = await createNearbyUser({ cell: getCellInBand(25), profile: { intentions: ['dating'] } });

    const pages = await getUserIdsByPage({ intentions: ['dating'] });

    expect(pages).toEqual([[], [user.id]]);
  });

  describe('the cursor', () => {
    let feed;

    beforeEach(async () => {
      await createNearbyUsers(PULSE_PAGE_SIZE + 1);
      feed = await callFunction('refreshPulse', viewer, { cell: HOME_CELL });
    });

    it('decodes to neither a cell nor a user id', () => {
      const text = feed.nextCursor.split('.').map((part) => Buffer.from(part, 'base64url').toString('latin1'));
      expect(text.join()).not.toContain(HOME_CELL);
      expect(text.join()).not.toContain(feed.userIds.at(-1));
    });

    it('is refused from another user', async () => {
      const request = callFunction('getPulsePage', await createUser(), { cursor: feed.nextCursor });
      await expect(request).rejects.toMatchObject({ reason: 'pulseCursorExpired' });
    });

    it('is refused after the feed has expired', async () => {
      const request = callFunction('getPulsePage', viewer, { cursor: feed.nextCursor }, { now: Date.now() + HOUR_MS });
      await expect(request).rejects.toMatchObject({ reason: 'pulseCursorExpired' });
    });
  });

  it.each(['', 'abc', 'a.b.c.d.e', '....'])('refuses the malformed cursor %j', async (cursor) => {
    await expect(callFunction('getPulsePage', viewer, { cursor })).rejects.toMatchObject({
      reason: 'pulseCursorExpired',
    });
  });
});
