import type { Spark } from '@nearlight/common';
import { getErrorText } from '../../locales/errorText';
import { i18n } from '../../locales/i18n';
import { openConversation } from '../../navigation/openConversation';
import { removeUserFromCaches } from '../../stores/accountStore';
import { removeReceivedSpark } from '../../stores/sparksStore';
import { showToast } from '../../stores/toastStore';
import { hasErrorReason, SessionEndedError } from '../apiErrors';
import { callApi } from '../callApi';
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
