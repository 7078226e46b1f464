import { z } from 'zod';
import { idSchema } from '../api/primitives';
import { notificationSchema, type AppNotification, type NotificationKind } from './notification';

/** The id of the notification category that has the Spark button. */
export const SPARK_CATEGORY_ID = 'spark';

export const devicePushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** An APNs device token or an FCM registration token. The pattern makes it safe in a URL path. */
  token: z.string().regex(/^[\w:-]{16,4096}$/),
});

export type DevicePushToken = z.infer<typeof devicePushTokenSchema>;

/** The custom data of a push. It passes through Apple's and Google's servers, so it has no band. */
export const pushDataSchema = notificationSchema
  .pick({ kind: true, actorId: true, sparkId: true, chatId: true, momentId: true, createdAt: true })
  .extend({ notificationId: z.string(), recipientId: idSchema })
  .partial({ sparkId: true, chatId: true, momentId: true });

export type PushData = z.infer<typeof pushDataSchema>;

export const pushMessageSchema = z.object({ title: z.string(), body: z.string(), data: pushDataSchema });

export type PushMessage = z.infer<typeof pushMessageSchema>;

export function createPushData(recipientId: string, notification: AppNotification): PushData {
  const { id, kind, actorId, sparkId, chatId, momentId, createdAt } = notification;
  return { notificationId: id, recipientId, kind, actorId, sparkId, chatId, momentId, createdAt };
}

export function hasSparkAction(kind: NotificationKind): boolean {
  return kind === 'momentReply' || kind === 'nearby';
}
