import { areas } from '../areas';
import { useAppVersionStore } from '../core/appVersion';
import { startClock } from '../core/clock';
import { startDeviceListeners, subscribeToResume } from '../core/deviceStore';
import { combineSubscriptions, type Unsubscribe } from '../core/subscriptions';
import { hideToast } from '../core/toastStore';
import { startSession } from '../services/account/session';
import { startPush } from '../services/notifications/startPush';
import { applyLanguage } from '../stores/account/languageStore';

function startAreaListeners(userId: string): Unsubscribe {
  return combineSubscriptions(Object.values(areas).map((area) => area.startListeners?.(userId)));
}

/** Starts everything that runs outside React. The result stops it, and leaves the saved state on the device. */
export function startApp(): Unsubscribe {
  useAppVersionStore.setState({ isUpdateRequired: false });
  return combineSubscriptions([
    startDeviceListeners(),
    startClock(),
    // Android keeps the process alive when the device's language changes.
    subscribeToResume(() => void applyLanguage()),
    startPush(),
    startSession(startAreaListeners),
    hideToast,
  ]);
}
