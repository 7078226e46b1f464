import { idSchema, SECOND_MS, type Spark } from '@nearlight/common';
import * as z from 'zod';
import { callApi } from '../../core/callApi';
import { getNow } from '../../core/clock';
import { createOutbox } from '../../core/outbox';
import type { OutboxState } from '../../core/outboxProcessor';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { getCachedCard } from '../../stores/profile/profileCardStore';
import { removeDismissedUser } from '../pulse/dismissals';
import { removeReceivedSpark } from './sparkLists';

const UNDO_DURATION_MS = 5 * SECOND_MS;

/** The margin lets a press on Undo in the toast's last frame take effect. */
const SEND_DELAY_MS = UNDO_DURATION_MS + SECOND_MS / 2;

const declineSchema = z.object({ sparkId: idSchema, fromId: idSchema });

export function selectIsDeclined({ entries }: OutboxState<z.infer<typeof declineSchema>>, sparkId: string): boolean {
  return entries.some(({ payload }) => payload.sparkId === sparkId);
}

/** Holds each decline until its Undo has passed, so that the server, and with it the sender, learns nothing before. */
export const declineOutbox = createOutbox<z.infer<typeof declineSchema>>({
  name: 'declineOutbox',
  unsentKind: 'declines',
  payloadSchema: declineSchema,
  getOrderKey: ({ sparkId }) => sparkId,
  getHoldMs: ({ createdAt }) => Math.min(createdAt + SEND_DELAY_MS - getNow(), SEND_DELAY_MS),

  async send({ id, payload: { sparkId, fromId } }): Promise<void> {
    await callApi('declineSpark', { sparkId }, { requestId: id });
    removeReceivedSpark(sparkId);
    removeDismissedUser(fromId);
  },

  // The Spark has expired, been accepted on another device, or lost its sender, which its listener shows.
  onRejected({ id }): void {
    declineOutbox.remove(id);
  },
});

/** Takes the Spark out of the inbox at once, and offers Undo. */
export function declineSpark({ id: sparkId, fromId }: Spark): void {
  if (selectIsDeclined(declineOutbox.useStore.getState(), sparkId)) return;
  const entryId = declineOutbox.enqueue({ sparkId, fromId });
  const name = getCachedCard(fromId)?.displayName;
  const action = { label: i18n.t('sparks.action.undo'), onPress: () => declineOutbox.remove(entryId) };
  showToast(name === undefined ? i18n.t('sparks.toast.declinedUnnamed') : i18n.t('sparks.toast.declined', { name }), {
    action,
    durationMs: UNDO_DURATION_MS,
  });
}
