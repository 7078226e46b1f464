import { useClockStore } from '../../core/clock';

/** The server's time. The component renders on every tick. */
export function useNow(): number {
  return useClockStore(({ now }) => now);
}

/** Derives a value from the current time. The component renders only when that value changes. */
export function useNowSelector<Value extends string | number | boolean | null>(select: (now: number) => Value): Value {
  return useClockStore(({ now }) => select(now));
}
