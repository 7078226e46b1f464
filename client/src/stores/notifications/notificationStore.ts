import { timestampSchema } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

/** Notifications up to the `createdAt` of `seenUntil` count as seen, before the server has stored that. */
export const useNotificationStore = createAccountStore({
  name: 'notifications',
  initialState: { seenUntil: 0 },
  schema: z.object({ seenUntil: timestampSchema }),
});
