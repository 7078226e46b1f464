import type { DevicePushToken, PushMessage } from '@nearlight/common';
import { DAY_MS } from '@nearlight/common';

/** How long FCM and APNs keep a push for a device that is offline. */
export const PUSH_LIFETIME_MS = DAY_MS;

/** `tokenExpired` means that the token will never be valid again. */
export type PushResult = 'sent' | 'tokenExpired';

export interface PushSender {
  /** Retries transient failures, and rejects when the push is not accepted for any other cause than its token. */
  send(device: DevicePushToken, message: PushMessage): Promise<PushResult>;
}
