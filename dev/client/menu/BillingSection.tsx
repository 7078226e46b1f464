import { ChoiceRow, ListRow, RowGroup, SwitchRow } from '@nearlight/client/src/components/shared';
import { showToast } from '@nearlight/client/src/core/toastStore';
import { useStore } from 'zustand';
import type { DevMenuSectionProps } from './sectionProps';

const OUTCOMES = [
  { outcome: 'success', title: 'Succeeds' },
  { outcome: 'cancel', title: 'Is cancelled' },
  { outcome: 'failure', title: 'Fails' },
  { outcome: 'delay', title: 'Waits for payment' },
] as const;

const CHANGES = [
  { change: 'renew', title: 'Renew the subscription' },
  { change: 'cancel', title: 'Turn off its renewal' },
  { change: 'expire', title: 'Expire the subscription' },
  { change: 'refund', title: 'Refund the last purchase' },
] as const;

export function BillingSection({ fakes: { billing }, closeMenu }: DevMenuSectionProps) {
  const { purchaseOutcome, catalogOutcome } = useStore(billing.state);

  function runStoreEvent(sendEvent: () => Promise<boolean | void>) {
    closeMenu();
    sendEvent().then(
      (hasPurchase) => hasPurchase === false && showToast('Buy something in the Store first', { tone: 'error' }),
      (error: unknown) => showToast(String(error), { tone: 'error' }),
    );
  }

  return (
    <>
      <RowGroup title="The next purchase">
        {OUTCOMES.map(({ outcome, title }) => (
          <ChoiceRow
            key={outcome}
            title={title}
            isSelected={outcome === purchaseOutcome}
            onPress={() => billing.state.setState({ purchaseOutcome: outcome })}
          />
        ))}
      </RowGroup>
      <RowGroup title="App store">
        <SwitchRow
          title="Unavailable"
          value={catalogOutcome === 'failure'}
          onValueChange={(isOn) => billing.state.setState({ catalogOutcome: isOn ? 'failure' : 'success' })}
        />
        <ListRow title="Complete waiting payments" onPress={() => runStoreEvent(billing.completeDelayedPayments)} />
        <ListRow title="Decline waiting payments" onPress={() => runStoreEvent(billing.declineDelayedPayments)} />
        {CHANGES.map(({ change, title }) => (
          <ListRow key={change} title={title} onPress={() => runStoreEvent(() => billing.changePurchase(change))} />
        ))}
      </RowGroup>
    </>
  );
}
