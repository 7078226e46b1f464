import { MINUTE_MS, type PlainRouteName, type StoreName } from '@nearlight/common';
import { defineCallable } from '../core/callable';
import { defineJob, defineRoute, type FunctionDefinition } from '../core/functionDefinition';
import { expireSubscriptions } from './expireSubscriptions';
import { reconcilePurchase } from './reconcilePurchase';
import { revokeVoidedPurchases } from './sparkPurchases';
import { handleStoreNotification } from './storeNotifications';

function defineStoreWebhook(name: PlainRouteName, store: StoreName): FunctionDefinition {
  return defineRoute(name, async (context, request, response) => {
    const notification = { store, authorization: request.get('Authorization'), body: request.body };
    response.sendStatus(await handleStoreNotification(context, notification));
  });
}

export const billingFunctions: FunctionDefinition[] = [
  defineCallable('syncPurchase', {
    handle: async (context, request) => ({ status: await reconcilePurchase(context, request, context.userId) }),
    // Bounds a search for the transaction id of a deleted account's subscription.
    rateLimit: { name: 'syncPurchase', limit: 30, windowMs: 10 * MINUTE_MS },
  }),
  defineStoreWebhook('receiveAppStoreNotification', 'appStore'),
  defineStoreWebhook('receiveGooglePlayNotification', 'googlePlay'),
  defineJob('expireSubscriptions', { intervalMinutes: 15, run: expireSubscriptions }),
  defineJob('revokeVoidedPurchases', { intervalMinutes: 60, run: revokeVoidedPurchases }),
];
