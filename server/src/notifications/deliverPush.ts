import { DAY_MS } from '@nearlight/common';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { logError } from '../core/errors';
import { runReadOnlyTransaction } from '../core/transactions';
import { getPushReceipts, getPushTokens } from './collections';
import { preparePush } from './preparePush';

// Eventarc delivers an event for at most 24 hours.
const RECEIPT_LIFETIME_MS = 2 * DAY_MS;

/** Returns false when the push already has a receipt. */
async function createReceipt({ database, now }: ServerContext, pushId: string): Promise<boolean> {
  try {
    await getPushReceipts(database)
      .doc(pushId)
      .create({ expiresAt: now + RECEIPT_LIFETIME_MS });
    return true;
  } catch (error) {
    if (error instanceof Object && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

/** Sends a notification to each device of its recipient, once however often it is called. */
export async function deliverPush(context: ServerContext, recipientId: string, notificationId: string): Promise<void> {
  const { database, adapters } = context;
  const tokens = await getPushTokens(database).where('userId', '==', recipientId).get();
  if (tokens.empty) return;

  // Read-only, so that it holds no lock that the next message of the chat would wait for.
  const message = await runReadOnlyTransaction(database, (transaction) =>
    preparePush(context, transaction, recipientId, notificationId),
  );
  if (message === null || !(await createReceipt(context, message.data.pushId))) return;

  await Promise.all(
    tokens.docs.map(async (snapshot) => {
      const { platform, token } = snapshot.data();
      try {
        const result = await adapters.pushSender.send({ platform, token }, message);
        // The precondition keeps a token that the device has registered again meanwhile.
        if (result === 'tokenExpired') await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
      } catch (error) {
        logError(`deliverPush to platform=${platform}`, error);
      }
    }),
  );
}
