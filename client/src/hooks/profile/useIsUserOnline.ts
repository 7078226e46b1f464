import type { ProfileCard } from '@nearlight/common';
import { useIsOffline } from '../shared/useDevice';

/** False while this device is offline, since the status in `card` cannot be refreshed then. */
export function useIsUserOnline(card: ProfileCard | null | undefined): boolean {
  return !useIsOffline() && card?.online === true;
}
