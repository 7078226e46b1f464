import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';

/** blocks/{blockerId}_{blockedId}. Read by the blocker. */
export const blockSchema = z.object({
  blockerId: idSchema,
  blockedId: idSchema,
  createdAt: timestampSchema,
});

export type Block = z.infer<typeof blockSchema>;
