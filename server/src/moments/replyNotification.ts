import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getNotifications } from '../notifications/collections';
import { getNotificationId } from '../notifications/writeNotification';
import type { MomentReply } from './collections';

/** Deletes the author's notification of a reply that is being deleted or hidden. `writer` is a transaction or a batch. */
export function deleteReplyNotification(
  database: Firestore,
  writer: { delete(reference: DocumentReference): unknown },
  { momentId, senderId, recipientId }: Pick<MomentReply, 'momentId' | 'senderId' | 'recipientId'>,
): void {
  const id = getNotificationId({ kind: 'momentReply', actorId: senderId, momentId });
  writer.delete(getNotifications(database, recipientId).doc(id));
}
