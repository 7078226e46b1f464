import { DAY_MS } from '@nearlight/common';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { PENDING_WORD } from '../../test/fixedModeration';
import { buildMoment, MOMENT_CELL, seedMoment, seedReply, storeMoments } from '../../test/moments';
import { createNearbyUser } from '../../test/presence';
import { getPendingContent } from '../moderation/pendingContent';
import { getNotifications } from '../notifications/collections';
import { getMoments, getReplies } from './collections';
import { purgeMoments } from './deleteMoments';

async function listIds(collection) {
  return (await collection.get()).docs.map((snapshot) => snapshot.id);
}

let author;
let sender;

beforeEach(async () => {
  [author, sender] = await Promise.all([createNearbyUser(), createNearbyUser()]);
});

describe('deleteMoment', () => {
  it('deletes the Moment with its replies', async () => {
    const moment = await seedMoment(author);
    await seedReply(moment, sender);

    await callFunction('deleteMoment', author, { momentId: moment.id });

    expect([await listIds(getMoments(database)), await listIds(getReplies(database))]).toEqual([[], []]);
  });

  it("deletes the copies in the moderators' queue", async () => {
    const { moment } = await callFunction('createMoment', author, { cell: MOMENT_CELL, text: PENDING_WORD });
    await callFunction('replyToMoment', sender, { momentId: moment.id, text: PENDING_WORD });

    await callFunction('deleteMoment', author, { momentId: moment.id });

    expect(await listIds(getPendingContent(database))).toEqual([]);
  });

  it("deletes the notifications of the Moment's replies", async () => {
    const moment = await seedMoment(author);
    await callFunction('replyToMoment', sender, { momentId: moment.id, text: 'Count me in.' });

    await callFunction('deleteMoment', author, { momentId: moment.id });

    expect(await listIds(getNotifications(database, author.id))).toEqual([]);
  });

  it('deletes the replies that an interrupted request left', async () => {
    const deletedMoment = buildMoment(author);
    await seedReply(deletedMoment, sender);

    await callFunction('deleteMoment', author, { momentId: deletedMoment.id });

    expect(await listIds(getReplies(database))).toEqual([]);
  });

  it("keeps another user's Moment", async () => {
    const moment = await seedMoment(author);

    await callFunction('deleteMoment', sender, { momentId: moment.id });

    expect(await listIds(getMoments(database))).toEqual([moment.id]);
  });
});

describe('purgeMoments', () => {
  const expiredAt = { createdAt: Date.now() - 8 * DAY_MS };

  it('deletes a backlog larger than one batch and keeps an unexpired Moment', async () => {
    await storeMoments(Array.from({ length: 520 }, () => buildMoment(author, expiredAt)));
    const unexpired = await seedMoment(author);

    await purgeMoments(createPublicContext());

    expect(await listIds(getMoments(database))).toEqual([unexpired.id]);
  });

  it('deletes an expired document that fails validation', async () => {
    await database.collection('moments').add({ expiresAt: 1 });

    await purgeMoments(createPublicContext());

    expect(await listIds(getMoments(database))).toEqual([]);
  });

  it('deletes only the replies of expired Moments', async () => {
    await seedReply(await seedMoment(author, expiredAt), sender);
    const unexpired = await seedReply(await seedMoment(author), sender);

    await purgeMoments(createPublicContext());

    expect(await listIds(getReplies(database))).toEqual([unexpired.id]);
  });
});
