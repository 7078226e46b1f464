import type { Preferences } from '../account/preferences';
import { hasActor, type ActorNotificationKind, type NotificationKind } from './notification';

export const NOTIFICATION_PREFERENCE_KEYS = {
  sparkReceived: 'notifySparkReceived',
  sparkAccepted: 'notifySparkAccepted',
  message: 'notifyMessage',
  momentReply: 'notifyMomentReply',
  nearby: 'notifyNearby',
} as const satisfies Record<ActorNotificationKind, keyof Preferences>;

export function isKindEnabled(preferences: Preferences, kind: NotificationKind): boolean {
  return !hasActor(kind) || preferences[NOTIFICATION_PREFERENCE_KEYS[kind]] === true;
}
