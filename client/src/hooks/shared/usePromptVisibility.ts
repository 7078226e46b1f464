import { useState, useSyncExternalStore } from 'react';
import { selectIsSheetOpen, useSheetStore } from '../../core/sheetStore';
import { navigationRef } from '../../navigation/navigationRef';

function subscribeToNavigation(listener: () => void) {
  return navigationRef.addListener('state', listener);
}

function isPulseFocused(): boolean {
  return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Pulse';
}

/**
 * Whether to show a sheet that the user did not open. While isDue is true, it waits for Pulse, so that it interrupts no
 * chat, and for other sheets to close, because iOS never presents a modal that is mounted beside one.
 * `postpone` hides it until that is so again.
 */
export function usePromptVisibility(isDue: boolean) {
  const isOnPulse = useSyncExternalStore(subscribeToNavigation, isPulseFocused);
  const isSheetOpen = useSheetStore(selectIsSheetOpen);
  const [isVisible, setIsVisible] = useState(false);
  const shouldBeVisible = isDue && isOnPulse && (isVisible || !isSheetOpen);
  if (shouldBeVisible !== isVisible) setIsVisible(shouldBeVisible);
  return { isVisible: shouldBeVisible, postpone: () => setIsVisible(false) };
}
