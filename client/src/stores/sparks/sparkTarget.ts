import { distanceBandSchema, idSchema, sparkSourceSchema } from '@nearlight/common';
import * as z from 'zod';

/** The recipient of a Spark, and where the user found them. */
export const sparkTargetSchema = z.object({
  userId: idSchema,
  source: sparkSourceSchema,
  band: distanceBandSchema.nullable(),
  momentId: idSchema.nullish(),
});

export type SparkTarget = z.infer<typeof sparkTargetSchema>;

export const outgoingSparkSchema = z.object({
  target: sparkTargetSchema,
  ultraMessage: z.string().nullable(),
  isQueuedOffline: z.boolean(),
});

export type OutgoingSpark = z.infer<typeof outgoingSparkSchema>;
