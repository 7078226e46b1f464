import { hasErrorReason, SessionEndedError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { signOut } from './signOut';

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
