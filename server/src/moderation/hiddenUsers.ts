import { idSchema, timestampSchema } from '@nearlight/common';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { openCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

const hiddenUsersSchema = z.object({
  entries: z.array(
    z.object({
      userId: idSchema,
      /** The user who blocked or unmatched. */
      initiatorId: idSchema,
      /** Null for a block. */
      expiresAt: timestampSchema.nullable(),
    }),
  ),
});

/** hiddenUsers/{userId}: blocks and unmatches in both directions, so that any query applies them with one read. */
export function getHiddenUsers(database: Firestore) {
  return openCollection(database, 'hiddenUsers', hiddenUsersSchema);
}

export async function getHiddenUserIds(
  { database, now }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<Set<string>> {
  const entries = (await transaction.get(getHiddenUsers(database).doc(userId))).data()?.entries ?? [];
  return new Set(entries.filter(({ expiresAt }) => expiresAt === null || expiresAt > now).map((entry) => entry.userId));
}

export function hideUsersFromEachOther(
  { database }: ServerContext,
  transaction: Transaction,
  { initiatorId, targetId, expiresAt }: { initiatorId: string; targetId: string; expiresAt: number | null },
): void {
  const addEntry = (ownerId: string, userId: string) =>
    transaction.set(
      getHiddenUsers(database).doc(ownerId),
      { entries: FieldValue.arrayUnion({ userId, initiatorId, expiresAt }) },
      { merge: true },
    );
  addEntry(initiatorId, targetId);
  addEntry(targetId, initiatorId);
}

export function removeBlockEntries(
  { database }: ServerContext,
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): void {
  const removeEntry = (ownerId: string, userId: string) =>
    transaction.update(getHiddenUsers(database).doc(ownerId), {
      entries: FieldValue.arrayRemove({ userId, initiatorId: blockerId, expiresAt: null }),
    });
  removeEntry(blockerId, blockedId);
  removeEntry(blockedId, blockerId);
}
