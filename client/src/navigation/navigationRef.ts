import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** Navigates from outside a screen. Check isReady() first: the container mounts after the account has loaded. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
