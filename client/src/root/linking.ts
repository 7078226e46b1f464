import type { LinkingOptions } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import { closeAllSheets } from '../core/sheetStore';
import type { RootRoutes } from '../navigation/routes';

/**
 * The links of an active account. Any app or page can open one, so a link only opens a screen: it has no parameter,
 * names no user and sends nothing.
 */
export const linking: LinkingOptions<RootRoutes> = {
  // In the browser preview, linking would write every route and its parameters to the address bar.
  enabled: Platform.OS !== 'web',
  prefixes: ['nearlight://'],
  filter: (url) => !url.includes('?'),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      closeAllSheets();
      listener(url);
    });
    return () => subscription.remove();
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Pulse: 'pulse', Moments: 'moments', Split: 'split', Chats: 'chats', Profile: 'profile' } },
      Sparks: 'sparks',
      Notifications: 'notifications',
      NotificationSettings: 'settings/notifications',
      Settings: 'settings',
      BlockedList: 'settings/blocked',
      Help: 'help',
    },
  },
};
