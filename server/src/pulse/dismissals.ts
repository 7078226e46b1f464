import { idSchema, timestampSchema } from '@nearlight/common';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { processEachDocument } from '../core/batches';
import { openCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { prepareCardRemoval } from './removeCard';

/** Beyond it the oldest entry is dropped. An entry has about 120 bytes, and every search reads the document. */
export const MAX_DISMISSAL_COUNT = 3000;

const entrySchema = z.object({
  userId: idSchema,
  /** The end of a dismissal by "Not for me" or by a decline, else 0. */
  dismissedUntil: timestampSchema,
  /** The end of the viewer's Spark cooldown for the user, else 0. It mirrors the cooldown in `pairs`. */
  waitUntil: timestampSchema,
});

type DismissalEntry = z.infer<typeof entrySchema>;

export const dismissalsSchema = z.object({
  viewerId: idSchema,
  /** Oldest first. */
  entries: z.array(entrySchema),
  /** The ids in `entries`, for account deletion. */
  userIds: z.array(idSchema),
  nextExpiryAt: timestampSchema,
});

/** dismissals/{viewerId}: the users whom the viewer's Pulse, Split and nearby alerts omit. Server-only. */
export function getDismissals(database: Firestore) {
  return openCollection(database, 'dismissals', dismissalsSchema);
}

function getExpiryTime({ dismissedUntil, waitUntil }: DismissalEntry): number {
  return Math.max(dismissedUntil, waitUntil);
}

function isActiveEntry(entry: DismissalEntry, now: number): boolean {
  return getExpiryTime(entry) > now;
}

async function readEntries(database: Firestore, transaction: Transaction, viewerId: string): Promise<DismissalEntry[]> {
  return (await transaction.get(getDismissals(database).doc(viewerId))).data()?.entries ?? [];
}

function writeEntries(
  { database, now }: ServerContext,
  transaction: Transaction,
  viewerId: string,
  allEntries: DismissalEntry[],
): void {
  const reference = getDismissals(database).doc(viewerId);
  const entries = allEntries.filter((entry) => isActiveEntry(entry, now)).slice(-MAX_DISMISSAL_COUNT);
  if (entries.length === 0) {
    transaction.delete(reference);
    return;
  }
  const userIds = entries.map((entry) => entry.userId);
  transaction.set(reference, { viewerId, entries, userIds, nextExpiryAt: Math.min(...entries.map(getExpiryTime)) });
}

export async function readDismissedIds(
  { database, now }: ServerContext,
  transaction: Transaction,
  viewerId: string,
): Promise<Set<string>> {
  const entries = await readEntries(database, transaction, viewerId);
  return new Set(entries.filter((entry) => isActiveEntry(entry, now)).map((entry) => entry.userId));
}

/** An absent field keeps its value, and null ends the dismissal or the cooldown. */
export interface DismissalChange {
  dismissedUntil?: number | null;
  waitUntil?: number | null;
}

/** Reads the viewer's dismissals, and returns the function that applies `change` to the entry for `userId`. */
export async function prepareEntryChange(
  context: ServerContext,
  transaction: Transaction,
  viewerId: string,
  userId: string,
  { dismissedUntil, waitUntil }: DismissalChange,
): Promise<{ isActive: boolean; writeEntry: () => void }> {
  const entries = await readEntries(context.database, transaction, viewerId);
  const entry = {
    userId,
    dismissedUntil: 0,
    waitUntil: 0,
    ...entries.find((other) => other.userId === userId),
    ...(dismissedUntil !== undefined && { dismissedUntil: dismissedUntil ?? 0 }),
    ...(waitUntil !== undefined && { waitUntil: waitUntil ?? 0 }),
  };
  const otherEntries = entries.filter((other) => other.userId !== userId);
  return {
    isActive: isActiveEntry(entry, context.now),
    writeEntry: () => writeEntries(context, transaction, viewerId, [...otherEntries, entry]),
  };
}

/** Like prepareEntryChange. If the entry is active afterwards, the function also removes the user's card from the feed. */
export async function prepareDismissalChange(
  context: ServerContext,
  transaction: Transaction,
  viewerId: string,
  userId: string,
  change: DismissalChange,
): Promise<() => void> {
  const { isActive, writeEntry } = await prepareEntryChange(context, transaction, viewerId, userId, change);
  const removeCard = isActive ? await prepareCardRemoval(context, transaction, viewerId, userId) : null;

  return () => {
    writeEntry();
    removeCard?.();
  };
}

/** Replaces the viewer's entries with the result of `transformEntries`, and drops the expired ones. */
export function updateDismissals(
  context: ServerContext,
  viewerId: string,
  transformEntries: (entries: DismissalEntry[]) => DismissalEntry[],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const entries = await readEntries(context.database, transaction, viewerId);
    writeEntries(context, transaction, viewerId, transformEntries(entries));
  });
}

export function purgeExpiredDismissals(context: ServerContext): Promise<void> {
  const query = getDismissals(context.database).where('nextExpiryAt', '<=', context.now);
  return processEachDocument(query, ({ id }) => updateDismissals(context, id, (entries) => entries));
}

/** Deletes the user's own dismissals, and the entries that other viewers have for the user. */
export async function eraseDismissals(context: ServerContext, userId: string): Promise<void> {
  await getDismissals(context.database).doc(userId).delete();
  await processEachDocument(getDismissals(context.database).where('userIds', 'array-contains', userId), ({ id }) =>
    updateDismissals(context, id, (entries) => entries.filter((entry) => entry.userId !== userId)),
  );
}
