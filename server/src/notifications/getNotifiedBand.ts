import type { DistanceBand } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getNotifications } from './collections';
import { getNotificationId } from './writeNotification';

/** Returns the band in the caller's reply or nearby notification about `actorId`, which the caller can already read. */
export async function getNotifiedBand(
  { database, userId }: RequestContext,
  transaction: Transaction,
  actorId: string,
  momentId: string | null,
): Promise<DistanceBand | null> {
  const id = getNotificationId({ kind: momentId === null ? 'nearby' : 'momentReply', actorId, momentId });
  return (await transaction.get(getNotifications(database, userId).doc(id))).data()?.band ?? null;
}
