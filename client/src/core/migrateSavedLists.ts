import * as z from 'zod';
import { readSavedState, writeSavedState } from './savedState';

/** Where 1.1.0 saved each list: inside another store, under fields of its own. */
const LEGACY_LISTS = [
  { name: 'blockedList', storeName: 'blocks', itemsField: 'blocks', timeField: 'savedAt' },
  { name: 'chatSummaryList', storeName: 'chatList', itemsField: 'summaries', timeField: 'syncedAt' },
  { name: 'unreadChatList', storeName: 'chatList', itemsField: 'unreadSummaries', timeField: 'syncedAt' },
  { name: 'momentFeedList', storeName: 'momentFeed', itemsField: 'moments', timeField: 'refreshedAt' },
  { name: 'ownMomentList', storeName: 'ownMoments', itemsField: 'moments', timeField: 'refreshedAt' },
  { name: 'notificationList', storeName: 'notifications', itemsField: 'notifications', timeField: 'syncedAt' },
  { name: 'pulseList', storeName: 'pulse', itemsField: 'feed', timeField: 'confirmedAt' },
  { name: 'receivedSparkList', storeName: 'sparks', itemsField: 'received', timeField: 'savedAt' },
  { name: 'sentSparkList', storeName: 'sparks', itemsField: 'sent', timeField: 'savedAt' },
  { name: 'splitUnlockList', storeName: 'split', itemsField: 'unlockedCards', timeField: 'savedAt' },
];

const legacyItemsSchema = z.union([
  z.array(z.unknown()),
  z.object({ cards: z.array(z.unknown()) }).transform(({ cards }) => cards),
]);

/** Moves each list to its own key. The old field goes last, so an interrupted migration is repeated. */
export async function migrateSavedLists(keyPrefix: string): Promise<void> {
  for (const { name, storeName, itemsField, timeField } of LEGACY_LISTS) {
    const state = await readSavedState(keyPrefix + storeName, z.record(z.string(), z.unknown()));
    const { [itemsField]: legacyItems, ...otherFields } = state ?? {};
    const items = legacyItemsSchema.safeParse(legacyItems).data;
    if (items === undefined) continue;
    await writeSavedState(keyPrefix + name, { items, syncedAt: otherFields[timeField] ?? null });
    await writeSavedState(keyPrefix + storeName, otherFields);
  }
}
