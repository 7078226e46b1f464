import { ApiError, SECOND_MS, type ErrorDetails } from '@nearlight/common';
import type { StoreApi } from 'zustand';
import { hasErrorReason, isTransientError, SessionEndedError } from './apiErrors';
import { logError } from './logError';

const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 30 * SECOND_MS;

export interface OutboxEntry<Payload> {
  /** The requestId of every attempt, across restarts too. */
  id: string;
  payload: Payload;
  createdAt: number;
  failedAttemptCount: number;
  /** Set when the server has rejected the entry. It then waits for the user, and later entries pass it. */
  rejection: ErrorDetails | null;
}

export interface OutboxState<Payload> {
  entries: OutboxEntry<Payload>[];
}

export interface OutboxHandlers<Payload> {
  /** Resolves once the server has accepted the entry, which is then removed. */
  send: (entry: OutboxEntry<Payload>) => Promise<unknown>;
  /** Entries with the same key are sent one at a time, in order. By default all entries share one key. */
  getOrderKey?: (payload: Payload) => string;
  /** Returns how long an entry waits before its first attempt. */
  getHoldMs?: (entry: OutboxEntry<Payload>) => number;
  /** By default the server's `internal` error is retried. Set it where the user sees a rejected entry and can resend it. */
  rejectsInternalErrors?: boolean;
  /** Called after `rejection` is set. The entry stays until it is retried or removed. */
  onRejected?: (entry: OutboxEntry<Payload>, rejection: ErrorDetails) => void;
}

type DelayCause = 'hold' | 'backoff' | 'rateLimit';

export function updateOutboxEntry<Payload>(
  store: StoreApi<OutboxState<Payload>>,
  id: string,
  change: Partial<OutboxEntry<Payload>>,
): void {
  store.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, ...change } : entry)),
  }));
}

export function removeOutboxEntry<Payload>(store: StoreApi<OutboxState<Payload>>, id: string): void {
  store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
}

function calculateRetryDelay(error: unknown, failedAttemptCount: number): number {
  if (error instanceof ApiError && error.details.retryAfterMs !== undefined) return error.details.retryAfterMs;
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failedAttemptCount, MAX_BACKOFF_MS);
  // The jitter keeps devices from retrying in step after an outage.
  return backoffMs * (0.5 + Math.random() / 2);
}

/** Sends the entries of `store`, and those added later, until it is stopped. */
export function startOutboxProcessor<Payload>(
  store: StoreApi<OutboxState<Payload>>,
  {
    send,
    getOrderKey = () => '',
    getHoldMs = () => 0,
    rejectsInternalErrors = false,
    onRejected,
  }: OutboxHandlers<Payload>,
) {
  const sendingKeys = new Set<string>();
  const delaysByEntryId = new Map<string, { timer: ReturnType<typeof setTimeout>; cause: DelayCause }>();
  const heldEntryIds = new Set<string>();
  const attempts = new Set<Promise<void>>();
  let isStopped = false;

  function endDelay(entryId: string) {
    clearTimeout(delaysByEntryId.get(entryId)?.timer);
    delaysByEntryId.delete(entryId);
    sendNextEntries();
  }

  function startDelay(entryId: string, delayMs: number, cause: DelayCause) {
    delaysByEntryId.set(entryId, { timer: setTimeout(() => endDelay(entryId), delayMs), cause });
  }

  function endDelays(...causes: DelayCause[]) {
    for (const [entryId, { cause }] of [...delaysByEntryId]) if (causes.includes(cause)) endDelay(entryId);
  }

  function handleFailure(entry: OutboxEntry<Payload>, error: unknown) {
    const isRetriedInternalError = !rejectsInternalErrors && hasErrorReason(error, 'internal');
    if (isRetriedInternalError || isTransientError(error) || error instanceof SessionEndedError) {
      const cause = hasErrorReason(error, 'rateLimited') ? 'rateLimit' : 'backoff';
      startDelay(entry.id, calculateRetryDelay(error, entry.failedAttemptCount), cause);
      updateOutboxEntry(store, entry.id, { failedAttemptCount: entry.failedAttemptCount + 1 });
      return;
    }
    if (!(error instanceof ApiError)) logError(`Outbox entry id=${entry.id} failed.`, error);
    const rejection: ErrorDetails =
      error instanceof ApiError ? { reason: error.reason, ...error.details } : { reason: 'internal' };
    updateOutboxEntry(store, entry.id, { rejection });
    onRejected?.(entry, rejection);
  }

  async function sendEntry(entry: OutboxEntry<Payload>, orderKey: string) {
    sendingKeys.add(orderKey);
    try {
      await send(entry);
      if (!isStopped) removeOutboxEntry(store, entry.id);
    } catch (error) {
      if (!isStopped) handleFailure(entry, error);
    }
    sendingKeys.delete(orderKey);
    sendNextEntries();
  }

  function holdOrSendEntry(entry: OutboxEntry<Payload>, orderKey: string) {
    const holdMs = heldEntryIds.has(entry.id) ? 0 : getHoldMs(entry);
    if (holdMs > 0) {
      heldEntryIds.add(entry.id);
      return startDelay(entry.id, holdMs, 'hold');
    }
    const attempt = sendEntry(entry, orderKey).finally(() => attempts.delete(attempt));
    attempts.add(attempt);
  }

  function sendNextEntries() {
    if (isStopped) return;
    const visitedKeys = new Set<string>();
    for (const entry of store.getState().entries) {
      const orderKey = getOrderKey(entry.payload);
      if (entry.rejection || visitedKeys.has(orderKey)) continue;
      visitedKeys.add(orderKey);
      if (!sendingKeys.has(orderKey) && !delaysByEntryId.has(entry.id)) holdOrSendEntry(entry, orderKey);
    }
  }

  const unsubscribe = store.subscribe(sendNextEntries);
  sendNextEntries();

  return {
    /** Ends every backoff now. A delay that the server asked for continues. */
    skipBackoff: () => endDelays('backoff'),
    /** Also ends every hold, and resolves when each entry has been sent, or waits after a failure. */
    async flush(): Promise<void> {
      endDelays('hold', 'backoff');
      while (attempts.size > 0) await Promise.all(attempts);
    },
    stop() {
      isStopped = true;
      unsubscribe();
      delaysByEntryId.forEach(({ timer }) => clearTimeout(timer));
    },
  };
}
