import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { subscribeToResume } from '../../core/deviceStore';
import { combineSubscriptions } from '../../core/subscriptions';

/** Calls `refresh` on mount, when it changes, when the screen regains focus, and when the app resumes on the screen. */
export function useRefreshOnFocus(refresh: () => void): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    let isFocused = navigation?.isFocused() ?? true;
    function refreshIfFocused() {
      if (isFocused) refresh();
    }
    function handleFocus() {
      // A screen that mounts focused receives a focus event too.
      if (isFocused) return;
      isFocused = true;
      refresh();
    }

    refreshIfFocused();
    return combineSubscriptions([
      subscribeToResume(refreshIfFocused),
      navigation?.addListener('focus', handleFocus),
      navigation?.addListener('blur', () => (isFocused = false)),
    ]);
  }, [refresh, navigation]);
}
