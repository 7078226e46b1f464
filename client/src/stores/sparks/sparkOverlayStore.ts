import { createAccountStore } from '../../core/accountStore';
import type { SparkTarget } from './sparkTarget';

export type BurstKind = 'sent' | 'ultra' | 'accepted';

interface SparkOverlayState {
  burst: { kind: BurstKind; startedAt: number } | null;
  /** The recipient for whom the Ultra Spark sheet is open. */
  ultraTarget: SparkTarget | null;
}

export const useSparkOverlayStore = createAccountStore<SparkOverlayState>({
  name: 'sparkOverlay',
  initialState: { burst: null, ultraTarget: null },
  removeUser: ({ ultraTarget }, userId) => ({ ultraTarget: ultraTarget?.userId === userId ? null : ultraTarget }),
});

export function openUltraSheet(ultraTarget: SparkTarget): void {
  useSparkOverlayStore.setState({ ultraTarget });
}

/** Leaves a sheet for another recipient open. */
export function closeUltraSheet(userId: string): void {
  if (useSparkOverlayStore.getState().ultraTarget?.userId === userId) {
    useSparkOverlayStore.setState({ ultraTarget: null });
  }
}
