import { selectIsOffline, useDeviceStore } from '../../core/deviceStore';

export function useIsOffline(): boolean {
  return useDeviceStore(selectIsOffline);
}

export function useIsForeground(): boolean {
  return useDeviceStore((state) => state.isForeground);
}
