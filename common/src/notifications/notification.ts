import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { distanceBandSchema } from '../pulse/grid';

export const notificationKindSchema = z.enum(['sparkReceived', 'sparkAccepted', 'message', 'momentReply', 'nearby']);

export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** users/{userId}/notifications/{id}. Read by its owner, who may write `seen`. It holds ids, never users' text. */
export const notificationSchema = z.object({
  id: z.string(),
  kind: notificationKindSchema,
  /** The user who caused it. */
  actorId: idSchema,
  /** Fixed at creation. */
  band: distanceBandSchema.nullable(),
  sparkId: idSchema.nullable(),
  chatId: idSchema.nullable(),
  momentId: idSchema.nullable(),
  seen: z.boolean(),
  createdAt: timestampSchema,
});

export type AppNotification = z.infer<typeof notificationSchema>;
