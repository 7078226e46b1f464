import type { ChatSummary, Message } from '@nearlight/common';

/** Returns the summary's unreadCount without the messages that this device has shown and not reported yet. */
export function countUnreadMessages(
  { otherUserId, lastMessage, unreadCount, readSequence }: ChatSummary,
  localReadSequence = 0,
  loadedMessages: Message[] = [],
): number {
  if (lastMessage === null) return 0;
  const locallyReadMessages = loadedMessages.filter(
    ({ senderId, sequence }) => senderId === otherUserId && sequence > readSequence && sequence <= localReadSequence,
  );
  // This bound covers messages that are no longer loaded, and counts that version 1.1.0 stored too high.
  const lastReceivedSequence = lastMessage.sequence - (lastMessage.senderId === otherUserId ? 0 : 1);
  const maximumCount = lastReceivedSequence - Math.max(readSequence, localReadSequence);
  return Math.max(0, Math.min(unreadCount - locallyReadMessages.length, maximumCount));
}
