import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

/** Keeps the Dating questions closed on this device, also when the server has not learned of a skip. */
export const useDatingPromptStore = createAccountStore({
  name: 'datingPrompt',
  initialState: { isClosed: false },
  schema: z.object({ isClosed: z.boolean() }),
});
