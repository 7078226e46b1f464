import {
  getEffectiveSparkState,
  SPARK_COOLDOWN_MS,
  type ErrorDetails,
  type ProfileCard,
  type Spark,
} from '@nearlight/common';
import type { OutboxEntry } from '../../core/outboxProcessor';
import type { OutgoingSpark } from './sparkTarget';

/** The state of the Spark flow between the signed-in user and another user. */
export type SparkStatus =
  | { kind: 'available' | 'self' | 'unavailable' | 'verificationRequired' | 'sending' | 'queued' }
  | { kind: 'received'; spark: Spark }
  | { kind: 'pending'; isUltra: boolean; expiresAt: number | null }
  | { kind: 'chatOpen'; chatId: string }
  /** endsAt is Infinity after the second decline. `cause` is null when only the server knows the Spark. */
  | { kind: 'cooldown'; endsAt: number; cause: 'declined' | 'expired' | null }
  | { kind: 'rejected'; rejection: ErrorDetails; isUltra: boolean };

/** The status that a sendSpark response implies. It applies until the Firestore listeners deliver the same. */
export interface ServerResponse {
  status: SparkStatus;
  expiresAt: number;
}

export interface SparkStatusInput {
  isSelf: boolean;
  /** Undefined until loaded; null for an unavailable user. */
  card: ProfileCard | null | undefined;
  isViewerVerified: boolean;
  chatId: string | null;
  lastSentSpark: Spark | undefined;
  receivedSpark: Spark | undefined;
  serverResponse: ServerResponse | undefined;
  outboxEntry: OutboxEntry<OutgoingSpark> | undefined;
  isOffline: boolean;
  now: number;
}

export function isBalanceRejection({ reason }: ErrorDetails): boolean {
  return reason === 'sparkBalanceEmpty' || reason === 'ultraBalanceEmpty';
}

export function isPendingSpark(spark: Spark | undefined, now: number): spark is Spark {
  return spark !== undefined && getEffectiveSparkState(spark, now) === 'pending';
}

function getCooldown(spark: Spark | undefined, now: number): Extract<SparkStatus, { kind: 'cooldown' }> | null {
  if (spark === undefined || spark.cooldown === 'lifted') return null;
  const cause = getEffectiveSparkState(spark, now);
  if (cause !== 'declined' && cause !== 'expired') return null;
  const endsAt = spark.cooldown === 'indefinite' ? Infinity : (spark.answeredAt ?? spark.expiresAt) + SPARK_COOLDOWN_MS;
  return endsAt > now ? { kind: 'cooldown', endsAt, cause } : null;
}

/** The checks are in order of precedence. */
export function getSparkStatus(input: SparkStatusInput): SparkStatus {
  const { card, chatId, lastSentSpark, receivedSpark, serverResponse, outboxEntry, now } = input;
  const cooldown = getCooldown(lastSentSpark, now);

  if (input.isSelf) return { kind: 'self' };
  if (card === null) return { kind: 'unavailable' };
  if (chatId !== null) return { kind: 'chatOpen', chatId };
  if (isPendingSpark(lastSentSpark, now)) {
    return { kind: 'pending', isUltra: lastSentSpark.ultra, expiresAt: lastSentSpark.expiresAt };
  }
  if (outboxEntry?.rejection === null) {
    return { kind: input.isOffline || outboxEntry.failedAttemptCount > 0 ? 'queued' : 'sending' };
  }
  if (isPendingSpark(receivedSpark, now)) return { kind: 'received', spark: receivedSpark };
  if (cooldown !== null) return cooldown;
  if (serverResponse !== undefined && serverResponse.expiresAt > now) return serverResponse.status;
  if (card?.requiresVerification && !input.isViewerVerified) return { kind: 'verificationRequired' };
  if (outboxEntry?.rejection) {
    return { kind: 'rejected', rejection: outboxEntry.rejection, isUltra: outboxEntry.payload.ultraMessage !== null };
  }
  return { kind: 'available' };
}
