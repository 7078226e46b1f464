import { type User } from '@nearlight/common';
import { createChat } from '../../test/chats';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { createPair, createUsers, expectRejectionWithoutCharge } from '../../test/sendSparkSteps';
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

    await expectRejectionWithoutCharge(sender, 'userUnavailable', () => callSendSpark(sender, recipient));
  });

  it('with verified-only Sparks rejects an unverified sender', async () => {
    const [sender, recipient] = await createPair({}, verifiedOnly);

    await expectRejectionWithoutCharge(sender, 'verificationRequired', () => callSendSpark(sender, recipient));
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

    await expectRejectionWithoutCharge(sender, 'sparkToSelf', () => callSendSpark(sender, sender));
  });

  it('is rejected while a moderator hides their profile', async () => {
    const [sender, recipient] = await createPair({ profile: { moderationState: 'hidden' } });

    await expectRejectionWithoutCharge(sender, 'senderProfileHidden', () => callSendSpark(sender, recipient));
  });

  it('is limited to 30 Sparks a minute, on Pro too', async () => {
    const [sender, lastRecipient] = await createPair({ tier: 'pro' });
    const now = Date.now();
    for (const recipient of await createUsers(30)) await createSpark(sender, recipient, {}, { now });

    await expectRejectionWithoutCharge(sender, 'rateLimited', () => callSendSpark(sender, lastRecipient, {}, { now }));
  });
});
