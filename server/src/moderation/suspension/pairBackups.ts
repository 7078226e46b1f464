import { chatSummarySchema, idSchema, notificationSchema, sparkSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../../core/collections';
import { formatPairId } from '../../sparks/collections';

/** What a suspension removed between two users. The keys of each record are the owners' ids. */
const pairBackupSchema = z.object({
  userIds: z.array(idSchema),
  /** Without lastMessage, whose text must not outlive the chat. */
  chatSummaries: z.record(z.string(), chatSummarySchema.omit({ lastMessage: true })).default({}),
  sparks: z.array(sparkSchema.pick({ id: true, state: true, readerIds: true })).default([]),
  notifications: z.record(z.string(), z.array(notificationSchema)).default({}),
  blockedNames: z.record(z.string(), z.string()).default({}),
});

export type PairBackup = z.infer<typeof pairBackupSchema>;

export function createEmptyBackup(userIds: string[]): PairBackup {
  return pairBackupSchema.parse({ userIds });
}

/** pairBackups/{both user ids, sorted}. A reinstatement restores it; a block or a deletion discards it. */
export function getPairBackups(database: Firestore) {
  return openCollection(database, 'pairBackups', pairBackupSchema);
}

export function getPairBackupReference(database: Firestore, userIdA: string, userIdB: string) {
  return getPairBackups(database).doc(formatPairId(userIdA, userIdB));
}
