import { DISMISSAL_DURATION_MS, timestampSchema } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import { getNow } from '../../core/clock';

const dismissalStateSchema = z.object({
  dismissals: z.array(z.object({ userId: z.string(), expiresAt: timestampSchema })),
});

type DismissalState = z.infer<typeof dismissalStateSchema>;

/** The dismissals made on this device. The server applies none to Moments, which a quiet Pulse also lists. */
export const useDismissalStore = createAccountStore<DismissalState>({
  name: 'dismissedUsers',
  initialState: { dismissals: [] },
  schema: dismissalStateSchema,
});

export function selectDismissedIds({ dismissals }: DismissalState): string[] {
  return dismissals.filter(({ expiresAt }) => expiresAt > getNow()).map(({ userId }) => userId);
}

export function storeDismissal(userId: string, isDismissed: boolean): void {
  const now = getNow();
  useDismissalStore.setState(({ dismissals }) => ({
    dismissals: [
      ...dismissals.filter((dismissal) => dismissal.userId !== userId && dismissal.expiresAt > now),
      ...(isDismissed ? [{ userId, expiresAt: now + DISMISSAL_DURATION_MS }] : []),
    ],
  }));
}
