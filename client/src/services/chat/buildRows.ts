import { MINUTE_MS, type Message, type PlanState } from '@nearlight/common';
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
  startsUnread: boolean;
  endsGroup: boolean;
  isRead: boolean;
  /** For a plan with a response that is loaded or queued, the state after it. */
  planState: PlanState | undefined;
}

type Item = Row['item'];

export function isEntry(item: Item): item is MessageEntry {
  return 'payload' in item;
}

/** A rejected entry stays where it was written. One that is still to be sent follows every stored message. */
function mergeItems(messages: Message[], entries: MessageEntry[]): Item[] {
  const items: Item[] = [...messages, ...entries.filter(({ rejection }) => !rejection)];
  for (const entry of entries.filter(({ rejection }) => rejection)) {
    items.splice(items.findLastIndex(({ createdAt }) => createdAt <= entry.createdAt) + 1, 0, entry);
  }
  return items;
}

/** By the plan's message id. A queued response cannot reopen a declined or cancelled plan. */
function collectPlanStates(messages: Message[], entries: MessageEntry[]): Map<string, PlanState> {
  const states = new Map<string, PlanState>();
  for (const { kind, quotedMessageId, plan } of messages) {
    if (kind === 'planResponse' && quotedMessageId !== null && plan !== null) states.set(quotedMessageId, plan.state);
  }
  for (const { payload } of entries) {
    if (payload.kind !== 'planResponse') continue;
    const state = states.get(payload.planMessageId);
    if (state !== 'declined' && state !== 'cancelled') states.set(payload.planMessageId, payload.response);
  }
  return states;
}

/** A plan response and a reply to a Moment are drawn without the time label of a group. */
function isGroupable(item: Item): boolean {
  return isEntry(item) ? item.payload.kind !== 'planResponse' : item.kind !== 'planResponse' && !item.momentId;
}

/** Lays out the stored and the queued messages, newest first. */
export function buildRows(
  messages: Message[],
  entries: MessageEntry[],
  userId: string,
  firstUnreadSequence: number | null = null,
): Row[] {
  const ownMessages = messages.filter(({ senderId }) => senderId === userId);
  const storedRequestIds = new Set(ownMessages.map(({ requestId }) => requestId));
  const unstoredEntries = entries.filter(({ id }) => !storedRequestIds.has(id));
  const planStates = collectPlanStates(messages, unstoredEntries);
  // Reading a message implies having read those before it.
  const readSequence = ownMessages.findLast(({ readAt }) => readAt !== null)?.sequence ?? 0;

  const rows = mergeItems(messages, unstoredEntries).map((item) => {
    if (isEntry(item)) return { key: item.id, item, isOwn: true, isRead: false, startsUnread: false };
    const isOwn = item.senderId === userId;
    const isRead = isOwn && item.sequence <= readSequence;
    const startsUnread = item.sequence === firstUnreadSequence && item.sequence > 1;
    return { key: isOwn ? item.requestId : item.id, item, isOwn, isRead, startsUnread };
  });

  let latestCreatedAt: number | undefined;
  return rows
    .map((row, index): Row => {
      const { item } = row;
      const { createdAt } = item;
      // A reply to a Moment follows the Moment directly, and is older than the chat.
      const isDated = isEntry(item) || !item.momentId;
      // A queued message can be older than the stored ones above it, and must not repeat an earlier day.
      const startsDay =
        isDated &&
        (latestCreatedAt === undefined || (createdAt > latestCreatedAt && !isSameDay(createdAt, latestCreatedAt)));
      if (isDated) latestCreatedAt = Math.max(createdAt, latestCreatedAt ?? 0);

      const next = rows[index + 1];
      const continuesGroup =
        next?.isOwn === row.isOwn &&
        next.isRead === row.isRead &&
        isEntry(next.item) === isEntry(item) &&
        [item, next.item].every(isGroupable) &&
        next.item.createdAt - createdAt <= GROUP_GAP_MS &&
        isSameDay(next.item.createdAt, createdAt);
      return { ...row, startsDay, endsGroup: !continuesGroup, planState: planStates.get(item.id) };
    })
    .reverse();
}
