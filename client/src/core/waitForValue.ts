import { SECOND_MS } from '@nearlight/common';
import type { StoreApi } from 'zustand';
import { useDeviceStore } from './deviceStore';

const LOAD_TIMEOUT_MS = 3 * SECOND_MS;

/** Resolves to the selected value once it is defined, or to undefined without a network or after LOAD_TIMEOUT_MS. */
export function waitForValue<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value | undefined,
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, LOAD_TIMEOUT_MS);
    const unsubscribe = store.subscribe((state) => select(state) !== undefined && finishWaiting());
    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve(select(store.getState()));
    }
    if (select(store.getState()) !== undefined || !useDeviceStore.getState().hasNetwork) finishWaiting();
  });
}
