import { idSchema, timestampSchema } from '@nearlight/common';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { getDocumentsById, openCollection } from '../core/collections';

/** An entry has about 110 bytes, and Firestore limits a document to 1 MiB. */
export const HIDDEN_USER_PAGE_SIZE = 4000;

const entrySchema = z.object({
  userId: idSchema,
  /** The user who blocked or unmatched. */
  initiatorId: idSchema,
  /** Null for a block. */
  expiresAt: timestampSchema.nullable(),
});

const pageSchema = z.object({
  entries: z.array(entrySchema),
  /** No unmatch in `entries` expires earlier. Absent without one. */
  nextExpiryAt: timestampSchema.optional(),
  /** Only on a first page that has been full. */
  overflowPageCount: z.number().optional(),
});

export type HiddenUserEntry = z.infer<typeof entrySchema>;

export type HiddenUserPage = z.infer<typeof pageSchema>;

/**
 * hiddenUsers/{userId}: blocks and unmatches in both directions, so that any query applies them with one read. When
 * that first page is full, its oldest entries move to the overflow pages hiddenUsers/{userId}_1, _2 and so on.
 */
export function getHiddenUsers(database: Firestore) {
  return openCollection(database, 'hiddenUsers', pageSchema);
}

function formatOverflowPageId(ownerId: string, pageNumber: number): string {
  return `${ownerId}_${pageNumber}`;
}

/** Returns the pages of `ownerId` by document id, with the first page last. */
export async function readPages(
  database: Firestore,
  transaction: Transaction,
  ownerId: string,
): Promise<Map<string, HiddenUserPage>> {
  const firstPage = (await transaction.get(getHiddenUsers(database).doc(ownerId))).data();
  if (firstPage === undefined) return new Map();
  const length = firstPage.overflowPageCount ?? 0;
  const overflowIds = Array.from({ length }, (_, index) => formatOverflowPageId(ownerId, index + 1));
  const overflowPages = await getDocumentsById(transaction, getHiddenUsers(database), overflowIds);
  return overflowPages.set(ownerId, firstPage);
}

export function writePage(
  database: Firestore,
  transaction: Transaction,
  pageId: string,
  { entries, overflowPageCount = 0 }: HiddenUserPage,
): void {
  const expiryTimes = entries.flatMap(({ expiresAt }) => expiresAt ?? []);
  transaction.set(getHiddenUsers(database).doc(pageId), {
    entries,
    ...(expiryTimes.length > 0 && { nextExpiryAt: Math.min(...expiryTimes) }),
    ...(overflowPageCount > 0 && { overflowPageCount }),
  });
}

function isSameEntry(first: HiddenUserEntry, second: HiddenUserEntry): boolean {
  return (
    first.userId === second.userId && first.initiatorId === second.initiatorId && first.expiresAt === second.expiresAt
  );
}

/** Reads the first page of `ownerId`, and returns the function that adds `entry` unless it is there. */
export async function prepareEntryInsertion(
  database: Firestore,
  transaction: Transaction,
  ownerId: string,
  entry: HiddenUserEntry,
): Promise<() => void> {
  const firstPage = (await transaction.get(getHiddenUsers(database).doc(ownerId))).data();
  const entries = [...(firstPage?.entries ?? []).filter((storedEntry) => !isSameEntry(storedEntry, entry)), entry];
  let overflowPageCount = firstPage?.overflowPageCount ?? 0;

  return () => {
    while (entries.length > HIDDEN_USER_PAGE_SIZE) {
      overflowPageCount += 1;
      const overflowPage = { entries: entries.splice(0, HIDDEN_USER_PAGE_SIZE) };
      writePage(database, transaction, formatOverflowPageId(ownerId, overflowPageCount), overflowPage);
    }
    writePage(database, transaction, ownerId, { entries, overflowPageCount });
  };
}

/** Reads every page of `ownerId`, and returns the function that removes the entries that `shouldRemove` accepts. */
export async function prepareEntryRemoval(
  database: Firestore,
  transaction: Transaction,
  ownerId: string,
  shouldRemove: (entry: HiddenUserEntry) => boolean,
): Promise<() => void> {
  const pages = await readPages(database, transaction, ownerId);
  return () => {
    for (const [pageId, page] of pages) {
      const entries = page.entries.filter((entry) => !shouldRemove(entry));
      if (entries.length < page.entries.length) writePage(database, transaction, pageId, { ...page, entries });
    }
  };
}
