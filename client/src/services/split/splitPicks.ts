import { idSchema, SPLIT_UNLOCK_PICK_COUNT } from '@nearlight/common';
import * as z from 'zod';
import { checkAvailability } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { getRejectionText } from '../../core/errorText';
import { playHaptic } from '../../core/haptics';
import { createOutbox } from '../../core/outbox';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { useSplitStore } from '../../stores/split/splitStore';
import { removeSplitPair, splitPairList } from './splitPairs';
import { splitUnlockList } from './splitUnlocks';

/** Long enough to see the counter rise. */
const PICK_FEEDBACK_MS = 450;

function changePickCount(userId: string, difference: number): void {
  useSplitStore.setState(({ pickCounts }) => {
    const count = Math.min(SPLIT_UNLOCK_PICK_COUNT, Math.max(0, (pickCounts[userId] ?? 0) + difference));
    return { pickCounts: { ...pickCounts, [userId]: count } };
  });
}

async function announceUnlock(userId: string): Promise<void> {
  const findUnlockedCard = () => splitUnlockList.useStore.getState().items.find((card) => card.userId === userId);
  if (findUnlockedCard()) return;
  await splitUnlockList.refresh(null);
  const card = findUnlockedCard();
  if (card === undefined) return;
  playHaptic('success');
  showToast(i18n.t('split.unlockedToast', { name: card.displayName }), { icon: 'lock-open' });
}

export const splitPickOutbox = createOutbox({
  name: 'splitPicks',
  payloadSchema: z.object({ pairId: idSchema, pickedId: idSchema }),
  getRecipientId: ({ pickedId }) => pickedId,
  getOrderKey: ({ pickedId }) => pickedId,

  async send({ id, payload }) {
    const { count } = await callApi('recordSplitPick', payload, { requestId: id });
    if (count >= SPLIT_UNLOCK_PICK_COUNT) await announceUnlock(payload.pickedId);
  },

  onRejected({ id, payload }, rejection) {
    splitPickOutbox.remove(id);
    changePickCount(payload.pickedId, -1);
    if (rejection.reason === 'userUnavailable') {
      // An invisible user leaves Split, and stays available elsewhere.
      splitPairList.removeItems(({ cards }) => cards.some(({ userId }) => userId === payload.pickedId));
      checkAvailability(payload.pickedId);
    }
    showToast(i18n.t('split.pickFailed', { reason: getRejectionText(rejection) }), { tone: 'error' });
  },
});

export function skipPair(pairId: string): void {
  if (useSplitStore.getState().pickedId === null) removeSplitPair(pairId);
}

/** Shows the pick at once, queues it, and then moves on to the next pair. */
export function recordPick(pairId: string, pickedId: string): void {
  if (useSplitStore.getState().pickedId !== null) return;
  useSplitStore.setState({ pickedId });
  changePickCount(pickedId, 1);
  playHaptic('impact');
  splitPickOutbox.enqueue({ pairId, pickedId }, pairId);
  setTimeout(() => removeSplitPair(pairId), PICK_FEEDBACK_MS);
}
