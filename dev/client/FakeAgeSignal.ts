import type { AgeSignal } from '@nearlight/client/src/services/account/AgeSignal';
import { createStore, type StoreApi } from 'zustand';

export interface FakeAgeSignalState {
  response: 'none' | 'minor' | 'error';
}

const MINOR_MAXIMUM_AGE = 15;

export function createFakeAgeSignal(): AgeSignal & StoreApi<FakeAgeSignalState> {
  const store = createStore<FakeAgeSignalState>(() => ({ response: 'none' }));
  return {
    ...store,
    async requestMaximumAge() {
      const { response } = store.getState();
      if (response === 'error') throw new Error('The fake store rejected the age request.');
      return response === 'minor' ? MINOR_MAXIMUM_AGE : null;
    },
  };
}
