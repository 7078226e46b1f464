import { getCellId, HOUR_MS, REPLIES_PER_DAY } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { BLOCKED_WORD, PENDING_WORD } from '../../test/fixedModeration';
import { seedMoment } from '../../test/moments';
import { createNearbyUser, createPresence, type NearbyUserOptions } from '../../test/presence';
import { createUser } from '../../test/users';
import { getPendingContent } from '../moderation/pendingContent';
import { getNotifications } from '../notifications/collections';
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
  [sender, author] = await Promise.all([createNearbyUser(), createUser()]);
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

  it('rejects a second reply to the same Moment', async () => {
    await sendReply();

    await expect(sendReply('And my dog.')).rejects.toMatchObject({ reason: 'replyAlreadySent' });
  });

  it('rejects 141 characters', async () => {
    await expect(sendReply('a'.repeat(141))).rejects.toMatchObject({ reason: 'textTooLong', details: { limit: 140 } });
  });

  it('rejects blocked text', async () => {
    await expect(sendReply(BLOCKED_WORD)).rejects.toMatchObject({ reason: 'contentBlocked' });
  });

  it('queues flagged text for a moderator', async () => {
    await sendReply(PENDING_WORD);

    expect(await readAll(getPendingContent(database))).toMatchObject([
      { targetType: 'momentReply', text: PENDING_WORD },
    ]);
  });

  it("rejects a reply to the sender's own Moment", async () => {
    moment = await seedMoment(sender);

    await expect(sendReply()).rejects.toMatchObject({ reason: 'replyToOwnMoment' });
  });

  it('rejects a sender whose profile is hidden', async () => {
    sender = await createUser({ profile: { moderationState: 'hidden' } });

    await expect(sendReply()).rejects.toMatchObject({ reason: 'authorProfileHidden' });
  });

  it('rejects a reply to an expired Moment', async () => {
    await expect(sendReply('Late.', { now: moment.expiresAt })).rejects.toMatchObject({ reason: 'momentUnavailable' });
  });

  it('responds to a blocked sender as for an unknown Moment', async () => {
    await callFunction('blockUser', author, { userId: sender.id });

    await expect(sendReply()).rejects.toMatchObject({ reason: 'momentUnavailable' });
  });

  describe('to a verified-only author', () => {
    beforeEach(async () => {
      moment = await seedMoment(await createUser({ tier: 'pro', profile: { verifiedOnlySparks: true } }));
    });

    it('rejects an unverified sender', async () => {
      await expect(sendReply()).rejects.toMatchObject({ reason: 'verificationRequired' });
    });

    it('accepts a verified sender', async () => {
      sender = await createNearbyUser({ verified: true });

      await expect(sendReply()).resolves.toEqual({ text: 'Count me in.' });
    });
  });

  it.each<[string, NearbyUserOptions]>([
    ['is over 25 km away', { cell: getCellId({ latitude: 48.14, longitude: 11.58 }) }],
    ['has no cell', { presence: { cell: null } }],
    ['was last in range over 2 hours ago', { presence: { updatedAt: Date.now() - 3 * HOUR_MS } }],
  ])('responds to a sender who %s as it does for an unknown Moment', async (_, options) => {
    sender = await createNearbyUser(options);

    await expect(sendReply()).rejects.toMatchObject({ reason: 'momentUnavailable' });
  });

  it('completes a retried request after the sender has left the range', async () => {
    await sendReply();
    await createPresence(sender, getCellId({ latitude: 48.14, longitude: 11.58 }));

    await expect(sendReply()).resolves.toEqual({ text: 'Count me in.' });
  });

  it('rejects the 31st reply of a day', async () => {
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
