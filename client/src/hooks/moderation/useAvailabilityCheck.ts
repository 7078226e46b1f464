import { MINUTE_MS } from '@nearlight/common';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectIsOffline, subscribeToResume, useDeviceStore } from '../../core/deviceStore';
import { combineSubscriptions } from '../../core/subscriptions';
import { requestProfileCards } from '../../stores/profile/profileCardStore';

const AVAILABILITY_CHECK_INTERVAL_MS = MINUTE_MS;

/**
 * For a screen without a listener: fetches the cards of the users on screen at focus, at resume and every minute. An
 * absent card removes its user from every cache, whatever the cause. `getVisibleUserIds` must be stable.
 */
export function useAvailabilityCheck(getVisibleUserIds: () => string[]): void {
  useFocusEffect(
    useCallback(() => {
      function checkUsers() {
        const device = useDeviceStore.getState();
        if (device.isForeground && !selectIsOffline(device)) requestProfileCards(getVisibleUserIds(), 0);
      }
      checkUsers();
      const timer = setInterval(checkUsers, AVAILABILITY_CHECK_INTERVAL_MS);
      return combineSubscriptions([subscribeToResume(checkUsers), () => clearInterval(timer)]);
    }, [getVisibleUserIds]),
  );
}
