import type { Spark } from '@nearlight/common';
import { removeUserFromCaches } from '../../core/accountStore';
import { hasErrorReason, SessionEndedError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { openConversation } from '../../navigation/openConversation';
import { removeReceivedSpark } from '../../stores/sparks/sparksStore';
import { playBurst } from './sparkFeedback';

export type SparkAnswer = 'accept' | 'decline';

/** Accepting opens the chat. Reports a failure to the user itself. */
export async function answerSpark({ id: sparkId, fromId }: Spark, answer: SparkAnswer): Promise<void> {
  try {
    if (answer === 'accept') {
      const { chatId } = await callApi('acceptSpark', { sparkId });
      playBurst('accepted');
      openConversation(chatId);
    } else {
      await callApi('declineSpark', { sparkId });
      showToast(i18n.t('sparks.toast.declined'));
    }
    removeReceivedSpark(sparkId);
  } catch (error) {
    if (error instanceof SessionEndedError) return;
    if (hasErrorReason(error, 'userUnavailable')) removeUserFromCaches(fromId);
    if (hasErrorReason(error, 'sparkNotPending')) removeReceivedSpark(sparkId);
    showToast(getErrorText(error), { tone: 'error' });
  }
}
