import { i18n } from '../../locales/i18n';
import { showToast } from '../../stores/toastStore';
import { hasErrorReason, SessionEndedError } from '../apiErrors';
import { callApi } from '../callApi';
import { signOut } from '../signOut';

export async function deleteAccount(confirmation: string): Promise<void> {
  try {
    await callApi('deleteAccount', { confirmation });
    await signOut();
  } catch (error) {
    // A retry fails with accountDeleted. SessionEndedError means that the user document's listener signed out first.
    if (hasErrorReason(error, 'accountDeleted')) await signOut();
    else if (!(error instanceof SessionEndedError)) throw error;
  }
  showToast(i18n.t('account.deletion.done'));
}
