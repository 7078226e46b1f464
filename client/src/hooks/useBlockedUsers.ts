import { blockSchema } from '@nearlight/common';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { blockOutbox } from '../services/moderation/blocking';
import { getServices } from '../services/services';
import { subscribeToQuery } from '../services/subscriptions';
import { useBlockStore } from '../stores/blockStore';
import { useUser } from './useSession';

export interface BlockedUser {
  userId: string;
  name: string | null;
  /** Null while the block is waiting in the outbox. */
  blockedAt: number | null;
}

/** Listens only while it is mounted. `blockedUsers` is null until there is something to show. */
export function useBlockedUsers() {
  const { id: userId } = useUser();
  const { blocks, savedAt } = useBlockStore();
  const queuedEntries = blockOutbox.useStore((state) => state.entries);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (error !== null) return;
    const blocksQuery = query(
      collection(getServices().firestore, 'blocks'),
      where('blockerId', '==', userId),
      orderBy('createdAt', 'desc'),
    );
    return subscribeToQuery(
      blocksQuery,
      blockSchema,
      (storedBlocks) => useBlockStore.setState({ blocks: storedBlocks, savedAt: Date.now() }),
      setError,
    );
  }, [userId, error]);

  const storedUsers = (blocks ?? []).map((block) => ({
    userId: block.blockedId,
    name: block.blockedName,
    blockedAt: block.createdAt,
  }));
  const queuedUsers = queuedEntries
    .map(({ payload }) => ({ ...payload, blockedAt: null }))
    .filter((queuedUser) => !storedUsers.some((storedUser) => storedUser.userId === queuedUser.userId));
  const blockedUsers: BlockedUser[] | null =
    blocks === null && queuedUsers.length === 0 ? null : [...queuedUsers, ...storedUsers];

  return { blockedUsers, savedAt, error, retry: () => setError(null) };
}
