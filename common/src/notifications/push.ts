import * as z from 'zod';
import { countSchema, idSchema } from '../api/primitives';
import { notificationSchema, type AppNotification } from './notification';

/** The id of the notification category that has the Spark button. */
export const SPARK_CATEGORY_ID = 'spark';

export const devicePushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** An APNs device token or an FCM registration token. The pattern makes it safe in a URL path. */
  token: z.string().regex(/^[\w:-]{16,4096}$/),
});

export type DevicePushToken = z.infer<typeof devicePushTokenSchema>;

/** The custom data of a push. It passes through Apple's and Google's servers, so it has no band. */
export const pushDataSchema = notificationSchema.pick({ kind: true, actorId: true, createdAt: true }).extend({
  /** The same for every copy of one push. It is also the requestId of the push's Spark action. */
  pushId: idSchema,
  notificationId: z.string(),
  recipientId: idSchema,
  chatId: idSchema.optional(),
  momentId: idSchema.optional(),
});

export type PushData = z.infer<typeof pushDataSchema>;

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The number of unseen notifications, for the app icon. */
  badgeCount: countSchema,
  data: pushDataSchema,
});

export type PushMessage = z.infer<typeof pushMessageSchema>;

export function hasSparkAction(kind: AppNotification['kind']): boolean {
  return kind === 'momentReply' || kind === 'nearby';
}
