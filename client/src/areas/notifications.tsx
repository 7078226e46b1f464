import { PushEffects } from '../components/notifications/PushEffects';
import { PushPermissionSheet } from '../components/notifications/PushPermissionSheet';
import { Stack } from '../navigation/navigators';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { startNotificationLists } from '../services/notifications/notificationList';
import { updatePushRegistration } from '../services/notifications/pushRegistration';
import type { Area } from './area';

export const notificationsArea: Area = {
  screens: {
    active: (
      <>
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      </>
    ),
  },
  overlay: (
    <>
      <PushEffects />
      <PushPermissionSheet />
    </>
  ),
  startListeners() {
    updatePushRegistration();
    return startNotificationLists();
  },
};
