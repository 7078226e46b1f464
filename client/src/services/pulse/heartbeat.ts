import { HEARTBEAT_INTERVAL_MS, SECOND_MS } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { subscribeToResume, useDeviceStore } from '../../core/deviceStore';
import { logUnexpectedError } from '../../core/logError';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { useLocationStore } from '../../stores/pulse/locationStore';
import { enqueuePresenceRequest } from './presenceQueue';

/** Queues the heartbeat behind the visible screen's search, whose latency the user notices. */
const HEARTBEAT_DELAY_MS = SECOND_MS / 2;

async function sendHeartbeat(): Promise<void> {
  const { cell, problem, isLocating } = useLocationStore.getState();
  const hasLocationResult = !isLocating && (cell !== null || problem !== null);
  if (hasLocationResult && useDeviceStore.getState().isForeground) await callApi('sendHeartbeat', { cell });
}

/** Sends a heartbeat on resume, in a new cell, and every 4 minutes. Movement inside a cell sends nothing. */
export function startHeartbeat(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleHeartbeat(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      scheduleHeartbeat(HEARTBEAT_INTERVAL_MS);
      enqueuePresenceRequest(sendHeartbeat).catch((error: unknown) =>
        logUnexpectedError('sendHeartbeat failed.', error),
      );
    }, delayMs);
  }

  return combineSubscriptions([
    useLocationStore.subscribe(({ cell, isLocating }, previousState) => {
      if (cell !== previousState.cell || isLocating !== previousState.isLocating) scheduleHeartbeat(HEARTBEAT_DELAY_MS);
    }),
    subscribeToResume(() => scheduleHeartbeat(HEARTBEAT_DELAY_MS)),
    () => clearTimeout(timer),
  ]);
}
