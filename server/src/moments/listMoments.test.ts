import {
  DAY_MS,
  getAreaId,
  getCellCentre,
  getCellId,
  HOUR_MS,
  MOMENTS_PAGE_SIZE,
  SPARK_LIFETIME_MS,
} from '@nearlight/common';
import { movePosition } from '@nearlight/common/test/positions';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import {
  buildMoment,
  MOMENT_CELL,
  seedMoment,
  seedMomentsOfManyAuthors,
  seedReply,
  storeMoments,
} from '../../test/moments';
import { createSpark } from '../../test/sparks';
import { createUser } from '../../test/users';
import { getRateLimits } from '../core/rateLimit';
import { CELL_CHANGE_RATE_LIMIT } from '../pulse/rateLimits';
import { MAX_SCAN_COUNT } from './scanMoments';

function getCellAtDistance(distanceKm) {
  return getCellId(movePosition(getCellCentre(MOMENT_CELL), distanceKm, 0));
}

function listPage(viewer, cursor = null) {
  return callFunction('listMoments', viewer, { cell: MOMENT_CELL, cursor });
}

async function listIds(viewer) {
  return (await listPage(viewer)).moments.map((moment) => moment.id);
}

let viewer;
let author;

beforeEach(async () => {
  [viewer, author] = await Promise.all([createUser(), createUser()]);
});

describe('listMoments', () => {
  it('lists the newest Moment first', async () => {
    const older = await seedMoment(author, { createdAt: Date.now() - HOUR_MS });
    const newer = await seedMoment(author, { cell: getCellAtDistance(20) });

    expect(await listIds(viewer)).toEqual([newer.id, older.id]);
  });

  it.each([
    [0, [1]],
    [3, [5]],
    [8, [10]],
    [24, [25]],
    [27, []],
  ])('gives a Moment at %d km the bands %j', async (distanceKm, expectedBands) => {
    await seedMoment(author, { cell: getCellAtDistance(distanceKm) });

    expect((await listPage(viewer)).moments.map((moment) => moment.band)).toEqual(expectedBands);
  });

  it('omits an expired Moment that is not yet purged', async () => {
    await seedMoment(author, { createdAt: Date.now() - 7 * DAY_MS - HOUR_MS });

    expect(await listIds(viewer)).toEqual([]);
  });

  it('lists a pending Moment and omits a hidden one', async () => {
    const pending = await seedMoment(author, { moderationState: 'pending' });
    await seedMoment(author, { moderationState: 'hidden' });

    expect(await listIds(viewer)).toEqual([pending.id]);
  });

  it('omits the Moments of a blocked pair in both directions', async () => {
    const [viewerMoment, authorMoment] = await Promise.all([seedMoment(viewer), seedMoment(author)]);

    await callFunction('blockUser', author, { userId: viewer.id });

    expect([await listIds(viewer), await listIds(author)]).toEqual([[viewerMoment.id], [authorMoment.id]]);
  });

  it.each(['suspended', 'deleted'])('omits the Moment of a %s author', async (status) => {
    await seedMoment(await createUser({ status }));

    expect(await listIds(viewer)).toEqual([]);
  });

  it('lists at most two Moments of one author on a page', async () => {
    const other = await seedMoment(await createUser(), { createdAt: Date.now() - HOUR_MS });
    await storeMoments(Array.from({ length: MOMENTS_PAGE_SIZE }, () => buildMoment(author)));

    expect((await listPage(viewer)).moments).toMatchObject([
      { authorId: author.id },
      { authorId: author.id },
      { id: other.id },
    ]);
  });

  it('gives the Moments of a suspended author no room on a page', async () => {
    const suspendedAuthor = await createUser({ status: 'suspended' });
    const other = await seedMoment(author, { createdAt: Date.now() - HOUR_MS });
    await storeMoments(Array.from({ length: 7 * MOMENTS_PAGE_SIZE }, () => buildMoment(suspendedAuthor)));

    expect(await listIds(viewer)).toEqual([other.id]);
  });

  it('lists the Moment of an invisible author', async () => {
    const moment = await seedMoment(await createUser({ tier: 'pro', profile: { invisible: true } }));

    expect(await listIds(viewer)).toEqual([moment.id]);
  });

  it("keeps Dating on the card of the viewer's own Moment", async () => {
    const user = await createUser({ profile: { intentions: ['dating'], gender: 'woman', datingGenders: ['man'] } });
    await seedMoment(user);

    expect((await listPage(user)).moments[0].author.intentions).toEqual(['dating']);
  });

  it('lists the Moment of a dismissed author', async () => {
    const moment = await seedMoment(author);
    await callFunction('dismissUser', viewer, { userId: author.id });

    expect(await listIds(viewer)).toEqual([moment.id]);
  });

  it("includes the viewer's own reply and no other", async () => {
    const moment = await seedMoment(author);
    await seedReply(moment, viewer, { text: 'Count me in.' });

    expect((await listPage(viewer)).moments[0].viewerReply).toBe('Count me in.');
    expect((await listPage(await createUser())).moments[0].viewerReply).toBeNull();
  });

  it('pages through Moments with equal timestamps without a gap or a repeat', async () => {
    const createdAt = Date.now();
    const moments = await seedMomentsOfManyAuthors(45, { createdAt });

    const first = await listPage(viewer);
    const second = await listPage(viewer, first.nextCursor);
    const third = await listPage(viewer, second.nextCursor);

    const listedIds = [first, second, third].flatMap((page) => page.moments.map((moment) => moment.id));
    expect(listedIds.toSorted()).toEqual(moments.map((moment) => moment.id).toSorted());
    expect(third.nextCursor).toBeNull();
  });

  it('stops scanning out-of-range Moments at the limit and continues from the cursor', async () => {
    const inRange = await seedMoment(author, { createdAt: Date.now() - HOUR_MS });
    const outOfRange = { cell: getCellAtDistance(30), areaId: getAreaId(MOMENT_CELL) };
    await storeMoments(Array.from({ length: MAX_SCAN_COUNT + 1 }, () => buildMoment(author, outOfRange)));

    const first = await listPage(viewer);
    const second = await listPage(viewer, first.nextCursor);

    expect([first.moments, second.moments]).toMatchObject([[], [{ id: inRange.id }]]);
  });

  it('returns no cell or area id, in the cursor either', async () => {
    await seedMomentsOfManyAuthors(MOMENTS_PAGE_SIZE + 1);

    const page = await listPage(viewer);

    expect(page.nextCursor).not.toBeNull();
    expect(JSON.stringify(page)).not.toContain(MOMENT_CELL);
    expect(JSON.stringify(page)).not.toContain(getAreaId(MOMENT_CELL));
  });

  it("counts a cell other than the viewer's presence against the cell-change limit", async () => {
    const { name, limit } = CELL_CHANGE_RATE_LIMIT;
    const usedAt = Array(limit - 1).fill(Date.now());
    await getRateLimits(database)
      .doc(`${name}_${viewer.id}`)
      .set({ subject: viewer.id, usedAt, expiresAt: Date.now() + HOUR_MS });

    await listPage(viewer);

    await expect(
      callFunction('listMoments', viewer, { cell: getCellAtDistance(8), cursor: null }),
    ).rejects.toMatchObject({
      reason: 'rateLimited',
      details: { limit },
    });
  });
});

