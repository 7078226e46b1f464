import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { combineSubscriptions } from '../services/subscriptions';
import { subscribeToResume } from '../stores/deviceStore';

/** Calls `refresh` on mount, when it changes, when the screen regains focus, and when the app resumes on the screen. */
export function useRefreshOnFocus(refresh: () => void): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const refreshIfFocused = () => {
      if (navigation?.isFocused() ?? true) refresh();
    };
    refreshIfFocused();
    return combineSubscriptions([
      subscribeToResume(refreshIfFocused),
      navigation?.addListener('focus', refreshIfFocused),
    ]);
  }, [refresh, navigation]);
}
