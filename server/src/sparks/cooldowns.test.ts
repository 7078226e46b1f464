import { DAY_MS, MINUTE_MS, SPARK_COOLDOWN_MS, SPARK_LIFETIME_MS, type User } from '@nearlight/common';
import { FieldValue } from 'firebase-admin/firestore';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { seedMoment } from '../../test/moments';
import { createNearbyUser, HOME_CELL } from '../../test/presence';
import { expectRejectionWithoutCharge } from '../../test/sendSparkSteps';
import { callSendSpark, createSpark, getSpark } from '../../test/sparks';
import { getPairReference } from './collections';
import { expireSparks } from './expireSparks';

let sender: User;
let recipient: User;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createNearbyUser(), createNearbyUser()]);
});

async function createDeclinedSpark(ageMs: number): Promise<string> {
  const now = Date.now() - ageMs;
  const sparkId = await createSpark(sender, recipient, {}, { now });
  await callFunction('declineSpark', recipient, { sparkId }, { now });
  return sparkId;
}

function createExpiredSpark(ageMs: number): Promise<string> {
  return createSpark(sender, recipient, {}, { now: Date.now() - SPARK_LIFETIME_MS - ageMs });
}

async function sendReply() {
  return callFunction('replyToMoment', sender, { momentId: (await seedMoment(recipient)).id, text: 'Hello.' });
}

describe.each([
  ['a decline', createDeclinedSpark],
  ['an expiry', createExpiredSpark],
])('after %s', (_, createEndedSpark) => {
  it("the sender's Spark is rejected for 7 days", async () => {
    await createEndedSpark(SPARK_COOLDOWN_MS - MINUTE_MS);

    await expectRejectionWithoutCharge(sender, 'sparkCooldown', () => callSendSpark(sender, recipient));
  });

  it('the sender may spark again after 7 days', async () => {
    await createEndedSpark(SPARK_COOLDOWN_MS);

    expect(await callSendSpark(sender, recipient)).toMatchObject({ outcome: 'sent' });
  });

  it('the recipient may spark at once', async () => {
    await createEndedSpark(0);

    expect(await callSendSpark(recipient, sender)).toMatchObject({ outcome: 'sent' });
  });

  it("the sender's Spark accepts one from the recipient", async () => {
    await createEndedSpark(0);
    await createSpark(recipient, sender);

    expect(await callSendSpark(sender, recipient)).toMatchObject({ outcome: 'accepted' });
  });
});

describe("a sender's reply", () => {
  it('is rejected for 7 days after a decline', async () => {
    await createDeclinedSpark(SPARK_COOLDOWN_MS - MINUTE_MS);

    await expect(sendReply()).rejects.toMatchObject({ reason: 'sparkCooldown' });
  });

  it('is accepted 7 days after a decline', async () => {
    await createDeclinedSpark(SPARK_COOLDOWN_MS);

    await expect(sendReply()).resolves.toEqual({ text: 'Hello.' });
  });

  it('is accepted after an expiry', async () => {
    await createExpiredSpark(0);

    await expect(sendReply()).resolves.toEqual({ text: 'Hello.' });
  });
});

describe('the cooldown after an expiry', () => {
  it('outlasts expireSparks', async () => {
    await createExpiredSpark(0);
    await expireSparks(createPublicContext());

    await expect(callSendSpark(sender, recipient)).rejects.toMatchObject({ reason: 'sparkCooldown' });
  });

  it('applies to a pair stored by 1.1.0', async () => {
    await createExpiredSpark(0);
    await getPairReference(database, sender.id, recipient.id).update({
      declineCounts: FieldValue.delete(),
      unansweredSparkExpiresAt: FieldValue.delete(),
    });

    await expect(callSendSpark(sender, recipient)).rejects.toMatchObject({ reason: 'sparkCooldown' });
  });
});

describe('after a second decline', () => {
  let sparkId: string;

  beforeEach(async () => {
    await createDeclinedSpark(100 * DAY_MS);
    sparkId = await createDeclinedSpark(90 * DAY_MS);
  });

  it("the sender's Spark is rejected without retryAfterMs", async () => {
    const error = await callSendSpark(sender, recipient).catch((rejection) => rejection);

    expect([error.reason, error.details]).toEqual(['sparkCooldown', {}]);
  });

  it("the sender's reply is rejected", async () => {
    await expect(sendReply()).rejects.toMatchObject({ reason: 'sparkCooldown' });
  });

  it('the declined Spark has cooldown=indefinite', async () => {
    expect(await getSpark(sparkId)).toMatchObject({ cooldown: 'indefinite' });
  });

  it('a Spark from the recipient lifts the cooldown, also when it expires', async () => {
    await createSpark(recipient, sender, {}, { now: Date.now() - SPARK_LIFETIME_MS });

    expect(await callSendSpark(sender, recipient)).toMatchObject({ outcome: 'sent' });
  });

  it('a Spark from the recipient sets cooldown=lifted on the declined Spark', async () => {
    await createSpark(recipient, sender);

    expect(await getSpark(sparkId)).toMatchObject({ cooldown: 'lifted' });
  });
});

describe('Pulse', () => {
  async function isInPulse(viewer: User, { id }: User): Promise<boolean> {
    return (await callFunction('refreshPulse', viewer, { cell: HOME_CELL })).userIds.includes(id);
  }

  it('omits a declined sender from the recipient after the cooldown too', async () => {
    await createDeclinedSpark(SPARK_COOLDOWN_MS);

    expect([await isInPulse(recipient, sender), await isInPulse(sender, recipient)]).toEqual([false, true]);
  });

  it('omits the recipient from a declined sender during the cooldown', async () => {
    await createDeclinedSpark(0);

    expect(await isInPulse(sender, recipient)).toBe(false);
  });

  it("shows the recipient to a declined sender who has accepted the recipient's Spark", async () => {
    await createDeclinedSpark(0);

    await callFunction('acceptSpark', sender, { sparkId: await createSpark(recipient, sender) });

    expect(await isInPulse(sender, recipient)).toBe(true);
  });

  it('omits the recipient of an expired Spark from its sender only', async () => {
    await createExpiredSpark(0);
    await expireSparks(createPublicContext());

    expect([await isInPulse(sender, recipient), await isInPulse(recipient, sender)]).toEqual([false, true]);
  });

  it('omits the recipient of an expired Spark before expireSparks has run', async () => {
    await createExpiredSpark(0);

    expect([await isInPulse(sender, recipient), await isInPulse(recipient, sender)]).toEqual([false, true]);
  });

  it('shows the recipient until the Spark expires', async () => {
    await createExpiredSpark(-10 * MINUTE_MS);

    expect(await isInPulse(sender, recipient)).toBe(true);
  });

  it('omits the recipient of an expired Spark who sparked back before expireSparks ran', async () => {
    await createExpiredSpark(0);
    await createSpark(recipient, sender);
    await expireSparks(createPublicContext());

    expect(await isInPulse(sender, recipient)).toBe(false);
  });

  it('shows the recipient of an expired Spark once a chat has opened', async () => {
    await createExpiredSpark(0);

    await callFunction('acceptSpark', sender, { sparkId: await createSpark(recipient, sender) });

    expect(await isInPulse(sender, recipient)).toBe(true);
  });

  it("omits the recipient after a second decline until the recipient's Spark", async () => {
    await createDeclinedSpark(100 * DAY_MS);
    await createDeclinedSpark(90 * DAY_MS);
    const wasInPulse = await isInPulse(sender, recipient);

    await createSpark(recipient, sender);

    expect([wasInPulse, await isInPulse(sender, recipient)]).toEqual([false, true]);
  });
});
