import type { AppNotification, NotificationKind } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getNotifications } from './collections';

type NotificationInput = { kind: NotificationKind; actorId: string } & Partial<
  Pick<AppNotification, 'band' | 'sparkId' | 'chatId' | 'momentId'>
>;

/** A later notification about the same subject replaces the earlier one, so a chat has one for all its messages. */
export function getNotificationId({ kind, actorId, sparkId, chatId, momentId }: NotificationInput): string {
  return [kind, actorId, sparkId ?? chatId ?? momentId].filter(Boolean).join('_');
}

/** One write, and no read. */
export function writeNotification(
  { database, now }: ServerContext,
  transaction: Transaction,
  recipientId: string,
  input: NotificationInput,
): void {
  const { kind, actorId, band = null, sparkId = null, chatId = null, momentId = null } = input;
  const id = getNotificationId(input);
  const notification = { id, kind, actorId, band, sparkId, chatId, momentId, seen: false, createdAt: now };
  transaction.set(getNotifications(database, recipientId).doc(id), notification);
}
