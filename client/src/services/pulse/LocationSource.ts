import type { Position } from '@nearlight/common';
import type { Permission } from '../../core/permission';

/** The device's position, in the foreground only. */
export interface LocationSource {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Whether location services are switched on for the device. */
  isEnabled(): Promise<boolean>;
  /** Shows Android's dialog that switches network location on, if it is off. Also resolves when the user declines. */
  requestNetworkLocation(): Promise<void>;
  /** Can stay pending indefinitely; the caller sets the timeout. */
  getPosition(): Promise<Position>;
  /** Calls the listener after each 500 m of movement. Resolves to a function that ends the watch. */
  watchPosition(listener: (position: Position) => void): Promise<() => void>;
}
