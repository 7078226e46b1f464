import { DAY_MS, DISMISSAL_DURATION_MS, SPARK_COOLDOWN_MS } from '@nearlight/common';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { createNearbyUsers, getPulseFeed, HOME_CELL } from '../../test/presence';
import { createSpark } from '../../test/sparks';
import { getDismissals } from './dismissals';
import { migrateDeclines } from './migrateDeclines';
import { purgePulseData } from './purgePulseData';

let viewer, user;

beforeEach(async () => {
  [viewer, user] = await createNearbyUsers(2);
});

/** `target` sends a heartbeat at that time, so only a dismissal can keep them out of the search. */
async function isFound(searcher, target, elapsedMs = 0) {
  const options = { now: Date.now() + elapsedMs };
  await callFunction('sendHeartbeat', target, { cell: HOME_CELL }, options);
  return (await callFunction('refreshPulse', searcher, { cell: HOME_CELL }, options)).userIds.includes(target.id);
}

function callDismissUser() {
  return callFunction('dismissUser', viewer, { userId: user.id });
}

describe('dismissUser', () => {
  it("removes the card from the caller's feed", async () => {
    await callFunction('refreshPulse', viewer, { cell: HOME_CELL });
    await callDismissUser();
    expect(await getPulseFeed(viewer.id)).toMatchObject({ cards: [], userIds: [] });
  });

  it.each([
    [DISMISSAL_DURATION_MS - DAY_MS, false],
    [DISMISSAL_DURATION_MS, true],
  ])('after %d ms, a search finds the user: %p', async (elapsedMs, isExpected) => {
    await callDismissUser();
    expect(await isFound(viewer, user, elapsedMs)).toBe(isExpected);
  });

  it("leaves the caller in the other user's Pulse", async () => {
    await callDismissUser();
    expect(await isFound(user, viewer)).toBe(true);
  });

  it('stores nothing for an unknown id, and succeeds', async () => {
    await callFunction('dismissUser', viewer, { userId: randomUUID() });
    expect((await getDismissals(database).get()).empty).toBe(true);
  });

  it("rejects the caller's own id", async () => {
    const request = callFunction('dismissUser', viewer, { userId: viewer.id });
    await expect(request).rejects.toMatchObject({ reason: 'invalidRequest' });
  });

  it('is erased once it has expired', async () => {
    await callDismissUser();
    await purgePulseData(createPublicContext({ now: Date.now() + DISMISSAL_DURATION_MS }));
    expect((await getDismissals(database).get()).empty).toBe(true);
  });
});

it('undoDismissal restores a user who was dismissed twice', async () => {
  await callDismissUser();
  await callDismissUser();
  await callFunction('undoDismissal', viewer, { userId: user.id });
  expect(await isFound(viewer, user)).toBe(true);
});

it('clearDismissals restores a dismissed user', async () => {
  await callDismissUser();
  await callFunction('clearDismissals', viewer, {});
  expect(await isFound(viewer, user)).toBe(true);
});

describe("after the viewer has declined the user's Spark", () => {
  beforeEach(async () => {
    await callFunction('declineSpark', viewer, { sparkId: await createSpark(user, viewer) });
  });

  it("clearDismissals restores the user to the viewer's Pulse", async () => {
    await callFunction('clearDismissals', viewer, {});
    expect(await isFound(viewer, user)).toBe(true);
  });

  it("clearDismissals does not end the sender's cooldown", async () => {
    await callFunction('clearDismissals', user, {});
    expect(await isFound(user, viewer)).toBe(false);
  });

  it('the sender finds the viewer again when the cooldown has ended', async () => {
    expect(await isFound(user, viewer, SPARK_COOLDOWN_MS)).toBe(true);
  });
});

describe('migrateDeclines, for a Spark that was declined under 1.1.0', () => {
  beforeEach(async () => {
    const sparkId = await createSpark(user, viewer);
    await callFunction('declineSpark', viewer, { sparkId });
    await database.doc(`sparks/${sparkId}`).update({ cooldown: FieldValue.delete() });
    await database.recursiveDelete(getDismissals(database));
    await migrateDeclines(createPublicContext());
  });

  it("removes the two users from each other's Pulse", async () => {
    expect([await isFound(viewer, user), await isFound(user, viewer)]).toEqual([false, false]);
  });

  it('does not repeat a dismissal that the user has undone', async () => {
    await callFunction('clearDismissals', viewer, {});
    await migrateDeclines(createPublicContext());
    expect(await isFound(viewer, user)).toBe(true);
  });
});
