import { idSchema } from '@nearlight/common';
import * as z from 'zod';
import { callApi } from '../../core/callApi';
import { getRejectionText } from '../../core/errorText';
import { createOutbox } from '../../core/outbox';
import type { OutboxState } from '../../core/outboxProcessor';
import { showToast } from '../../core/toastStore';
import { pulseMomentList } from '../moments/momentFeed';
import { removeSplitPairsOf, splitPairList } from '../split/splitPairs';
import { splitUnlockList } from '../split/splitUnlocks';
import { enqueuePresenceRequest } from './presenceQueue';
import { pulseList } from './pulseList';

const dismissalChangeSchema = z.union([
  z.object({ action: z.enum(['dismiss', 'undo']), userId: idSchema }),
  z.object({ action: z.literal('clear') }),
]);

type DismissalChange = z.infer<typeof dismissalChangeSchema>;

function callDismissalEndpoint(change: DismissalChange, requestId: string) {
  if (change.action === 'clear') return callApi('clearDismissals', {}, { requestId });
  return callApi(change.action === 'undo' ? 'undoDismissal' : 'dismissUser', { userId: change.userId }, { requestId });
}

/** Applies a dismissal that the server has stored, which declining a Spark also does. */
export function removeDismissedUser(userId: string): void {
  pulseList.removeItems((card) => card.userId === userId);
  pulseMomentList.removeItems((moment) => moment.authorId === userId);
  splitUnlockList.removeItems((card) => card.userId === userId);
  removeSplitPairsOf([userId]);
}

function updateLists(change: DismissalChange): void {
  if (change.action === 'dismiss') return removeDismissedUser(change.userId);
  [pulseList, pulseMomentList, splitPairList, splitUnlockList].forEach((list) => list.invalidate());
}

/** All entries share one order key, so an undo never overtakes its dismissal. */
export const dismissalOutbox = createOutbox({
  name: 'dismissals',
  payloadSchema: dismissalChangeSchema,

  async send({ id, payload }) {
    // In the presence queue, no search that predates the change can respond after it.
    await enqueuePresenceRequest(() => callDismissalEndpoint(payload, id));
    updateLists(payload);
  },

  onRejected({ id }, rejection) {
    dismissalOutbox.remove(id);
    showToast(getRejectionText(rejection), { tone: 'error' });
  },
});

/** The users whose dismissal the server has not confirmed. Lists hide them and keep their cards, for an undo offline. */
export function selectPendingDismissalIds({ entries }: OutboxState<DismissalChange>): string[] {
  return entries.flatMap(({ payload }) => (payload.action === 'dismiss' ? [payload.userId] : []));
}

function replaceChange(action: 'dismiss' | 'undo', userId: string): void {
  dismissalOutbox.removeMatching((change) => change.action !== 'clear' && change.userId === userId);
  dismissalOutbox.enqueue({ action, userId });
}

export function dismissUser(userId: string): void {
  if (!selectPendingDismissalIds(dismissalOutbox.useStore.getState()).includes(userId))
    replaceChange('dismiss', userId);
}

/** Also sent for a dismissal that is still queued, since its response may have been lost. */
export function undoDismissal(userId: string): void {
  replaceChange('undo', userId);
}

export function clearDismissals(): void {
  dismissalOutbox.removeMatching(() => true);
  dismissalOutbox.enqueue({ action: 'clear' });
}
