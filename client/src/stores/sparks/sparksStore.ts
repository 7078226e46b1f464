import { sparkSchema, timestampSchema, type Spark } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import type { ServerResponse } from '../../services/sparks/sparkStatus';

export const SPARK_PAGE_SIZE = 100;

export type SparkListName = 'received' | 'sent';

interface SparksState {
  /** Pending Sparks only: Ultra first, then newest first. Null until the first load. */
  received: Spark[] | null;
  /** Newest first. Null until the first load. */
  sent: Spark[] | null;
  savedAt: number | null;
  /** How many Sparks each listener asks for. */
  queryLimits: Record<SparkListName, number>;
  hasMore: Record<SparkListName, boolean>;
  hasLoadError: boolean;
  /** By user id. */
  serverResponses: Record<string, ServerResponse | undefined>;
  /** The unsent Ultra message, by user id. */
  ultraDrafts: Record<string, string | undefined>;
}

export const useSparksStore = createAccountStore<SparksState>({
  name: 'sparks',
  initialState: {
    received: null,
    sent: null,
    savedAt: null,
    queryLimits: { received: SPARK_PAGE_SIZE, sent: SPARK_PAGE_SIZE },
    hasMore: { received: false, sent: false },
    hasLoadError: false,
    serverResponses: {},
    ultraDrafts: {},
  },
  schema: z.object({
    received: z.array(sparkSchema).nullable(),
    sent: z.array(sparkSchema).nullable(),
    savedAt: timestampSchema.nullable(),
    ultraDrafts: z.record(z.string(), z.string().optional()),
  }),
  selectSavedState: (state) => ({
    ...state,
    received: state.received?.slice(0, SPARK_PAGE_SIZE) ?? null,
    sent: state.sent?.slice(0, SPARK_PAGE_SIZE) ?? null,
  }),
  removeUser: ({ received, sent, serverResponses }, userId) => ({
    received: received && received.filter(({ fromId }) => fromId !== userId),
    sent: sent && sent.filter(({ toId }) => toId !== userId),
    serverResponses: { ...serverResponses, [userId]: undefined },
  }),
});

export function storeServerResponse(userId: string, answer: ServerResponse): void {
  useSparksStore.setState(({ serverResponses }) => ({ serverResponses: { ...serverResponses, [userId]: answer } }));
}

export function setUltraDraft(userId: string, message: string | undefined): void {
  useSparksStore.setState(({ ultraDrafts }) => ({ ultraDrafts: { ...ultraDrafts, [userId]: message } }));
}

export function removeReceivedSpark(sparkId: string): void {
  useSparksStore.setState(({ received }) => ({ received: received && received.filter(({ id }) => id !== sparkId) }));
}

export function loadMoreSparks(listName: SparkListName): void {
  const { hasMore, queryLimits } = useSparksStore.getState();
  if (!hasMore[listName]) return;
  useSparksStore.setState({
    hasMore: { ...hasMore, [listName]: false },
    queryLimits: { ...queryLimits, [listName]: queryLimits[listName] + SPARK_PAGE_SIZE },
  });
}
