import { devicePushTokenSchema, pushDataSchema, SPARK_CATEGORY_ID, type PushData } from '@nearlight/common';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { logError } from '../../core/logError';
import { convertPermission } from '../../core/permission';
import type { PushAction } from '../../stores/notifications/pushStore';
import type { Push } from './Push';

const ACTION_IDENTIFIERS: Record<PushAction, string> = {
  open: Notifications.DEFAULT_ACTION_IDENTIFIER,
  spark: 'spark',
};

/** Returns undefined for a notification that is not a push of this app. */
function parsePushData(notification: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}

function convertToken({ type, data }: Notifications.DevicePushToken) {
  return devicePushTokenSchema.parse({ platform: type, token: data });
}

/**
 * In the foreground, Android neither shows a data-only push nor passes it to the notification handler. A local copy
 * does reach the handler, which decides whether to show it.
 */
function postLocalCopy(notification: Notifications.Notification): void {
  const { identifier, content, trigger } = notification.request;
  const isRemote = trigger !== null && 'type' in trigger && trigger.type === 'push';
  const data = parsePushData(notification);
  if (!isRemote || data === undefined) return;
  Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: content.title,
      body: content.body,
      data,
      categoryIdentifier: content.categoryIdentifier ?? undefined,
    },
    trigger: { channelId: data.kind },
  }).catch((error: unknown) => logError('Could not show a foreground push.', error));
}

export const expoPush: Push = {
  async configure({ sparkAction, channels }) {
    await Notifications.setNotificationCategoryAsync(SPARK_CATEGORY_ID, [
      {
        identifier: ACTION_IDENTIFIERS.spark,
        buttonTitle: sparkAction,
        // An action that stays in the background is lost when the app is not running.
        options: { opensAppToForeground: true, isAuthenticationRequired: true },
      },
    ]);
    if (Platform.OS !== 'android') return;
    for (const { kind, name } of channels) {
      const { DEFAULT, HIGH } = Notifications.AndroidImportance;
      await Notifications.setNotificationChannelAsync(kind, { name, importance: kind === 'nearby' ? DEFAULT : HIGH });
    }
  },

  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  register: async () => convertToken(await Notifications.getDevicePushTokenAsync()),

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(convertToken(token)));
    return () => subscription.remove();
  },

  onReceive(listener) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const data = parsePushData(notification);
        const isShown = data !== undefined && listener(data);
        // Android shows a banner only for a notification that plays a sound.
        return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
      },
    });
    const subscription =
      Platform.OS === 'android' ? Notifications.addNotificationReceivedListener(postLocalCopy) : null;
    return () => {
      subscription?.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  onAction(action, listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response?.actionIdentifier !== ACTION_IDENTIFIERS[action]) return;
      Notifications.clearLastNotificationResponse();
      const data = parsePushData(response.notification);
      if (data !== undefined) listener(data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    // The response that launched the app is emitted before any listener exists.
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async dismiss(predicate) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const data = parsePushData(notification);
      if (data !== undefined && predicate(data)) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  async setBadgeCount(count) {
    // Android derives the badge from the notifications in its list, and a count of 0 would remove them all.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },
};
