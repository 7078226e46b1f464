import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import type { ServerResponse } from './sparkStatus';

interface SparksState {
  /** By user id. */
  serverResponses: Record<string, ServerResponse | undefined>;
  /** The unsent Ultra message, by user id. */
  ultraDrafts: Record<string, string | undefined>;
  wasExplainerShown: boolean;
}

export const useSparksStore = createAccountStore<SparksState>({
  name: 'sparks',
  initialState: { serverResponses: {}, ultraDrafts: {}, wasExplainerShown: false },
  schema: z.object({
    ultraDrafts: z.record(z.string(), z.string().optional()),
    wasExplainerShown: z.boolean().default(false),
  }),
  removeUser: ({ serverResponses }, userId) => ({ serverResponses: { ...serverResponses, [userId]: undefined } }),
});

export function storeServerResponse(userId: string, response: ServerResponse): void {
  useSparksStore.setState(({ serverResponses }) => ({ serverResponses: { ...serverResponses, [userId]: response } }));
}

export function setUltraDraft(userId: string, message: string | undefined): void {
  useSparksStore.setState(({ ultraDrafts }) => ({ ultraDrafts: { ...ultraDrafts, [userId]: message } }));
}
