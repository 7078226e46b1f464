import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { moderationStateSchema } from '../moderation/moderationState';
import { distanceBandSchema } from '../pulse/grid';

/** sparks/{sparkId}. Read by the users in readerIds. */
export const sparkSchema = z.object({
  id: idSchema,
  fromId: idSchema,
  toId: idSchema,
  /** Both users; empty after a block or an unmatch. */
  readerIds: z.array(idSchema),
  ultra: z.boolean(),
  message: z.string().nullable(),
  moderationState: moderationStateSchema,
  state: z.enum(['pending', 'accepted', 'declined', 'expired', 'cancelled']),
  momentId: idSchema.nullable(),
  /** Fixed at creation. */
  band: distanceBandSchema.nullable(),
  chatId: idSchema.nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

export type Spark = z.infer<typeof sparkSchema>;
