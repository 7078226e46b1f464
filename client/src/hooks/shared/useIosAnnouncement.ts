import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when it changes on the focused screen. `aria-live` does that on Android only. */
export function useIosAnnouncement(message: string | null): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (Platform.OS !== 'ios' || message === null || navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
