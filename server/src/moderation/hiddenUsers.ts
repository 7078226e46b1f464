import { idSchema, timestampSchema } from '@nearlight/common';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { processEachDocument } from '../core/batches';
import { getDocumentsById, openCollection } from '../core/collections';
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
  /** No unmatch in `entries` lapses earlier. Absent without one. */
  nextExpiryAt: timestampSchema.optional(),
});

/** hiddenUsers/{userId}: blocks and unmatches in both directions, so that any query applies them with one read. */
export function getHiddenUsers(database: Firestore) {
  return openCollection(database, 'hiddenUsers', hiddenUsersSchema);
}

function isInForce({ expiresAt }: { expiresAt: number | null }, now: number): boolean {
  return expiresAt === null || expiresAt > now;
}

export async function getHiddenUserIds(
  { database, now }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<Set<string>> {
  const entries = (await transaction.get(getHiddenUsers(database).doc(userId))).data()?.entries ?? [];
  return new Set(entries.filter((entry) => isInForce(entry, now)).map((entry) => entry.userId));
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

/** Reads both users' documents, and returns the function that makes purgeLapsedUnmatches visit them by `expiresAt`. */
export async function preparePurgeSchedule(
  { database }: ServerContext,
  transaction: Transaction,
  userIds: string[],
  expiresAt: number,
): Promise<() => void> {
  const documents = await getDocumentsById(transaction, getHiddenUsers(database), userIds);
  return () => {
    for (const userId of userIds) {
      const nextExpiryAt = documents.get(userId)?.nextExpiryAt ?? expiresAt;
      transaction.set(getHiddenUsers(database).doc(userId), { nextExpiryAt }, { merge: true });
    }
  };
}

/** Removes the entries that getHiddenUserIds already ignores, which would otherwise fill the document over time. */
export function purgeLapsedUnmatches({ database, now }: ServerContext): Promise<void> {
  return processEachDocument(getHiddenUsers(database).where('nextExpiryAt', '<=', now), ({ ref }) =>
    database.runTransaction(async (transaction) => {
      const entries = (await transaction.get(ref)).data()?.entries.filter((entry) => isInForce(entry, now));
      if (entries === undefined) return;
      const expiryTimes = entries.flatMap(({ expiresAt }) => expiresAt ?? []);
      transaction.set(ref, { entries, ...(expiryTimes.length > 0 && { nextExpiryAt: Math.min(...expiryTimes) }) });
    }),
  );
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
