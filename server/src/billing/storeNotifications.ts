import type { StoreName } from '@nearlight/common';
import * as z from 'zod';
import { jwsPayloadSchema } from '../adapters/billing/jwsPayload';
import type { ServerContext } from '../core/context';
import { logError } from '../core/errors';
import { refreshKnownPurchase } from './refreshPurchase';

/** App Store Server Notifications, version 2. */
const appStoreSchema = z
  .object({
    signedPayload: jwsPayloadSchema.pipe(
      z.object({
        data: z.object({
          signedTransactionInfo: jwsPayloadSchema.pipe(z.object({ originalTransactionId: z.string() })),
        }),
      }),
    ),
  })
  .transform(({ signedPayload }) => signedPayload.data.signedTransactionInfo.originalTransactionId);

const playEventSchema = z.object({ purchaseToken: z.string() }).optional();

/** A real-time developer notification, as a Pub/Sub push subscription delivers it. */
const googlePlaySchema = z
  .object({ message: z.object({ data: z.base64() }) })
  .transform(({ message }): unknown => JSON.parse(Buffer.from(message.data, 'base64').toString()))
  .pipe(
    z.object({
      subscriptionNotification: playEventSchema,
      oneTimeProductNotification: playEventSchema,
      voidedPurchaseNotification: playEventSchema,
    }),
  )
  .transform((events) => Object.values(events).find(Boolean)?.purchaseToken);

const STORE_TX_ID_SCHEMAS = { appStore: appStoreSchema, googlePlay: googlePlaySchema };

/** Returns undefined for a body that names no purchase, such as a store's test notification. */
function parseStoreTxId(store: StoreName, body: unknown): string | undefined {
  try {
    return STORE_TX_ID_SCHEMAS[store].parse(body);
  } catch {
    // JSON.parse throws through safeParse.
    return undefined;
  }
}

/**
 * Returns the HTTP status; both stores retry after a 503. The body needs no authentication, because it only selects
 * which purchase to look up.
 */
export async function handleStoreNotification(
  context: ServerContext,
  store: StoreName,
  body: unknown,
): Promise<number> {
  const storeTxId = parseStoreTxId(store, body);
  try {
    if (storeTxId !== undefined) await refreshKnownPurchase(context, store, storeTxId);
    return 200;
  } catch (error) {
    logError('handleStoreNotification', error);
    return 503;
  }
}
