import { combineSubscriptions, type Unsubscribe } from './subscriptions';

/** How the sign-out sheet names an outbox's entries. */
export type UnsentKind = 'messages' | 'sparks' | 'declines' | 'blocks' | 'changes';

interface RegisteredOutbox {
  /** Null when discarding an entry loses nothing. */
  unsentKind: UnsentKind | null;
  countEntries: () => number;
  subscribe: (listener: () => void) => Unsubscribe;
  flush: () => Promise<void> | undefined;
}

const outboxesByName = new Map<string, RegisteredOutbox>();

export function registerOutbox(name: string, outbox: RegisteredOutbox): void {
  outboxesByName.set(name, outbox);
}

/** Counts the entries that a sign-out would lose: those of `kind`, or by default all. */
export function countUnsentItems(kind?: UnsentKind): number {
  return [...outboxesByName.values()]
    .filter(({ unsentKind }) => unsentKind !== null && (kind === undefined || unsentKind === kind))
    .reduce((sum, outbox) => sum + outbox.countEntries(), 0);
}

export function subscribeToOutboxes(listener: () => void): Unsubscribe {
  return combineSubscriptions([...outboxesByName.values()].map((outbox) => outbox.subscribe(listener)));
}

/** Attempts every entry of the running outboxes now, and resolves when no attempt is in flight. */
export async function flushOutboxes(): Promise<void> {
  await Promise.all([...outboxesByName.values()].map((outbox) => outbox.flush()));
}
