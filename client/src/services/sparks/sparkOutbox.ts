import { SECOND_MS, type ErrorReason } from '@nearlight/common';
import { isTransientError, NetworkError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { getNow } from '../../core/clock';
import { useDeviceStore } from '../../core/deviceStore';
import { createOutbox } from '../../core/outbox';
import type { OutboxEntry } from '../../core/outboxProcessor';
import type { Unsubscribe } from '../../core/subscriptions';
import { publishSparkOutcome } from '../../stores/sparks/sparkOutcomeStore';
import { outgoingSparkSchema, type OutgoingSpark } from '../../stores/sparks/sparkTarget';
import { chatList, findChatId } from '../chat/chatList';
import { requireSparkBalance } from './requireSparkBalance';
import { storeSparkRejection, storeSparkResponse } from './storeSparkResult';

const IMMEDIATE_WINDOW_MS = 15 * SECOND_MS;

// The user can do nothing about these, so once they have seen the rejection the entry has no further use.
const FINAL_REASONS: ErrorReason[] = ['sparkToSelf', 'sparkCooldown', 'verificationRequired', 'sparkSplitLocked'];

function isImmediateEntry({ payload, failedAttemptCount, createdAt }: OutboxEntry<OutgoingSpark>): boolean {
  return !payload.isQueuedOffline && failedAttemptCount === 0 && getNow() - createdAt < IMMEDIATE_WINDOW_MS;
}

/** Returns the Sparks that wait to be sent, except the entry `exceptId`. */
export function getQueuedSparks(exceptId?: string): OutgoingSpark[] {
  const { entries } = sparkOutbox.useStore.getState();
  return entries.filter(({ id, rejection }) => id !== exceptId && rejection === null).map(({ payload }) => payload);
}

/** Throws instead of promising the delivery of a Spark that the saved wallet cannot pay for. */
function publishDelay({ id, payload: spark }: OutboxEntry<OutgoingSpark>, error: unknown): void {
  if (error instanceof NetworkError) {
    requireSparkBalance(spark, getQueuedSparks(id));
    publishSparkOutcome({ kind: 'queued', spark, isImmediate: true });
  } else if (isTransientError(error)) {
    publishSparkOutcome({ kind: 'delayed', spark, isImmediate: true });
  }
}

/** Holds at most one entry for each recipient. A rejected entry waits in the inbox until it is resent or removed. */
export const sparkOutbox = createOutbox<OutgoingSpark>({
  name: 'sparkOutbox',
  unsentKind: 'sparks',
  payloadSchema: outgoingSparkSchema,
  getOrderKey: ({ target }) => target.userId,
  rejectsInternalErrors: true,

  async send(entry) {
    const spark = entry.payload;
    const { target, ultraMessage } = spark;
    const { userId: toId, ...origin } = target;
    if (isImmediateEntry(entry) && !useDeviceStore.getState().hasNetwork)
      requireSparkBalance(spark, getQueuedSparks(entry.id));
    try {
      const response = await callApi('sendSpark', { toId, ...origin, ultraMessage }, { requestId: entry.id });
      storeSparkResponse(spark, response);
      publishSparkOutcome({ kind: 'delivered', spark, response, isImmediate: isImmediateEntry(entry) });
    } catch (error) {
      if (isImmediateEntry(entry)) publishDelay(entry, error);
      throw error;
    }
  },

  onRejected(entry, rejection) {
    const isImmediate = isImmediateEntry(entry);
    publishSparkOutcome({ kind: 'rejected', spark: entry.payload, rejection, isImmediate });
    storeSparkRejection(entry.payload, rejection);
    // The inbox can show no entry for an unavailable user. An Ultra message remains as its draft.
    const isFinal = rejection.reason === 'userUnavailable' || (isImmediate && FINAL_REASONS.includes(rejection.reason));
    if (isFinal) sparkOutbox.remove(entry.id);
  },
});

export function findOutgoingSpark(entries: OutboxEntry<OutgoingSpark>[], userId: string | undefined) {
  return entries.find(({ payload }) => payload.target.userId === userId);
}

/** Removes a rejected Spark once its recipient has a chat. Its Ultra message becomes that chat's draft. */
export function startRejectedSparkCleanup(): Unsubscribe {
  return chatList.useStore.subscribe((chats) => {
    for (const { id, payload, rejection } of sparkOutbox.useStore.getState().entries) {
      const chatId = findChatId(payload.target.userId, chats);
      if (rejection === null || chatId === null) continue;
      sparkOutbox.remove(id);
      storeSparkResponse(payload, { outcome: 'chatOpen', chatId });
    }
  });
}
