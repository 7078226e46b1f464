import { productIdSchema, storeTransactionSchema, type ProductId } from '@nearlight/common';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { jwsPayloadSchema } from '../adapters/billing/jwsPayload';
import type { StoreNotification } from '../adapters/billing/purchaseVerifier';
import type { ServerContext } from '../core/context';
import { logError } from '../core/errors';
import { refreshPurchase } from './reconcilePurchase';
import { voidSparkPurchase } from './sparkPurchases';

type StoreEvent =
  { kind: 'changed'; storeTxId: string; productId: ProductId | null } | { kind: 'sparksVoided'; storeTxId: string };

const storeTxIdSchema = storeTransactionSchema.shape.storeTxId;

function createChangeEvent(storeTxId: string, productId: ProductId | null = null): StoreEvent {
  return { kind: 'changed', storeTxId, productId };
}

/** App Store Server Notifications, version 2. */
const appStoreEventSchema = z
  .object({
    signedPayload: jwsPayloadSchema.pipe(
      z.object({
        data: z.object({
          signedTransactionInfo: jwsPayloadSchema.pipe(z.object({ originalTransactionId: storeTxIdSchema })),
        }),
      }),
    ),
  })
  .transform(({ signedPayload }) => createChangeEvent(signedPayload.data.signedTransactionInfo.originalTransactionId));

const PLAY_ONE_TIME_PRODUCT_TYPE = 2;
const playEventSchema = z.object({ purchaseToken: storeTxIdSchema });

/** A real-time developer notification, as a Pub/Sub push subscription delivers it. */
const googlePlayEventSchema = z
  .object({ message: z.object({ data: z.base64() }) })
  .transform(({ message }): unknown => JSON.parse(Buffer.from(message.data, 'base64').toString()))
  .pipe(
    z.union([
      z
        .object({ subscriptionNotification: playEventSchema })
        .transform(({ subscriptionNotification: event }) => createChangeEvent(event.purchaseToken)),
      z
        .object({ oneTimeProductNotification: playEventSchema.extend({ sku: productIdSchema }) })
        .transform(({ oneTimeProductNotification: event }) => createChangeEvent(event.purchaseToken, event.sku)),
      z
        .object({ voidedPurchaseNotification: playEventSchema.extend({ productType: z.number() }) })
        .transform(({ voidedPurchaseNotification: { purchaseToken, productType } }): StoreEvent =>
          // A refund of one subscription period need not end the subscription, so its look-up decides.
          productType === PLAY_ONE_TIME_PRODUCT_TYPE
            ? { kind: 'sparksVoided', storeTxId: purchaseToken }
            : createChangeEvent(purchaseToken),
        ),
    ]),
  );

const EVENT_SCHEMAS = { appStore: appStoreEventSchema, googlePlay: googlePlayEventSchema };

/** Returns undefined for a body that names no purchase, such as a store's test notification. */
function parseStoreEvent({ store, body }: StoreNotification): StoreEvent | undefined {
  try {
    return EVENT_SCHEMAS[store].parse(body);
  } catch {
    // safeParse would not catch an error of JSON.parse.
    return undefined;
  }
}

/** Returns the HTTP status. Both stores send the notification again after an error status. */
export async function handleStoreNotification(
  context: ServerContext,
  notification: StoreNotification,
): Promise<number> {
  const { store } = notification;
  try {
    if (!(await context.adapters.purchaseVerifier.isAuthenticNotification(notification))) {
      logger.warn(`A notification for store=${store} failed authentication.`);
      return 401;
    }
    const event = parseStoreEvent(notification);
    if (event?.kind === 'changed') await refreshPurchase(context, { ...event, store });
    if (event?.kind === 'sparksVoided') await voidSparkPurchase(context, event.storeTxId);
    return 200;
  } catch (error) {
    logError('handleStoreNotification', error);
    return 503;
  }
}
