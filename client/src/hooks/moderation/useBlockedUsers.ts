import { SAFETY_LIST_PAGE_SIZE, type Block } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { fetchBlocksAfter, subscribeToNewestBlocks } from '../../services/moderation/blockedList';
import { blockOutbox } from '../../services/moderation/blocking';
import { useBlockStore } from '../../stores/moderation/blockStore';
import { useUser } from '../account/useSession';
import { useAction } from '../shared/useAction';

export interface BlockedUser {
  userId: string;
  name: string | null;
  /** Null while the block is waiting in the outbox. */
  blockedAt: number | null;
}

function omitRepeatedUsers(users: BlockedUser[]): BlockedUser[] {
  return [...new Map(users.map((user) => [user.userId, user])).values()];
}

/** The first page is live while the hook is mounted. `blockedUsers` is null until there is something to show. */
export function useBlockedUsers() {
  const { id: userId } = useUser();
  const { blocks: firstPage, savedAt } = useBlockStore();
  const queuedEntries = blockOutbox.useStore((state) => state.entries);
  // Includes the first page of that time, so that a block which a newer one pushes off that page stays listed.
  const [loadedBlocks, setLoadedBlocks] = useState<Block[]>([]);
  const [isComplete, setIsComplete] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => (error === null ? subscribeToNewestBlocks(userId, setError) : undefined), [userId, error]);

  const firstPageIds = new Set(firstPage?.map(({ blockedId }) => blockedId));
  const blocks = [...(firstPage ?? []), ...loadedBlocks.filter(({ blockedId }) => !firstPageIds.has(blockedId))];
  const hasNextPage = firstPageIds.size >= SAFETY_LIST_PAGE_SIZE && !isComplete;

  const nextPage = useAction(async () => {
    const lastBlock = blocks.at(-1);
    if (lastBlock === undefined) return;
    const page = await fetchBlocksAfter(lastBlock);
    setLoadedBlocks([...blocks, ...page]);
    setIsComplete(page.length < SAFETY_LIST_PAGE_SIZE);
  });

  function removeUser(unblockedId: string) {
    setLoadedBlocks((currentBlocks) => currentBlocks.filter(({ blockedId }) => blockedId !== unblockedId));
  }

  // A block is briefly both queued and stored. The stored one comes later, and so wins.
  const users = omitRepeatedUsers([
    ...queuedEntries.map(({ payload }) => ({ ...payload, blockedAt: null })),
    ...blocks.map((block) => ({ userId: block.blockedId, name: block.blockedName, blockedAt: block.createdAt })),
  ]);
  const blockedUsers = firstPage === null && users.length === 0 ? null : users;

  return { blockedUsers, savedAt, error, retry: () => setError(null), hasNextPage, nextPage, removeUser };
}
