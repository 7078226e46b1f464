import type { StoreName } from '@nearlight/common';
import { Linking } from 'react-native';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';

const MANAGEMENT_URLS: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the store's own page, the only place where a subscription can be cancelled or resumed. */
export function openSubscriptionSettings(store: StoreName): void {
  Linking.openURL(MANAGEMENT_URLS[store]).catch(() =>
    showToast(i18n.t('billing.unavailable.message'), { tone: 'error' }),
  );
}
