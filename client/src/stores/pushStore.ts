import type { PushData } from '@nearlight/common';
import * as z from 'zod';
import { create } from 'zustand';
import type { Permission } from '../services/permission';
import type { PushAction } from '../services/push/Push';
import { createAccountStore } from './accountStore';

export interface PushResponse {
  action: PushAction;
  data: PushData;
}

interface PushState {
  /** Null until the system has reported it. */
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
