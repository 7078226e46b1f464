import { DAY_MS, MOMENTS_PER_DAY } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { BLOCKED_WORD, PENDING_WORD } from '../../test/fixedModeration';
import { MOMENT_CELL } from '../../test/moments';
import { createUser } from '../../test/users';
import { getPendingContent } from '../moderation/pendingContent';
import { getMoments } from './collections';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function postMoment(author, text = 'Coffee at noon?', options = {}) {
  return callFunction('createMoment', author, { cell: MOMENT_CELL, text }, options);
}

async function countMoments() {
  return (await getMoments(database).get()).size;
}

describe('createMoment', () => {
  it('sets expiresAt to 7 days after createdAt', async () => {
    const now = Date.now();

    const { moment } = await postMoment(await createUser(), 'Coffee at noon?', { now });

    expect(moment).toMatchObject({ text: 'Coffee at noon?', createdAt: now, expiresAt: now + 7 * DAY_MS });
  });

  it('stores one Moment for a retried request', async () => {
    const author = await createUser();
    const requestId = randomUUID();

    const first = await postMoment(author, 'Coffee at noon?', { requestId });
    const second = await postMoment(author, 'Coffee at noon?', { requestId });

    expect(second).toEqual(first);
    expect(await countMoments()).toBe(1);
  });

  it('accepts 280 family emoji', async () => {
    const { moment } = await postMoment(await createUser(), FAMILY_EMOJI.repeat(280));

    expect(moment.text).toBe(FAMILY_EMOJI.repeat(280));
  });

  it('rejects 281 family emoji and names the limit', async () => {
    await expect(postMoment(await createUser(), FAMILY_EMOJI.repeat(281))).rejects.toMatchObject({
      reason: 'textTooLong',
      details: { limit: 280 },
    });
  });

  it('rejects blocked text and stores nothing', async () => {
    await expect(postMoment(await createUser(), BLOCKED_WORD)).rejects.toMatchObject({ reason: 'contentBlocked' });
    expect(await countMoments()).toBe(0);
  });

  it('queues flagged text for a moderator', async () => {
    const { moment } = await postMoment(await createUser(), PENDING_WORD);

    const { docs } = await getPendingContent(database).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([{ targetType: 'moment', targetId: moment.id }]);
  });

  it('rejects an author whose profile is hidden', async () => {
    const author = await createUser({ profile: { moderationState: 'hidden' } });

    await expect(postMoment(author)).rejects.toMatchObject({ reason: 'authorProfileHidden' });
  });

  it('rejects the 21st Moment of a day', async () => {
    const author = await createUser();
    for (let index = 0; index < MOMENTS_PER_DAY; index++) await postMoment(author);

    await expect(postMoment(author)).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 20 } });
  });
});
