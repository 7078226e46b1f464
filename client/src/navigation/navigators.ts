import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes, TabRoutes } from './routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

export const Tab = createBottomTabNavigator<TabRoutes>();

type RootStack = typeof Stack;

// Types useNavigation() without a type argument.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  interface RootNavigator extends RootStack {}
}
