import { countSchema } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

const readStateSchema = z.object({
  /** What this device has shown, by chat id. It can be ahead of a summary's readSequence, as while offline. */
  readSequences: z.record(z.string(), countSchema),
});

export const useChatReadStore = createAccountStore<z.infer<typeof readStateSchema>>({
  name: 'chatList',
  initialState: { readSequences: {} },
  schema: readStateSchema,
});
