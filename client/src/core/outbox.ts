import { countSchema, errorDetailsSchema, timestampSchema } from '@nearlight/common';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { createAccountStore } from './accountStore';
import { getNow } from './clock';
import { subscribeToResume } from './deviceStore';
import {
  removeOutboxEntry,
  startOutboxProcessor,
  updateOutboxEntry,
  type OutboxHandlers,
  type OutboxState,
} from './outboxProcessor';
import { registerOutbox, type UnsentKind } from './outboxRegistry';
import { createLenientArraySchema } from './savedState';
import { combineSubscriptions, type Unsubscribe } from './subscriptions';

interface OutboxOptions<Payload> extends OutboxHandlers<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Drops the entries for that user without notice when they become unavailable. Omit it where that would be a loss. */
  getRecipientId?: (payload: Payload) => string;
  /** The default is "changes". With null, a sign-out discards the entries without asking. */
  unsentKind?: UnsentKind | null;
}

/** Creates a queue of requests that is saved per account, and retried until the server accepts or rejects each. */
export function createOutbox<Payload>({
  name,
  payloadSchema,
  getRecipientId,
  unsentKind = 'changes',
  ...handlers
}: OutboxOptions<Payload>) {
  // The saved field of `rejection` is `refusal`.
  const entrySchema = z
    .object({
      id: z.string(),
      payload: payloadSchema,
      createdAt: timestampSchema,
      failedAttemptCount: countSchema,
      refusal: errorDetailsSchema.nullable(),
    })
    .transform(({ refusal, ...entry }) => ({ ...entry, rejection: refusal }));
  const useStore = createAccountStore<OutboxState<Payload>>({
    name,
    initialState: { entries: [] },
    schema: z.object({ entries: createLenientArraySchema(entrySchema) }),
    selectSavedState: ({ entries }) => ({
      entries: entries.map(({ rejection, ...entry }) => ({ ...entry, refusal: rejection })),
    }),
    removeUser: ({ entries }, userId) => ({
      entries: entries.filter(({ payload }) => getRecipientId?.(payload) !== userId),
    }),
  });
  let processor: ReturnType<typeof startOutboxProcessor> | undefined;
  registerOutbox(name, {
    unsentKind,
    countEntries: () => useStore.getState().entries.length,
    subscribe: useStore.subscribe,
    flush: () => processor?.flush(),
  });

  return {
    useStore,

    /** Returns the entry's id. An id that is already queued is not added again. */
    enqueue(payload: Payload, id: string = randomUUID()): string {
      const { entries } = useStore.getState();
      if (entries.some((entry) => entry.id === id)) return id;
      const entry = { id, payload, createdAt: getNow(), failedAttemptCount: 0, rejection: null };
      useStore.setState({ entries: [...entries, entry] });
      return id;
    },

    /** Saves progress, such as the key of a finished upload, for the next attempt. */
    updatePayload(id: string, payload: Payload): void {
      updateOutboxEntry(useStore, id, { payload });
    },

    /** Sends a rejected or delayed entry again now. */
    retry(id: string): void {
      updateOutboxEntry(useStore, id, { rejection: null, failedAttemptCount: 0 });
      processor?.skipBackoff();
    },

    remove(id: string): void {
      removeOutboxEntry(useStore, id);
    },

    removeMatching(shouldRemove: (payload: Payload) => boolean): void {
      useStore.setState(({ entries }) => ({ entries: entries.filter(({ payload }) => !shouldRemove(payload)) }));
    },

    /** Call from the area's startListeners. */
    start(): Unsubscribe {
      processor = startOutboxProcessor(useStore, handlers);
      return combineSubscriptions([subscribeToResume(processor.skipBackoff), processor.stop]);
    },
  };
}
