import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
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
