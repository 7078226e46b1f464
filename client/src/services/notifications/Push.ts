import type { DevicePushToken, NotificationKind, PushData } from '@nearlight/common';
import type { Permission } from '../../core/permission';
import type { Unsubscribe } from '../../core/subscriptions';
import type { PushAction } from '../../stores/notifications/pushStore';

/** The text that the system shows for the app, in the app's language. */
export interface PushLabels {
  sparkAction: string;
  channels: { kind: NotificationKind; name: string }[];
}

export interface Push {
  /** Creates or renames the Spark button and the Android channels. Precedes requestPermission and register. */
  configure(labels: PushLabels): Promise<void>;
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  register(): Promise<DevicePushToken>;
  /** Tells the system to stop delivering pushes to this device. */
  unregister(): Promise<void>;
  onTokenChange(listener: (device: DevicePushToken) => void): Unsubscribe;
  /** Receives pushes while the app is in the foreground. The listener returns whether to show the banner. */
  onReceive(listener: (data: PushData) => boolean): Unsubscribe;
  /** Also emits the action that launched the app. The same action can be emitted more than once. */
  onAction(action: PushAction, listener: (data: PushData) => void): Unsubscribe;
  /** Removes the matching notifications from the system's list. */
  dismiss(predicate: (data: PushData) => boolean): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}
