import { idSchema } from '@nearlight/common';
import { StackActions } from '@react-navigation/native';
import * as z from 'zod';
import { getRefusalText } from '../../locales/errorText';
import { navigationRef } from '../../navigation/navigationRef';
import { removeUserFromCaches } from '../../stores/accountStore';
import { createOutbox } from '../../stores/outbox';
import { requestProfileCards } from '../../stores/profileCardStore';
import type { SafetyTarget } from '../../stores/safetySheetStore';
import { showToast } from '../../stores/toastStore';
import { callApi } from '../callApi';
import { discardUnsentItems } from '../discardUnsentItems';

export const blockOutbox = createOutbox({
  name: 'blockOutbox',
  payloadSchema: z.object({ userId: idSchema, name: z.string() }),

  async send({ id, payload: { userId } }) {
    await callApi('blockUser', { userId }, { requestId: id });
    // A response that was in flight at the time of the block may have stored the user again.
    removeUserFromCaches(userId);
  },

  onRefused({ id, payload }, refusal) {
    blockOutbox.remove(id);
    requestProfileCards([payload.userId], 0);
    showToast(getRefusalText(refusal), { tone: 'error' });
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
