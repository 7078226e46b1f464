import type { Permission } from '@nearlight/client/src/core/permission';
import type { LocationSource } from '@nearlight/client/src/services/pulse/LocationSource';
import type { Position } from '@nearlight/common';
import { createStore } from 'zustand';

export interface FakeLocationState {
  /** Null: the device gets no fix. */
  position: Position | null;
  permission: Permission;
  /** What the system prompt returns while the permission is `requestable`. */
  promptResult: Permission;
  isEnabled: boolean;
  /** The position that becomes available when the user accepts Android's dialog. Null: they decline it. */
  networkPosition: Position | null;
}

export interface FakeLocationSource extends LocationSource {
  setState(state: Partial<FakeLocationState>): void;
}

export function createFakeLocationSource(initialPosition: Position): FakeLocationSource {
  const { getState, setState, subscribe } = createStore<FakeLocationState>(() => ({
    position: initialPosition,
    permission: 'granted',
    promptResult: 'granted',
    isEnabled: true,
    networkPosition: null,
  }));

  return {
    setState,
    getPermission: async () => getState().permission,
    isEnabled: async () => getState().isEnabled,
    getPosition: async () => getState().position ?? new Promise<Position>(() => {}),

    async requestPermission() {
      if (getState().permission === 'requestable') setState({ permission: getState().promptResult });
      return getState().permission;
    },

    async requestNetworkLocation() {
      const { networkPosition } = getState();
      if (networkPosition !== null) setState({ isEnabled: true, position: networkPosition });
    },

    async watchPosition(listener) {
      return subscribe(({ position }, previousState) => {
        if (position && position !== previousState.position) listener(position);
      });
    },
  };
}
