import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { chatList } from '../../services/chat/chatList';
import { subscribeToChatPartners } from '../../services/pulse/subscribeToChatPartners';
import { sentSparkList } from '../../services/sparks/sparkLists';
import { isPendingSpark } from '../../stores/sparks/sparkStatus';
import { useUser } from '../account/useSession';
import { useNow } from '../shared/useNow';
import { useUnsentSparks, useWaitingSparks } from '../sparks/useSparks';

export type Relation = 'sparkReceived' | 'sparkSent' | 'chatOpen';

/** True when the viewer has already acted on the user. */
export function isHandledRelation(relation: Relation | null | undefined): boolean {
  return relation === 'sparkSent' || relation === 'chatOpen';
}

/** Queries the server only while the chat list has pages that are not loaded. */
function useChatPartnerIds(otherUserIds: string[]): string[] {
  const { id: userId } = useUser();
  const loadedIds = chatList.useStore(useShallow(({ items }) => items.map(({ otherUserId }) => otherUserId)));
  const hasMore = chatList.useStore((state) => state.hasMore);
  const [queriedIds, setQueriedIds] = useState<string[]>([]);
  const queryKey = hasMore ? [...otherUserIds].sort().join() : '';

  useEffect(() => {
    if (queryKey !== '') return subscribeToChatPartners(userId, queryKey.split(','), setQueriedIds);
  }, [userId, queryKey]);

  return hasMore ? [...loadedIds, ...queriedIds] : loadedIds;
}

/** The viewer's relation to each of `userIds`, in the same order. The result keeps its identity while it is equal. */
export function useRelations(userIds: string[]): (Relation | null)[] {
  const now = useNow();
  const chatPartnerIds = useChatPartnerIds(userIds);
  const senderIds = useWaitingSparks().map(({ fromId }) => fromId);
  const queuedIds = useUnsentSparks().flatMap(({ payload, rejection }) => (rejection ? [] : [payload.target.userId]));

  return sentSparkList.useStore(
    useShallow(({ items }) => {
      const recipientIds = [
        ...queuedIds,
        ...items.filter((spark) => isPendingSpark(spark, now)).map(({ toId }) => toId),
      ];
      return userIds.map((userId) => {
        if (chatPartnerIds.includes(userId)) return 'chatOpen';
        if (recipientIds.includes(userId)) return 'sparkSent';
        return senderIds.includes(userId) ? 'sparkReceived' : null;
      });
    }),
  );
}
