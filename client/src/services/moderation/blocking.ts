import { idSchema } from '@nearlight/common';
import { StackActions } from '@react-navigation/native';
import * as z from 'zod';
import { removeUserFromCaches } from '../../core/accountStore';
import { callApi } from '../../core/callApi';
import { getRejectionText } from '../../core/errorText';
import { createOutbox } from '../../core/outbox';
import { showToast } from '../../core/toastStore';
import { navigationRef } from '../../navigation/navigationRef';
import type { SafetyTarget } from '../../stores/moderation/safetySheetStore';
import { requestProfileCards } from '../../stores/profile/profileCardStore';
import { discardUnsentItems } from './discardUnsentItems';

export const blockOutbox = createOutbox({
  name: 'blockOutbox',
  payloadSchema: z.object({ userId: idSchema, name: z.string() }),

  async send({ id, payload: { userId } }) {
    await callApi('blockUser', { userId }, { requestId: id });
    // A response that was in flight at the time of the block may have stored the user again.
    removeUserFromCaches(userId);
  },

  onRejected({ id, payload }, rejection) {
    blockOutbox.remove(id);
    requestProfileCards([payload.userId], 0);
    showToast(getRejectionText(rejection), { tone: 'error' });
  },
});

/** Leaves the user's profile and conversation, which have nothing left to show. */
function closeScreensOfUser({ userId, chatId }: SafetyTarget): void {
  if (!navigationRef.isReady()) return;
  const routes = navigationRef.getRootState()?.routes ?? [];
  const index = routes.findIndex(({ params }) =>
    Object.values(params ?? {}).some((value) => value === userId || (chatId !== undefined && value === chatId)),
  );
  if (index > 0) navigationRef.dispatch(StackActions.pop(routes.length - index));
}

/** Hides the user on this device at once, offline too. The outbox delivers the block. */
export function blockUser(target: SafetyTarget, name: string): void {
  blockOutbox.enqueue({ userId: target.userId, name });
  closeScreensOfUser(target);
  discardUnsentItems(target.userId);
  removeUserFromCaches(target.userId);
}

export async function unblockUser(userId: string): Promise<void> {
  await callApi('unblockUser', { userId });
  requestProfileCards([userId], 0);
}

export async function unmatchUser(target: SafetyTarget, chatId: string): Promise<void> {
  await callApi('unmatchUser', { chatId });
  closeScreensOfUser(target);
  discardUnsentItems(target.userId);
  removeUserFromCaches(target.userId);
}
