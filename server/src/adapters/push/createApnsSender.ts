import { hasSparkAction, SECOND_MS, SPARK_CATEGORY_ID, type PushMessage } from '@nearlight/common';
import { createHash } from 'node:crypto';
import * as z from 'zod';
import { createApnsTokenProvider, type ApnsCredentials } from './createApnsTokenProvider';
import { createHttp2Client } from './createHttp2Client';
import { PUSH_LIFETIME_MS, type PushResult, type PushSender } from './PushSender';
import { PUSH_RETRY_DELAYS_MS, retryTransient, TransientPushError } from './retryTransient';

export interface ApnsSettings extends ApnsCredentials {
  /** https://api.push.apple.com, or https://api.sandbox.push.apple.com for development builds. */
  origin: string;
  bundleId: string;
}

const errorBodySchema = z.object({ reason: z.string() });

/** expo-notifications hands the object under `body` to the app. */
function createApnsPayload({ title, body, badgeCount, data }: PushMessage) {
  return {
    aps: {
      alert: { title, body },
      badge: badgeCount,
      sound: 'default',
      'thread-id': data.chatId ?? data.kind,
      ...(hasSparkAction(data.kind) && { category: SPARK_CATEGORY_ID }),
    },
    body: data,
  };
}

export function createApnsSender(settings: ApnsSettings, retryDelaysMs = PUSH_RETRY_DELAYS_MS): PushSender {
  const client = createHttp2Client(settings.origin);
  const tokenProvider = createApnsTokenProvider(settings);

  async function sendOnce(deviceToken: string, message: PushMessage): Promise<PushResult> {
    const headers = {
      authorization: `bearer ${await tokenProvider.getToken()}`,
      'apns-topic': settings.bundleId,
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-expiration': Math.floor((message.data.createdAt + PUSH_LIFETIME_MS) / SECOND_MS),
      // A notification replaces an earlier one with the same collapse id, which is limited to 64 bytes.
      'apns-collapse-id': createHash('sha256').update(message.data.notificationId).digest('base64url'),
    };
    const { status, body } = await client
      .post(`/3/device/${deviceToken}`, headers, JSON.stringify(createApnsPayload(message)))
      .catch((cause: unknown) => {
        throw new TransientPushError('The connection to APNs failed.', { cause });
      });

    if (status === 200) return 'sent';
    if (status === 429 || status >= 500) throw new TransientPushError(`APNs returned status=${status}.`);

    const { reason } = errorBodySchema.parse(JSON.parse(body));
    if (status === 410 || reason === 'BadDeviceToken') return 'tokenExpired';
    if (reason === 'ExpiredProviderToken') {
      tokenProvider.invalidateToken();
      throw new TransientPushError('APNs returned reason=ExpiredProviderToken.');
    }
    // logError records an error's code, and not its message.
    throw Object.assign(new Error(`APNs returned status=${status}, reason=${reason}.`), { code: reason });
  }

  return { send: ({ token }, message) => retryTransient(() => sendOnce(token, message), retryDelaysMs) };
}
