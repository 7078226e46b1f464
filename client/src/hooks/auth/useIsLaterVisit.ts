import { HOUR_MS } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { getNow } from '../../core/clock';
import { useDeviceStore } from '../../core/deviceStore';
import { usePasskeyOfferStore } from '../../stores/auth/passkeyOfferStore';

/** A system prompt also moves the app to the background, so a return before this delay is the same visit. */
const MIN_VISIT_INTERVAL_MS = HOUR_MS;

/** False throughout the first visit after a sign-in. A visit starts with a launch, or with a late return to the app. */
export function useIsLaterVisit(): boolean {
  const [isLaterVisit, setIsLaterVisit] = useState(() => usePasskeyOfferStore.getState().hasVisited);

  useEffect(() => {
    const startedAt = getNow();
    usePasskeyOfferStore.setState({ hasVisited: true });
    return useDeviceStore.subscribe(({ isForeground }, previousState) => {
      const hasReturned = isForeground && !previousState.isForeground;
      if (hasReturned && getNow() - startedAt >= MIN_VISIT_INTERVAL_MS) setIsLaterVisit(true);
    });
  }, []);

  return isLaterVisit;
}
