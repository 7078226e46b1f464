import type { PaidFeature } from '@nearlight/common';
import { navigationRef } from './navigationRef';

export type StoreFeature = PaidFeature | 'sparks' | 'ultraSparks';

/** Opens the Store on `feature`, above the current screen. Close an open sheet first. */
export function openStore(feature?: StoreFeature): void {
  if (navigationRef.isReady()) navigationRef.navigate('Store', { feature });
}

/** Opens the Store for the Spark to `sparkRecipientId`, which was refused for an empty balance. */
export function openStoreForSpark(sparkRecipientId: string, isUltra: boolean): void {
  if (!navigationRef.isReady()) return;
  navigationRef.navigate('Store', { feature: isUltra ? 'ultraSparks' : 'sparks', sparkRecipientId });
}
