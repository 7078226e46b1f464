import type { Position } from '@nearlight/common';

/** `requestable`: the system prompt can be shown. `denied`: only the system settings can grant access. */
export type LocationPermission = 'granted' | 'requestable' | 'denied';

/** The device's position, in the foreground only. */
export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Whether location services are switched on for the device. */
  isEnabled(): Promise<boolean>;
  /** Can stay pending indefinitely; the caller sets the timeout. */
  getPosition(): Promise<Position>;
  /** Calls the listener after each 500 m of movement. Resolves to a function that ends the watch. */
  watchPosition(listener: (position: Position) => void): Promise<() => void>;
}
