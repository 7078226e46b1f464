import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { moderationStateSchema } from '../moderation/moderationState';
import { distanceBandSchema } from '../pulse/grid';
import { storedTextSchema } from '../text';
import { DAY_MS, HOUR_MS } from '../time/durations';

export const SPARK_LIFETIME_MS = 72 * HOUR_MS;

/** After a decline or an expiry, the sender cannot spark that user for this long. A decline also stops replies. */
export const SPARK_COOLDOWN_MS = 7 * DAY_MS;

/** After this many declines, the sender's cooldown lasts until the recipient sends a Spark. */
export const MAX_DECLINE_COUNT = 2;

/** The number of Split picks that unlocks a Spark with source=split. */
export const SPLIT_UNLOCK_PICK_COUNT = 3;

/** sparks/{sparkId}. Read by the users in readerIds. */
export const sparkSchema = z.object({
  id: idSchema,
  fromId: idSchema,
  toId: idSchema,
  /** Both users; empty after a block or an unmatch. */
  readerIds: z.array(idSchema),
  ultra: z.boolean(),
  message: storedTextSchema.nullable(),
  moderationState: moderationStateSchema,
  state: z.enum(['pending', 'accepted', 'declined', 'expired', 'cancelled']),
  momentId: idSchema.nullable(),
  /** Fixed at creation. */
  band: distanceBandSchema.nullable(),
  chatId: idSchema.nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  /** The time of the accept or decline. */
  answeredAt: timestampSchema.nullable(),
  /** The sender's cooldown if this Spark is declined or expires. A Spark from the recipient lifts an indefinite one. */
  cooldown: z.enum(['timed', 'indefinite', 'lifted']).default('timed'),
});

export type Spark = z.infer<typeof sparkSchema>;

/** A pending Spark expires at expiresAt, whether or not the job has updated `state` yet. */
export function getEffectiveSparkState(spark: Pick<Spark, 'state' | 'expiresAt'>, now: number): Spark['state'] {
  return spark.state === 'pending' && spark.expiresAt <= now ? 'expired' : spark.state;
}
