import { Platform } from 'react-native';
import { storeBillingModule } from '../../../modules/store-billing';
import { createStoreBilling } from './createStoreBilling';

/** Null in a build without the native module. */
export const deviceBilling =
  storeBillingModule && createStoreBilling(storeBillingModule, Platform.OS === 'ios' ? 'appStore' : 'googlePlay');
