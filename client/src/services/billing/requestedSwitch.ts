import { hasFeature } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { getNow } from '../../core/clock';
import { getRejectionText } from '../../core/errorText';
import { createOutbox } from '../../core/outbox';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { showToast } from '../../core/toastStore';
import { useSessionStore } from '../../stores/account/sessionStore';
import { paidSwitchSchema, usePurchaseStore, type PaidSwitch } from '../../stores/billing/purchaseStore';

const switchOutbox = createOutbox<PaidSwitch>({
  name: 'requestedSwitchOutbox',
  payloadSchema: paidSwitchSchema,
  getOrderKey: (paidSwitch) => paidSwitch,

  async send({ payload: paidSwitch }) {
    await callApi('updatePaidSettings', { [paidSwitch]: true });
  },

  onRejected({ id }, rejection) {
    switchOutbox.remove(id);
    showToast(getRejectionText(rejection), { tone: 'error' });
  },
});

export function isSwitchIncluded(paidSwitch: PaidSwitch): boolean {
  const { user } = useSessionStore.getState();
  return user !== null && hasFeature(user, paidSwitch, getNow());
}

function applyRequestedSwitch(): void {
  const { requestedSwitch } = usePurchaseStore.getState();
  if (requestedSwitch === null || !isSwitchIncluded(requestedSwitch)) return;
  switchOutbox.enqueue(requestedSwitch);
  usePurchaseStore.setState({ requestedSwitch: null });
}

/** Follows the user's plan, not the purchase, because a delayed one can be granted while the app is closed. */
export function startRequestedSwitchSync(): Unsubscribe {
  applyRequestedSwitch();
  return combineSubscriptions([switchOutbox.start(), useSessionStore.subscribe(applyRequestedSwitch)]);
}
