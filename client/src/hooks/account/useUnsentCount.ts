import { useSyncExternalStore } from 'react';
import { countUnsentItems, subscribeToOutboxes, type UnsentKind } from '../../core/outboxRegistry';

/** Counts the outbox entries that a sign-out would lose: those of `kind`, or by default all. */
export function useUnsentCount(kind?: UnsentKind): number {
  return useSyncExternalStore(subscribeToOutboxes, () => countUnsentItems(kind));
}
