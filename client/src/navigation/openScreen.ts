import { StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import { closeAllSheets } from '../core/sheetStore';
import { navigationRef } from './navigationRef';
import type { RootRoutes, TabRoutes } from './routes';

/**
 * Opens a screen for a notification or a link. It returns to that screen if it is in the stack, and otherwise goes on
 * top, so that nothing typed on the open screen is lost. When only the tabs are open, Back leads to `parentTab`.
 */
export function openScreen<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
  parentTab?: keyof TabRoutes,
): void {
  if (!navigationRef.isReady()) return;
  closeAllSheets();
  const routes = navigationRef.getRootState()?.routes ?? [];
  const index = routes.findLastIndex((route) => route.name === name && shallow(route.params, params));

  if (index === -1) {
    if (routes.length === 1 && parentTab) navigationRef.navigate('Tabs', { screen: parentTab });
    navigationRef.dispatch(StackActions.push(name, params));
  } else if (index < routes.length - 1) {
    navigationRef.dispatch(StackActions.pop(routes.length - 1 - index));
  }
}
