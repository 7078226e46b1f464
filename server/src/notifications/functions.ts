import { HOUR_MS } from '@nearlight/common';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { defineCallable, definePublicCallable } from '../core/callable';
import { defineFunction, defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { deliverPush } from './deliverPush';
import { updateNearbySubscription } from './nearbySubscription';
import { purgeNotifications } from './purgeNotifications';
import { registerPushToken, unregisterPushToken } from './pushTokens';

export const notificationsFunctions: FunctionDefinition[] = [
  defineCallable('registerPushToken', {
    handle: registerPushToken,
    rateLimit: { name: 'pushRegistrations', limit: 60, windowMs: HOUR_MS },
  }),
  definePublicCallable('unregisterPushToken', {
    handle: unregisterPushToken,
    rateLimit: { name: 'pushUnregistrations', limit: 300, windowMs: HOUR_MS },
  }),
  // A trigger, so that a push neither delays nor fails the action behind it. Both triggers are idempotent.
  defineFunction('deliverPush', (createContext) =>
    onDocumentWritten(
      { document: 'users/{userId}/notifications/{notificationId}', retry: true },
      async ({ params, data }) => {
        if (data?.after.get('seen') === false) await deliverPush(createContext(), params.userId, params.notificationId);
      },
    ),
  ),
  defineFunction('updateNearbySubscription', (createContext) =>
    onDocumentWritten({ document: 'users/{userId}/preferences/app', retry: true }, async ({ params, data }) => {
      const hasChanged = data?.before.get('notifyNearby') !== data?.after.get('notifyNearby');
      if (hasChanged) await updateNearbySubscription(createContext(), params.userId);
    }),
  ),
  defineJob('purgeNotifications', { intervalMinutes: 60, run: purgeNotifications }),
];
