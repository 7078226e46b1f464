import { MINUTE_MS, SPARK_COOLDOWN_MS, SPARK_LIFETIME_MS, type User } from '@nearlight/common';
import { createChat } from '../../test/chats';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { createPair, createUsers, expectRefusalWithoutCharge } from '../../test/sendSparkSteps';
import { callSendSpark, createSpark, getSpark } from '../../test/sparks';
import { createUser, getWallet } from '../../test/users';
import { getUsers } from '../account/collections';

describe('a pair', () => {
  it('has one pending Spark, and a second costs nothing', async () => {
    const [sender, recipient] = await createPair();
    await createSpark(sender, recipient);

    expect(await callSendSpark(sender, recipient)).toEqual({ outcome: 'alreadyPending' });
    expect(await getWallet(sender.id)).toMatchObject({ dailyUsed: 1 });
  });

  it('can have a new Spark once the first has expired, before the job has run', async () => {
    const [sender, recipient] = await createPair();
    await createSpark(sender, recipient, {}, { now: Date.now() - SPARK_LIFETIME_MS });

    expect(await callSendSpark(sender, recipient)).toMatchObject({ outcome: 'sent' });
  });

  it('gets a chat from a crossed Spark, even when its sender has none left', async () => {
    const [first, second] = await createPair({}, { wallet: { dailyUsed: 5 } });
    const sparkId = await createSpark(first, second);

    const response = await callSendSpark(second, first);

    expect(response).toEqual({ outcome: 'accepted', chatId: (await getSpark(sparkId))?.chatId });
  });

  it('gets one chat from two simultaneous Sparks', async () => {
    const [first, second] = await createPair();

    const responses = await Promise.all([callSendSpark(first, second), callSendSpark(second, first)]);

    expect(responses.map(({ outcome }) => outcome).sort()).toEqual(['accepted', 'sent']);
  });

  it('with an open chat gets its id', async () => {
    const [sender, recipient] = await createPair();
    const chatId = await createChat(sender, recipient);

    expect(await callSendSpark(sender, recipient)).toEqual({ outcome: 'chatOpen', chatId });
  });
});

describe('after a decline', () => {
  async function createDeclinedPair(declinedAt: number) {
    const [sender, recipient] = await createPair();
    const sparkId = await createSpark(sender, recipient, {}, { now: declinedAt });
    await callFunction('declineSpark', recipient, { sparkId }, { now: declinedAt });
    return [sender, recipient] as const;
  }

  it('the sender is refused for 7 days', async () => {
    const [sender, recipient] = await createDeclinedPair(Date.now() - SPARK_COOLDOWN_MS + MINUTE_MS);

    await expectRefusalWithoutCharge(sender, 'sparkCooldown', () => callSendSpark(sender, recipient));
  });

  it('the sender may spark again after 7 days', async () => {
    const [sender, recipient] = await createDeclinedPair(Date.now() - SPARK_COOLDOWN_MS);

    expect(await callSendSpark(sender, recipient)).toMatchObject({ outcome: 'sent' });
  });

  it('the recipient may spark at once', async () => {
    const [sender, recipient] = await createDeclinedPair(Date.now());

    expect(await callSendSpark(recipient, sender)).toMatchObject({ outcome: 'sent' });
  });
});

describe('a recipient', () => {
  const verifiedOnly = { tier: 'pro', profile: { verifiedOnlySparks: true } } as const;

  it.each<[string, (sender: User, recipient: User) => Promise<unknown>]>([
    ['blocked the sender', (sender, recipient) => callFunction('blockUser', recipient, { userId: sender.id })],
    ['is blocked by the sender', (sender, recipient) => callFunction('blockUser', sender, { userId: recipient.id })],
    ['is suspended', (_, { id }) => getUsers(database).doc(id).update({ status: 'suspended' })],
    ['is deleted', (_, { id }) => getUsers(database).doc(id).update({ status: 'deleted' })],
    ['does not exist', (_, { id }) => getUsers(database).doc(id).delete()],
  ])('who %s is unavailable', async (_, makeUnavailable) => {
    const [sender, recipient] = await createPair();
    await makeUnavailable(sender, recipient);

    await expectRefusalWithoutCharge(sender, 'userUnavailable', () => callSendSpark(sender, recipient));
  });

  it('with verified-only Sparks refuses an unverified sender', async () => {
    const [sender, recipient] = await createPair({}, verifiedOnly);

    await expectRefusalWithoutCharge(sender, 'verificationRequired', () => callSendSpark(sender, recipient));
  });

  it.each([
    ['a verified sender', { verified: true }, verifiedOnly],
    ['anyone once Pro has expired', {}, { ...verifiedOnly, tierExpiresAt: 1 }],
  ])('with verified-only Sparks accepts %s', async (_, senderOptions, recipientOptions) => {
    const [sender, recipient] = await createPair(senderOptions, recipientOptions);

    expect(await callSendSpark(sender, recipient)).toMatchObject({ outcome: 'sent' });
  });
});

describe('a sender', () => {
  it('cannot spark themselves', async () => {
    const sender = await createUser();

    await expectRefusalWithoutCharge(sender, 'sparkToSelf', () => callSendSpark(sender, sender));
  });

  it('is refused while a moderator hides their profile', async () => {
    const [sender, recipient] = await createPair({ profile: { moderationState: 'hidden' } });

    await expectRefusalWithoutCharge(sender, 'senderProfileHidden', () => callSendSpark(sender, recipient));
  });

  it('is limited to 30 Sparks a minute, on Pro too', async () => {
    const [sender, lastRecipient] = await createPair({ tier: 'pro' });
    const now = Date.now();
    for (const recipient of await createUsers(30)) await createSpark(sender, recipient, {}, { now });

    await expectRefusalWithoutCharge(sender, 'rateLimited', () => callSendSpark(sender, lastRecipient, {}, { now }));
  });
});
