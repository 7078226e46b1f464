import type { NearbyCard } from '@nearlight/common';
import { navigationRef } from '../../navigation/navigationRef';

export function openProfile({ userId, band }: NearbyCard): void {
  navigationRef.navigate('ProfileDetail', { userId, band, source: 'pulse' });
}
