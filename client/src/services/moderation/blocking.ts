import { idSchema } from '@nearlight/common';
import * as z from 'zod';
import { checkAvailability, markUserUnavailable, useAvailabilityStore } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { getRejectionText } from '../../core/errorText';
import { createOutbox } from '../../core/outbox';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { showToast } from '../../core/toastStore';
import { closeScreensOfUser } from '../../navigation/closeScreensOfUser';
import type { SafetyTarget } from '../../stores/moderation/safetySheetStore';
import { blockedList } from './blockedList';
import { discardUnsentItems } from './discardUnsentItems';

export const blockOutbox = createOutbox({
  name: 'blockOutbox',
  unsentKind: 'blocks',
  payloadSchema: z.object({ userId: idSchema, name: z.string() }),
  getOrderKey: ({ userId }) => userId,

  async send({ id, payload: { userId } }) {
    await callApi('blockUser', { userId }, { requestId: id });
    // The new mark outlasts the responses that are in flight now.
    markUserUnavailable(userId, { isBlocked: true });
  },

  onRejected({ id, payload }, rejection) {
    blockOutbox.remove(id);
    checkAvailability(payload.userId);
    showToast(getRejectionText(rejection), { tone: 'error' });
  },
});

function syncQueuedBlocks(): void {
  const { entries } = blockOutbox.useStore.getState();
  useAvailabilityStore.setState({ queuedBlockIds: entries.map(({ payload }) => payload.userId) });
}

export function startBlocking(): Unsubscribe {
  syncQueuedBlocks();
  return combineSubscriptions([blockOutbox.useStore.subscribe(syncQueuedBlocks), blockOutbox.start()]);
}

function removeUser({ userId, chatId }: SafetyTarget): void {
  closeScreensOfUser(userId, chatId);
  discardUnsentItems(userId);
  markUserUnavailable(userId, { isBlocked: true });
}

/** Hides the user on this device at once, offline too. The outbox delivers the block. */
export function blockUser(target: SafetyTarget, name: string): void {
  blockOutbox.enqueue({ userId: target.userId, name });
  removeUser(target);
}

export async function unblockUser(userId: string): Promise<void> {
  await callApi('unblockUser', { userId });
  blockedList.removeItems(({ blockedId }) => blockedId === userId);
  checkAvailability(userId);
}

export async function unmatchUser(target: SafetyTarget, chatId: string): Promise<void> {
  await callApi('unmatchUser', { chatId });
  removeUser(target);
}
