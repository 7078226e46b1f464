import type { MomentsCursor } from '@nearlight/common';
import type { Query } from 'firebase-admin/firestore';
import type { Moment } from './collections';

/** Every Moment has the same lifetime, so the latest expiry is the newest Moment. */
export function queryNewestMoments(moments: Query<Moment>, now: number, cursor: MomentsCursor | null): Query<Moment> {
  const query = moments.where('expiresAt', '>', now).orderBy('expiresAt', 'desc').orderBy('tieBreaker', 'desc');
  return cursor === null ? query : query.startAfter(cursor.expiresAt, cursor.tieBreaker);
}

export function createMomentsCursor({ expiresAt, tieBreaker }: Moment): MomentsCursor {
  return { expiresAt, tieBreaker };
}
