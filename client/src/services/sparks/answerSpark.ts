import type { Spark } from '@nearlight/common';
import { hasErrorReason, SessionEndedError } from '../../core/apiErrors';
import { markUserUnavailable } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { openConversation } from '../../navigation/openConversation';
import { receivedSparkList } from './sparkLists';
import { playBurst } from './sparkPresenter';

export type SparkAnswer = 'accept' | 'decline';

/** Accepting opens the chat. Reports a failure to the user itself. */
export async function answerSpark({ id: sparkId, fromId }: Spark, answer: SparkAnswer): Promise<void> {
  const removeSpark = () => receivedSparkList.removeItems(({ id }) => id === sparkId);
  try {
    if (answer === 'accept') {
      const { chatId } = await callApi('acceptSpark', { sparkId });
      playBurst('accepted');
      openConversation(chatId);
    } else {
      await callApi('declineSpark', { sparkId });
      showToast(i18n.t('sparks.toast.declined'));
    }
    removeSpark();
  } catch (error) {
    if (error instanceof SessionEndedError) return;
    if (hasErrorReason(error, 'userUnavailable')) markUserUnavailable(fromId);
    if (hasErrorReason(error, 'sparkNotPending')) removeSpark();
    showToast(getErrorText(error), { tone: 'error' });
  }
}
