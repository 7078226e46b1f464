import { useAuthStore } from '../../core/authStore';
import { useDeviceStore } from '../../core/deviceStore';
import { playHaptic } from '../../core/haptics';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { useSessionStore } from '../../stores/account/sessionStore';
import { requestProfileCards } from '../../stores/profile/profileCardStore';
import { publishSparkOutcome } from '../../stores/sparks/sparkOutcomeStore';
import type { SparkTarget } from '../../stores/sparks/sparkTarget';
import { declineOutbox } from './declineSpark';
import { isSparkAffordable } from './requireSparkBalance';
import { findOutgoingSpark, getQueuedSparks, sparkOutbox } from './sparkOutbox';

interface SubmitOptions {
  /** Makes it an Ultra Spark. */
  ultraMessage?: string | null;
  /** A UUID. Submissions that share one send a single Spark. */
  requestId?: string;
  /** The account that the Spark is meant to come from. Nothing is sent from any other. */
  accountId?: string;
}

/**
 * The one way to send a Spark. The presenter shows its outcome. At a cold start, call it once the
 * session has loaded.
 */
export function submitSpark(
  target: SparkTarget,
  { ultraMessage = null, requestId, accountId }: SubmitOptions = {},
): void {
  const { userId } = useAuthStore.getState();
  const isWrongAccount = userId !== null && accountId !== undefined && accountId !== userId;
  if (isWrongAccount || useSessionStore.getState().user?.status !== 'active') {
    showToast(i18n.t(`sparks.toast.${isWrongAccount ? 'wrongAccount' : 'signedOut'}`), { tone: 'error' });
    return;
  }

  const earlierEntry = findOutgoingSpark(sparkOutbox.useStore.getState().entries, target.userId);
  if (earlierEntry?.rejection === null) return;
  if (earlierEntry !== undefined) sparkOutbox.remove(earlierEntry.id);
  // A Spark reverses a decline that is still queued, and so accepts the received Spark at no cost.
  declineOutbox.removeMatching(({ fromId }) => fromId === target.userId);

  // Not isServerReachable: Firestore is still reconnecting when a push's action resumes the app.
  const { hasNetwork } = useDeviceStore.getState();
  // The outbox rejects an unaffordable Spark at once, which opens the Store.
  const isQueuedOffline = !hasNetwork && isSparkAffordable({ target, ultraMessage }, getQueuedSparks());
  playHaptic('impact');
  requestProfileCards([target.userId]);
  const spark = { target, ultraMessage, isQueuedOffline };
  sparkOutbox.enqueue(spark, requestId);
  if (isQueuedOffline) publishSparkOutcome({ kind: 'queued', spark, isImmediate: true });
}

/** Sends the rejected Spark for `userId` again, with its Moment and message. */
export function resubmitSpark(userId: string): void {
  const entry = findOutgoingSpark(sparkOutbox.useStore.getState().entries, userId);
  if (entry !== undefined) submitSpark(entry.payload.target, { ultraMessage: entry.payload.ultraMessage });
}

/** Removes the rejected Spark for `userId`. One that is still being sent may have reached the server, and stays. */
export function discardSpark(userId: string): void {
  const entry = findOutgoingSpark(sparkOutbox.useStore.getState().entries, userId);
  if (entry?.rejection) sparkOutbox.remove(entry.id);
}
