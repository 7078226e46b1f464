import { navigationRef } from './navigationRef';
import type { StoreFeature } from './routes';

/** Opens the Store on `feature`, above the current screen. Close an open sheet first. */
export function openStore(feature?: StoreFeature): void {
  if (navigationRef.isReady()) navigationRef.navigate('Store', { feature });
}

/** Opens the Store for the Spark to `sparkRecipientId`, which was rejected for an empty balance. */
export function openStoreForSpark(sparkRecipientId: string, isUltra: boolean): void {
  if (!navigationRef.isReady()) return;
  navigationRef.navigate('Store', { feature: isUltra ? 'ultraSparks' : 'sparks', sparkRecipientId });
}
