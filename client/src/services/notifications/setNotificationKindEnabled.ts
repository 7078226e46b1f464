import { NOTIFICATION_PREFERENCE_KEYS, type ActorNotificationKind } from '@nearlight/common';
import { updatePreferences } from '../../stores/account/preferencesOutbox';
import { usePushStore } from '../../stores/notifications/pushStore';
import { requestPushPermission } from './pushRegistration';

/** Turning a kind on also shows the system's permission prompt, if that is still possible. */
export function setNotificationKindEnabled(kind: ActorNotificationKind, isEnabled: boolean): void {
  updatePreferences({ [NOTIFICATION_PREFERENCE_KEYS[kind]]: isEnabled });
  if (isEnabled && usePushStore.getState().permission === 'requestable') void requestPushPermission();
}
