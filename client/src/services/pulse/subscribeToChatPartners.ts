import { chatSummarySchema } from '@nearlight/common';
import { collection, limit, query, where } from 'firebase/firestore';
import { getBackend } from '../../core/backend';
import { combineSubscriptions, subscribeToQuery, type Unsubscribe } from '../../core/subscriptions';

/** Firestore limits an "in" filter to 30 values. */
const MAX_IN_VALUE_COUNT = 30;

/** Calls onChange with those of `otherUserIds` who have an open chat with `userId`. */
export function subscribeToChatPartners(
  userId: string,
  otherUserIds: string[],
  onChange: (partnerIds: string[]) => void,
): Unsubscribe {
  const summaries = collection(getBackend().firestore, 'users', userId, 'chatSummaries');
  const partnerIdsByOffset = new Map<number, string[]>();
  const subscriptions: Unsubscribe[] = [];

  for (let offset = 0; offset < otherUserIds.length; offset += MAX_IN_VALUE_COUNT) {
    const chunk = otherUserIds.slice(offset, offset + MAX_IN_VALUE_COUNT);
    const chunkQuery = query(summaries, where('otherUserId', 'in', chunk), limit(MAX_IN_VALUE_COUNT));
    subscriptions.push(
      subscribeToQuery(chunkQuery, chatSummarySchema, (chats) => {
        partnerIdsByOffset.set(
          offset,
          chats.map(({ otherUserId }) => otherUserId),
        );
        onChange([...partnerIdsByOffset.values()].flat());
      }),
    );
  }
  return combineSubscriptions(subscriptions);
}
