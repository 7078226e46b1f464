import { useEffect } from 'react';
import { blockedList } from '../../services/moderation/blockedList';
import { blockOutbox } from '../../services/moderation/blocking';

export interface BlockedUser {
  userId: string;
  name: string | null;
  /** Null while the block is waiting in the outbox. */
  blockedAt: number | null;
}

/** The queued blocks, followed by the stored ones, which are live while the hook is mounted. */
export function useBlockedUsers(): BlockedUser[] {
  useEffect(() => blockedList.start(), []);
  const blocks = blockedList.useStore(({ items }) => items);
  const queuedBlocks = blockOutbox.useStore(({ entries }) => entries).map(({ payload }) => payload);
  return [
    ...queuedBlocks
      .filter(({ userId }) => !blocks.some(({ blockedId }) => blockedId === userId))
      .map((block) => ({ ...block, blockedAt: null })),
    ...blocks.map((block) => ({ userId: block.blockedId, name: block.blockedName, blockedAt: block.createdAt })),
  ];
}
