import { hasSparkAction, SPARK_CATEGORY_ID, type PushMessage } from '@nearlight/common';
import type { App } from 'firebase-admin/app';
import { FirebaseMessagingError, getMessaging, type Message } from 'firebase-admin/messaging';
import { PUSH_LIFETIME_MS, type PushResult, type PushSender } from './PushSender';
import { PUSH_RETRY_DELAYS_MS, retryTransient, TransientPushError } from './retryTransient';

const EXPIRED_TOKEN_CODES = ['messaging/registration-token-not-registered', 'messaging/invalid-registration-token'];
// firebase-admin itself retries HTTP 503 and connection resets.
const TRANSIENT_CODES = ['messaging/internal-error', 'messaging/message-rate-exceeded'];

/**
 * The message is data-only, with the keys that expo-notifications reads. Android would show a `notification` block
 * itself while the app is in the background, without the Spark button.
 */
function createFcmMessage(token: string, { title, body, data }: PushMessage): Message {
  return {
    token,
    android: { priority: 'high', ttl: PUSH_LIFETIME_MS },
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: data.kind,
      // A notification replaces an earlier one with the same tag.
      tag: data.notificationId,
      ...(hasSparkAction(data.kind) && { categoryId: SPARK_CATEGORY_ID }),
    },
  };
}

export function createFcmSender(app: App, retryDelaysMs = PUSH_RETRY_DELAYS_MS): PushSender {
  async function sendOnce(message: Message): Promise<PushResult> {
    try {
      await getMessaging(app).send(message);
      return 'sent';
    } catch (error) {
      if (!(error instanceof FirebaseMessagingError)) throw error;
      if (EXPIRED_TOKEN_CODES.includes(error.code)) return 'tokenExpired';
      if (TRANSIENT_CODES.includes(error.code)) throw new TransientPushError(`FCM returned code=${error.code}.`);
      throw error;
    }
  }

  return {
    send: ({ token }, message) => retryTransient(() => sendOnce(createFcmMessage(token, message)), retryDelaysMs),
  };
}
