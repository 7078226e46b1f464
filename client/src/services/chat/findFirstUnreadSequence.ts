import type { Message } from '@nearlight/common';

/** Returns the first message of `otherUserId` after `readSequence`, or null without one. `messages` is oldest first. */
export function findFirstUnreadSequence(messages: Message[], readSequence: number, otherUserId: string): number | null {
  // The first unread message can be older than the loaded ones.
  if ((messages[0]?.sequence ?? 0) > readSequence + 1) return readSequence + 1;
  return (
    messages.find(({ senderId, sequence }) => senderId === otherUserId && sequence > readSequence)?.sequence ?? null
  );
}
