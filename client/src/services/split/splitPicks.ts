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
import { removeSplitPair, removeSplitPairsOf } from './splitPairs';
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
    const { count, isUnlocked } = await callApi('recordSplitPick', payload, { requestId: id });
    if (count < SPLIT_UNLOCK_PICK_COUNT) return;
    removeSplitPairsOf([payload.pickedId], payload.pairId);
    if (isUnlocked) await announceUnlock(payload.pickedId);
    else showToast(i18n.t('split.verificationToast'), { icon: 'shield-checkmark-outline' });
  },

  onRejected({ id, payload }, rejection) {
    splitPickOutbox.remove(id);
    changePickCount(payload.pickedId, -1);
    if (rejection.reason === 'userUnavailable') {
      // An invisible user leaves Split, and stays available elsewhere.
      removeSplitPairsOf([payload.pickedId]);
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
  if (useSplitStore.getState().pickCounts[pickedId] === SPLIT_UNLOCK_PICK_COUNT) removeSplitPairsOf([pickedId], pairId);
  playHaptic('impact');
  splitPickOutbox.enqueue({ pairId, pickedId }, pairId);
  setTimeout(() => removeSplitPair(pairId), PICK_FEEDBACK_MS);
}
