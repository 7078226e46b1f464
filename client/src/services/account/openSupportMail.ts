import { Linking } from 'react-native';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { getServices } from '../services';

/** Opens the mail app. Shows the address instead on a phone that has none. */
export function openSupportMail(): void {
  const { supportEmail } = getServices().config;
  Linking.openURL(`mailto:${supportEmail}`).catch(() =>
    showToast(i18n.t('account.noMailApp', { supportEmail }), { icon: 'mail' }),
  );
}
