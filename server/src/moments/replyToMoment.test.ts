import { DAY_MS, REPLIES_PER_DAY } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { BLOCKED_WORD, PENDING_WORD } from '../../test/fixedModeration';
import { seedMoment } from '../../test/moments';
import { createNearbyUser } from '../../test/presence';
import { createUser } from '../../test/users';
import { getPendingContent } from '../moderation/pendingContent';
import { getNotifications } from '../notifications/collections';
import { getPairReference } from '../sparks/collections';
import { getReplies } from './collections';

let sender;
let author;
let moment;

function sendReply(text = 'Count me in.', options = {}) {
  return callFunction('replyToMoment', sender, { momentId: moment.id, text }, options);
}

async function readAll(collection) {
  return (await collection.get()).docs.map((snapshot) => snapshot.data());
}

beforeEach(async () => {
  [sender, author] = await Promise.all([createUser(), createUser()]);
  moment = await seedMoment(author);
});

describe('replyToMoment', () => {
  it('stores a reply that expires with the Moment', async () => {
    await sendReply();

    expect(await readAll(getReplies(database))).toMatchObject([
      { senderId: sender.id, recipientId: author.id, text: 'Count me in.', expiresAt: moment.expiresAt },
    ]);
  });

  it('notifies the author without the text', async () => {
    await sendReply();

    const notifications = await readAll(getNotifications(database, author.id));
    expect(notifications).toMatchObject([{ kind: 'momentReply', actorId: sender.id, momentId: moment.id }]);
    expect(JSON.stringify(notifications)).not.toContain('Count me in.');
  });

  it('does not notify again for a retried request', async () => {
    const now = Date.now();
    await sendReply('Count me in.', { now });

    await sendReply('Count me in.', { now: now + 1000 });

    expect(await readAll(getNotifications(database, author.id))).toMatchObject([{ createdAt: now }]);
  });

  it('refuses a second reply to the same Moment', async () => {
    await sendReply();

    await expect(sendReply('And my dog.')).rejects.toMatchObject({ reason: 'replyAlreadySent' });
  });

  it('refuses 141 characters', async () => {
    await expect(sendReply('a'.repeat(141))).rejects.toMatchObject({ reason: 'textTooLong', details: { limit: 140 } });
  });

  it('refuses blocked text', async () => {
    await expect(sendReply(BLOCKED_WORD)).rejects.toMatchObject({ reason: 'contentBlocked' });
  });

  it('queues doubtful text for a moderator', async () => {
    await sendReply(PENDING_WORD);

    expect(await readAll(getPendingContent(database))).toMatchObject([
      { targetType: 'momentReply', parentId: moment.id },
    ]);
  });

  it("refuses a reply to the sender's own Moment", async () => {
    moment = await seedMoment(sender);

    await expect(sendReply()).rejects.toMatchObject({ reason: 'replyToOwnMoment' });
  });

  it('refuses a sender whose profile is hidden', async () => {
    sender = await createUser({ profile: { moderationState: 'hidden' } });

    await expect(sendReply()).rejects.toMatchObject({ reason: 'authorProfileHidden' });
  });

  it('refuses a reply to an expired Moment', async () => {
    await expect(sendReply('Late.', { now: moment.expiresAt })).rejects.toMatchObject({ reason: 'momentUnavailable' });
  });

  it('answers a blocked sender as if the Moment were gone', async () => {
    await callFunction('blockUser', author, { userId: sender.id });

    await expect(sendReply()).rejects.toMatchObject({ reason: 'momentUnavailable' });
  });

  describe('to a verified-only author', () => {
    beforeEach(async () => {
      moment = await seedMoment(await createUser({ tier: 'pro', profile: { verifiedOnlySparks: true } }));
    });

    it('refuses an unverified sender', async () => {
      await expect(sendReply()).rejects.toMatchObject({ reason: 'verificationRequired' });
    });

    it('accepts a verified sender', async () => {
      sender = await createUser({ verified: true });

      await expect(sendReply()).resolves.toEqual({ text: 'Count me in.' });
    });
  });

  describe('after a declined Spark', () => {
    const cooldownEndsAt = Date.now() + DAY_MS;

    beforeEach(() =>
      getPairReference(database, sender.id, author.id).set({
        userIds: [sender.id, author.id],
        pendingSparkId: null,
        chatId: null,
        cooldownEndsAt: { [sender.id]: cooldownEndsAt },
      }),
    );

    it('refuses a reply during the cooldown', async () => {
      await expect(sendReply()).rejects.toMatchObject({ reason: 'sparkCooldown' });
    });

    it('accepts a reply when the cooldown ends', async () => {
      await expect(sendReply('Hello.', { now: cooldownEndsAt })).resolves.toEqual({ text: 'Hello.' });
    });
  });

  it('refuses the 31st reply of a day', async () => {
    for (let index = 0; index < REPLIES_PER_DAY; index++) {
      await sendReply();
      moment = await seedMoment(author);
    }

    await expect(sendReply()).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 30 } });
  });
});

it.each([
  [false, 1],
  [true, null],
])('gives the reply of a sender with invisible=%s band=%s', async (invisible, band) => {
  sender = await createNearbyUser({ tier: 'pro', profile: { invisible } });

  await sendReply();

  expect(await readAll(getReplies(database))).toMatchObject([{ band }]);
  expect(await readAll(getNotifications(database, author.id))).toMatchObject([{ band }]);
});
