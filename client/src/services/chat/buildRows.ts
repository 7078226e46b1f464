import { MINUTE_MS, type Message } from '@nearlight/common';
import { isSameDay } from 'date-fns/isSameDay';
import type { MessageEntry } from './queuedMessage';

/** Messages of one sender that are at most this far apart share one time label. */
const GROUP_GAP_MS = 5 * MINUTE_MS;

export interface Row {
  /** The same before and after the server accepts an own message. */
  key: string;
  item: Message | MessageEntry;
  isOwn: boolean;
  startsDay: boolean;
  endsGroup: boolean;
  isRead: boolean;
}

export function isEntry(item: Row['item']): item is MessageEntry {
  return 'payload' in item;
}

/** Lays out stored messages followed by the queued ones, newest first. */
export function buildRows(messages: Message[], entries: MessageEntry[], userId: string): Row[] {
  const ownMessages = messages.filter(({ senderId }) => senderId === userId);
  const storedRequestIds = new Set(ownMessages.map(({ requestId }) => requestId));
  // Reading a message implies having read those before it.
  const readSequence = ownMessages.filter(({ readAt }) => readAt !== null).at(-1)?.sequence ?? 0;

  const rows = [
    ...messages.map((message) => {
      const isOwn = message.senderId === userId;
      const isRead = isOwn && message.sequence <= readSequence;
      return { key: isOwn ? message.requestId : message.id, item: message, isOwn, isRead };
    }),
    ...entries
      .filter(({ id }) => !storedRequestIds.has(id))
      .map((entry) => ({ key: entry.id, item: entry, isOwn: true, isRead: false })),
  ];

  let latestCreatedAt: number | undefined;
  return rows
    .map((row, index): Row => {
      const { createdAt } = row.item;
      // A queued message can be older than the stored ones above it, and must not repeat an earlier day.
      const startsDay =
        latestCreatedAt === undefined || (createdAt > latestCreatedAt && !isSameDay(createdAt, latestCreatedAt));
      latestCreatedAt = Math.max(createdAt, latestCreatedAt ?? 0);

      const next = rows[index + 1];
      const continuesGroup =
        next?.isOwn === row.isOwn &&
        next.isRead === row.isRead &&
        isEntry(next.item) === isEntry(row.item) &&
        next.item.createdAt - createdAt <= GROUP_GAP_MS &&
        isSameDay(next.item.createdAt, createdAt);
      return { ...row, startsDay, endsGroup: !continuesGroup };
    })
    .reverse();
}
