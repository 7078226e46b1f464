import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { distanceBandSchema } from '../pulse/grid';
import { DAY_MS } from '../time/durations';

export const notificationKindSchema = z.enum([
  'sparkReceived',
  'sparkAccepted',
  'message',
  'momentReply',
  'nearby',
  'momentHidden',
]);

export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const NOTIFICATION_LIFETIME_MS = 30 * DAY_MS;

/** Unseen notifications are counted up to this number, which a badge shows as "99+". */
export const MAX_BADGE_COUNT = 100;

/** users/{userId}/notifications/{id}. Read by its owner, who may write `seen`. It holds ids, never users' text. */
export const notificationSchema = z.object({
  id: z.string(),
  /** A kind that a later version has added reads as `unknown`. */
  kind: notificationKindSchema.or(z.string().transform(() => 'unknown' as const)),
  /** The user who caused it, or the recipient for a kind without an actor. */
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

export type ActorNotificationKind = Exclude<NotificationKind, 'momentHidden'>;

/** True for a kind that another user causes. Each of those has a preference. */
export function hasActor(kind: AppNotification['kind']): kind is ActorNotificationKind {
  return kind !== 'momentHidden' && kind !== 'unknown';
}
