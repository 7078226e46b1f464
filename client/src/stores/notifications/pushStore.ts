import type { PushData } from '@nearlight/common';
import * as z from 'zod';
import { create } from 'zustand';
import { createAccountStore } from '../../core/accountStore';
import type { Permission } from '../../core/permission';

/** `open` is a tap on the notification itself. */
export type PushAction = 'open' | 'spark';

export interface PushResponse {
  action: PushAction;
  data: PushData;
}

interface PushState {
  /** Null until it has been read from the system. */
  permission: Permission | null;
  /** The last tap or action, until the session and the navigator are ready for it. */
  pendingResponse: PushResponse | null;
}

export const usePushStore = create<PushState>(() => ({ permission: null, pendingResponse: null }));

const pushHistorySchema = z.object({
  hasAnsweredOffer: z.boolean(),
  /** `{action}:{pushId}` of the latest responses, oldest first. */
  handledResponseKeys: z.array(z.string()),
});

export const usePushHistoryStore = createAccountStore<z.infer<typeof pushHistorySchema>>({
  name: 'pushHistory',
  initialState: { hasAnsweredOffer: false, handledResponseKeys: [] },
  schema: pushHistorySchema,
});
