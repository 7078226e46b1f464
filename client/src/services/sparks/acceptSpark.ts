import type { Spark } from '@nearlight/common';
import { hasErrorReason, SessionEndedError } from '../../core/apiErrors';
import { markUserUnavailable } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { openConversation } from '../../navigation/openConversation';
import { removeReceivedSpark } from './sparkLists';
import { playBurst } from './sparkPresenter';

/** Opens the Spark's chat, or shows the error as a toast. */
export async function acceptSpark({ id: sparkId, fromId }: Spark): Promise<void> {
  try {
    const { chatId } = await callApi('acceptSpark', { sparkId });
    playBurst('accepted');
    openConversation(chatId);
    removeReceivedSpark(sparkId);
  } catch (error) {
    if (error instanceof SessionEndedError) return;
    if (hasErrorReason(error, 'userUnavailable')) markUserUnavailable(fromId);
    if (hasErrorReason(error, 'sparkNotPending')) removeReceivedSpark(sparkId);
    showToast(getErrorText(error), { tone: 'error' });
  }
}
