import * as z from 'zod';
import { idSchema } from '../api/primitives';
import { momentPreviewSchema } from '../moments/moment';
import { storedTextSchema } from '../text';

/** The other user of a Spark, and the Moment that the Spark names. */
export const openingKeySchema = z.object({ userId: idSchema, momentId: idSchema.nullable() });

export type OpeningKey = z.infer<typeof openingKeySchema>;

/** The Moment, and the other user's or the caller's reply to it, with which a Spark's chat would open. */
export const sparkOpeningSchema = z.object({
  key: openingKeySchema,
  moment: momentPreviewSchema,
  reply: z.object({ id: idSchema, senderId: idSchema, text: storedTextSchema }).nullable(),
});

export type SparkOpening = z.infer<typeof sparkOpeningSchema>;
