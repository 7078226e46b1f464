import { SECOND_MS } from '@nearlight/common';
import * as z from 'zod';
import { create } from 'zustand';
import { subscribeToResume } from './deviceStore';
import { readSavedState, writeSavedState } from './savedState';
import { combineSubscriptions, startInterval, type Unsubscribe } from './subscriptions';

const STORAGE_KEY = 'nearlight/clockOffset';
const TICK_INTERVAL_MS = 15 * SECOND_MS;
/** A smaller deviation can come from the Date header's resolution and the response's latency. */
const MIN_CORRECTION_MS = 30 * SECOND_MS;

let offsetMs = 0;

/** The server's time. Expiries come from the server, so the device's clock must not decide them. */
export function getNow(): number {
  return Date.now() + offsetMs;
}

/** `now` is at most TICK_INTERVAL_MS old. */
export const useClockStore = create(() => ({ now: getNow() }));

function updateClock(): void {
  useClockStore.setState({ now: getNow() });
}

export function syncClock(serverTime: number): void {
  if (Math.abs(serverTime - getNow()) < MIN_CORRECTION_MS) return;
  offsetMs = serverTime - Date.now();
  void writeSavedState(STORAGE_KEY, offsetMs);
  updateClock();
}

/** Precedes the account's saved state, whose expiries depend on it. */
export async function restoreClock(): Promise<void> {
  offsetMs = (await readSavedState(STORAGE_KEY, z.number())) ?? 0;
  updateClock();
}

export function startClock(): Unsubscribe {
  return combineSubscriptions([startInterval(updateClock, TICK_INTERVAL_MS), subscribeToResume(updateClock)]);
}
