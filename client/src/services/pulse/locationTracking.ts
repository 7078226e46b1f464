import { getCellId, MIN_CELL_CHANGE_INTERVAL_MS, SECOND_MS, type Position } from '@nearlight/common';
import { getNow } from '../../core/clock';
import { subscribeToResume, useDeviceStore } from '../../core/deviceStore';
import { logError } from '../../core/logError';
import type { Permission } from '../../core/permission';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { useLocationStore, type LocationProblem } from '../../stores/pulse/locationStore';
import { getServices } from '../services';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** Aborting it ends the current attempt: its timeout, its watch, and any result still to come. */
let currentAttempt = new AbortController();

async function findAccessProblem(): Promise<LocationProblem | null> {
  const { locationSource } = getServices();
  // iOS also reports a denied permission while location services are off, so the services are checked first.
  if (!(await locationSource.isEnabled())) return 'servicesOff';
  const permission = await locationSource.getPermission();
  if (permission === 'granted') return null;
  return permission === 'denied' ? 'permissionDenied' : 'permissionRequired';
}

/** Checks access, takes a fix, and then follows the position. It never shows the system prompt. */
export async function updateLocation(): Promise<void> {
  currentAttempt.abort();
  currentAttempt = new AbortController();
  const { signal } = currentAttempt;
  const { locationSource } = getServices();
  let changeTimer: ReturnType<typeof setTimeout> | undefined;

  function storeResult(cell: string | null, problem: LocationProblem | null) {
    clearTimeout(timeout);
    if (!signal.aborted) useLocationStore.setState({ cell, problem, isLocating: false });
  }

  /** Delays a change that follows another too closely, so that a user on a train stays below the server's limit. */
  function storeCell(cell: string) {
    clearTimeout(changeTimer);
    if (signal.aborted) return;
    const { heldCell } = useLocationStore.getState();
    if (heldCell?.cell !== cell) {
      const now = getNow();
      if (heldCell !== null && heldCell.until > now) {
        changeTimer = setTimeout(() => storeCell(cell), heldCell.until - now);
        return storeResult(heldCell.cell, null);
      }
      useLocationStore.setState({
        heldCell: { cell, until: heldCell === null ? now : now + MIN_CELL_CHANGE_INTERVAL_MS },
      });
    }
    storeResult(cell, null);
  }

  const storePosition = (position: Position) => storeCell(getCellId(position));
  const timeout = setTimeout(() => storeResult(null, 'noFix'), FIX_TIMEOUT_MS);
  signal.addEventListener('abort', () => [timeout, changeTimer].forEach(clearTimeout));
  useLocationStore.setState({ isLocating: true });

  try {
    const problem = await findAccessProblem();
    if (problem !== null) return storeResult(null, problem);
    // A fix that arrives after the timeout still clears the problem.
    storePosition(await locationSource.getPosition());

    const stopWatching = await locationSource.watchPosition(storePosition);
    if (signal.aborted) stopWatching();
    else signal.addEventListener('abort', stopWatching);
  } catch (error) {
    logError('The position could not be read.', error);
    storeResult(null, 'noFix');
  }
}

/** Shows the system prompt, and returns the permission without waiting for a fix. */
export async function requestLocationAccess(): Promise<Permission> {
  const permission = await getServices().locationSource.requestPermission();
  void updateLocation();
  return permission;
}

/** For a retry by the user, which may show a system dialog. */
export async function retryLocation(): Promise<void> {
  await getServices().locationSource.requestNetworkLocation();
  await updateLocation();
}

/** Keeps the location store current while the app is in the foreground. */
export function startLocationTracking(): Unsubscribe {
  void updateLocation();
  return combineSubscriptions([
    useDeviceStore.subscribe(({ isForeground }, previousState) => {
      if (isForeground === previousState.isForeground) return;
      if (isForeground) void updateLocation();
      else currentAttempt.abort();
    }),
    // A phone that got no fix offline usually gets one when its network returns.
    subscribeToResume(() => {
      const { problem, isLocating } = useLocationStore.getState();
      if (problem === 'noFix' && !isLocating && useDeviceStore.getState().isForeground) void updateLocation();
    }),
    () => currentAttempt.abort(),
  ]);
}
