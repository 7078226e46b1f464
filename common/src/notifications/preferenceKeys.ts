import type { Preferences } from '../account/preferences';
import type { NotificationKind } from './notification';

export const NOTIFICATION_PREFERENCE_KEYS = {
  sparkReceived: 'notifySparkReceived',
  sparkAccepted: 'notifySparkAccepted',
  message: 'notifyMessage',
  momentReply: 'notifyMomentReply',
  nearby: 'notifyNearby',
} as const satisfies Record<NotificationKind, keyof Preferences>;

export function isKindEnabled(preferences: Preferences, kind: NotificationKind): boolean {
  return preferences[NOTIFICATION_PREFERENCE_KEYS[kind]] === true;
}
