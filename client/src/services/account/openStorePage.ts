import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { getServices } from '../services';

/** Opens Nearlight's page in the phone's app store. */
export function openStorePage(): void {
  const url =
    Platform.OS === 'android'
      ? `https://play.google.com/store/apps/details?id=${Constants.expoConfig?.android?.package}`
      : `https://apps.apple.com/app/id${getServices().config.appStoreId}`;
  Linking.openURL(url).catch(() => showToast(i18n.t('core.update.storeUnavailable'), { tone: 'error' }));
}
