import { createUser } from './users';
import { getAreaId, getCellId, MOMENT_LIFETIME_MS, type User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { getMoments, getReplies, getReplyId, type Moment, type MomentReply } from '../src/moments/collections';
import { database } from './database';

export const MOMENT_CELL = getCellId({ latitude: 52.52, longitude: 13.405 });

export function buildMoment(author: Pick<User, 'id'>, overrides: Partial<Moment> = {}): Moment {
  const { cell = MOMENT_CELL, createdAt = Date.now() } = overrides;
  return {
    id: randomUUID(),
    authorId: author.id,
    text: 'Sunrise swim tomorrow, then cinnamon buns. Brave enough?',
    cell,
    areaId: getAreaId(cell),
    tieBreaker: Math.random(),
    moderationState: 'ok',
    createdAt,
    expiresAt: createdAt + MOMENT_LIFETIME_MS,
    ...overrides,
  };
}

export async function storeMoments(moments: Moment[]): Promise<void> {
  const writer = database.bulkWriter();
  for (const moment of moments) void writer.set(getMoments(database).doc(moment.id), moment);
  await writer.close();
}

export async function seedMoment(author: Pick<User, 'id'>, overrides: Partial<Moment> = {}): Promise<Moment> {
  const moment = buildMoment(author, overrides);
  await getMoments(database).doc(moment.id).set(moment);
  return moment;
}

/** Stores a reply without its notification. */
export async function seedReply(
  moment: Moment,
  sender: Pick<User, 'id'>,
  overrides: Partial<MomentReply> = {},
): Promise<MomentReply> {
  const reply: MomentReply = {
    id: getReplyId({ momentId: moment.id, senderId: sender.id }),
    momentId: moment.id,
    senderId: sender.id,
    recipientId: moment.authorId,
    text: 'I will bring the flask.',
    band: 5,
    tieBreaker: Math.random(),
    moderationState: 'ok',
    createdAt: Date.now(),
    expiresAt: moment.expiresAt,
    ...overrides,
  };
  await getReplies(database).doc(reply.id).set(reply);
  return reply;
}

/** A page holds at most two Moments of one author, so each of these has its own. */
export async function seedMomentsOfManyAuthors(count: number, overrides: Parameters<typeof buildMoment>[1] = {}) {
  const authors = await Promise.all(Array.from({ length: count }, () => createUser()));
  const moments = authors.map((author) => buildMoment(author, overrides));
  await storeMoments(moments);
  return moments;
}
