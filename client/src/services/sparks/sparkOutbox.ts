import { SECOND_MS, type ErrorReason } from '@nearlight/common';
import { NetworkError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { getNow } from '../../core/clock';
import { createOutbox } from '../../core/outbox';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { publishSparkOutcome } from '../../stores/sparks/sparkOutcomeStore';
import { outgoingSparkSchema, type OutgoingSpark } from '../../stores/sparks/sparkTarget';
import { storeSparkRejection, storeSparkResponse } from './storeSparkResult';

const IMMEDIATE_WINDOW_MS = 15 * SECOND_MS;

// The user can do nothing about these, so once they have seen the rejection the entry has no further use.
const FINAL_REASONS: ErrorReason[] = ['sparkToSelf', 'sparkCooldown', 'verificationRequired', 'sparkSplitLocked'];

function isImmediateEntry({ payload, failedAttemptCount, createdAt }: OutboxEntry<OutgoingSpark>): boolean {
  return !payload.isQueuedOffline && failedAttemptCount === 0 && getNow() - createdAt < IMMEDIATE_WINDOW_MS;
}

/** Holds at most one entry for each recipient. A rejected entry waits in the inbox until it is resent or removed. */
export const sparkOutbox = createOutbox<OutgoingSpark>({
  name: 'sparkOutbox',
  payloadSchema: outgoingSparkSchema,
  getOrderKey: ({ target }) => target.userId,
  rejectsInternalErrors: true,

  async send(entry) {
    const spark = entry.payload;
    const { target, ultraMessage } = spark;
    const { userId: toId, ...origin } = target;
    try {
      const response = await callApi('sendSpark', { toId, ...origin, ultraMessage }, { requestId: entry.id });
      storeSparkResponse(spark, response);
      publishSparkOutcome({ kind: 'delivered', spark, response, isImmediate: isImmediateEntry(entry) });
    } catch (error) {
      if (error instanceof NetworkError && isImmediateEntry(entry))
        publishSparkOutcome({ kind: 'queued', spark, isImmediate: true });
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
