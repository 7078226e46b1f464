import type { Transaction } from 'firebase-admin/firestore';
import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import {
  getHiddenUsers,
  prepareEntryInsertion,
  prepareEntryRemoval,
  readPages,
  writePage,
  type HiddenUserEntry,
} from './hiddenUserPages';

const CONCURRENT_USER_COUNT = 20;

interface Separation extends Omit<HiddenUserEntry, 'userId'> {
  targetId: string;
}

function isActiveEntry({ expiresAt }: HiddenUserEntry, now: number): boolean {
  return expiresAt === null || expiresAt > now;
}

/** Costs 1 read, and 1 more for each overflow page. */
export async function getHiddenUserIds(
  { database, now }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<Set<string>> {
  const entries = [...(await readPages(database, transaction, userId)).values()].flatMap((page) => page.entries);
  return new Set(entries.filter((entry) => isActiveEntry(entry, now)).map((entry) => entry.userId));
}

/** Reads both users' entries, and returns the function that hides the users from each other. */
export async function prepareMutualHiding(
  { database }: ServerContext,
  transaction: Transaction,
  { initiatorId, targetId, expiresAt }: Separation,
): Promise<() => void> {
  const insertions = await Promise.all([
    prepareEntryInsertion(database, transaction, initiatorId, { userId: targetId, initiatorId, expiresAt }),
    prepareEntryInsertion(database, transaction, targetId, { userId: initiatorId, initiatorId, expiresAt }),
  ]);
  return () => insertions.forEach((insertEntry) => insertEntry());
}

/** Reads and then writes, so it comes after the other reads of `transaction`. */
export async function removeBlockEntries(
  { database }: ServerContext,
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const isOfBlock = ({ userId, initiatorId, expiresAt }: HiddenUserEntry, otherId: string) =>
    userId === otherId && initiatorId === blockerId && expiresAt === null;
  const removals = await Promise.all([
    prepareEntryRemoval(database, transaction, blockerId, (entry) => isOfBlock(entry, blockedId)),
    prepareEntryRemoval(database, transaction, blockedId, (entry) => isOfBlock(entry, blockerId)),
  ]);
  removals.forEach((removeEntries) => removeEntries());
}

/** Removes the entries that getHiddenUserIds already ignores, which would otherwise fill the pages over time. */
export function purgeExpiredUnmatches({ database, now }: ServerContext): Promise<void> {
  return processEachDocument(getHiddenUsers(database).where('nextExpiryAt', '<=', now), ({ ref }) =>
    database.runTransaction(async (transaction) => {
      const page = (await transaction.get(ref)).data();
      if (page === undefined) return;
      const entries = page.entries.filter((entry) => isActiveEntry(entry, now));
      writePage(database, transaction, ref.id, { ...page, entries });
    }),
  );
}

/** A page goes after its mirrored entries, because it is their only index. The first page, which counts the others, goes last. */
export async function deleteHiddenUserEntries({ database }: ServerContext, userId: string): Promise<void> {
  const removeMirroredEntries = (otherId: string) =>
    database.runTransaction(async (transaction) => {
      const removeEntries = await prepareEntryRemoval(
        database,
        transaction,
        otherId,
        (entry) => entry.userId === userId,
      );
      removeEntries();
    });

  const pages = await runReadOnlyTransaction(database, (transaction) => readPages(database, transaction, userId));
  for (const [pageId, { entries }] of pages) {
    const otherIds = [...new Set(entries.map((entry) => entry.userId))];
    while (otherIds.length > 0) await Promise.all(otherIds.splice(0, CONCURRENT_USER_COUNT).map(removeMirroredEntries));
    await getHiddenUsers(database).doc(pageId).delete();
  }
}