describe('listPulseMoments', () => {
  async function listPulseIds(caller = viewer) {
    return (await callFunction('listPulseMoments', caller, { cell: MOMENT_CELL })).moments.map(({ id }) => id);
  }

  async function declineSpark(sender, recipient) {
    await callFunction('declineSpark', recipient, { sparkId: await createSpark(sender, recipient) });
  }

  it('lists the latest Moment of each other author', async () => {
    await seedMoment(author, { createdAt: Date.now() - HOUR_MS });
    const latest = await seedMoment(author);
    await seedMoment(viewer);

    expect(await listPulseIds()).toEqual([latest.id]);
  });

  it.each([
    ['was dismissed by the viewer', () => callFunction('dismissUser', viewer, { userId: author.id })],
    ['was declined by the viewer', () => declineSpark(author, viewer)],
    ["has declined the viewer's Spark", () => declineSpark(viewer, author)],
    [
      "has let the viewer's Spark expire",
      () => createSpark(viewer, author, {}, { now: Date.now() - SPARK_LIFETIME_MS }),
    ],
    ['has blocked the viewer', () => callFunction('blockUser', author, { userId: viewer.id })],
  ])('omits an author who %s', async (_, excludeAuthor) => {
    await seedMoment(author);
    await excludeAuthor();

    expect(await listPulseIds()).toEqual([]);
  });

  it('omits an author whose only intention is Dating and who does not fit the viewer', async () => {
    const caller = await createUser({ profile: { intentions: ['dating', 'chat'], gender: 'woman' } });
    await seedMoment(await createUser({ profile: { intentions: ['dating'], datingGenders: ['man'] } }));

    expect(await listPulseIds(caller)).toEqual([]);
  });

  it('lists an invisible author, whose omission would reveal the setting', async () => {
    const moment = await seedMoment(await createUser({ tier: 'pro', profile: { invisible: true } }));

    expect(await listPulseIds()).toEqual([moment.id]);
  });
});

describe('listUserMoments', () => {
  const listAuthorPage = (cursor = null) =>
    callFunction('listUserMoments', viewer, { userId: author.id, cell: MOMENT_CELL, cursor });

  it("lists only that user's Moments within 25 km, without a band", async () => {
    const moment = await seedMoment(author, { cell: getCellAtDistance(20) });
    await seedMoment(author, { cell: getCellAtDistance(27) });
    await seedMoment(viewer);

    expect((await listAuthorPage()).moments).toMatchObject([{ id: moment.id, band: null }]);
  });

  it('continues from its cursor', async () => {
    await storeMoments(Array.from({ length: 5 }, () => buildMoment(author)));

    const first = await listAuthorPage();
    const second = await listAuthorPage(first.nextCursor);

    expect([first.moments.length, second.moments.length, second.nextCursor]).toEqual([3, 2, null]);
  });

  it('returns an empty last page for an author who blocked the viewer', async () => {
    await storeMoments(Array.from({ length: 5 }, () => buildMoment(author)));
    await callFunction('blockUser', author, { userId: viewer.id });

    expect(await listAuthorPage()).toEqual({ moments: [], nextCursor: null });
  });
});

describe('getMomentPreviews', () => {
  async function getPreviews(moment) {
    return (await callFunction('getMomentPreviews', viewer, { momentIds: [moment.id] })).moments;
  }

  it('returns the text without a band or a cell', async () => {
    const { id, authorId, text, createdAt, expiresAt } = await seedMoment(author);

    expect(await getPreviews({ id })).toEqual([{ id, authorId, text, createdAt, expiresAt }]);
  });

  it.each([
    ['expired', { expiresAt: Date.now() - 1 }],
    ['hidden', { moderationState: 'hidden' }],
  ])('omits a Moment that is %s', async (_, overrides) => {
    expect(await getPreviews(await seedMoment(author, overrides))).toEqual([]);
  });

  it('omits a Moment whose author blocked the viewer', async () => {
    await callFunction('blockUser', author, { userId: viewer.id });

    expect(await getPreviews(await seedMoment(author))).toEqual([]);
  });
});
