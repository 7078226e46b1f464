import { SECOND_MS } from '@nearlight/common';
import { create } from 'zustand';
import { subscribeToResume } from '../../core/deviceStore';
import type { Unsubscribe } from '../../core/subscriptions';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

const useClockStore = create(() => ({ now: Date.now() }));

function updateClock(): void {
  useClockStore.setState({ now: Date.now() });
}

export function startClock(): Unsubscribe {
  updateClock();
  const timer = setInterval(updateClock, TICK_INTERVAL_MS);
  const unsubscribe = subscribeToResume(updateClock);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The current time, at most TICK_INTERVAL_MS old. The component renders on every tick. */
export function useNow(): number {
  return useClockStore(({ now }) => now);
}

/** Derives a value from the current time. The component renders only when that value changes. */
export function useNowSelector<Value extends string | number | boolean | null>(select: (now: number) => Value): Value {
  return useClockStore(({ now }) => select(now));
}
