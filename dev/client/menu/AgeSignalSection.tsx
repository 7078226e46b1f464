import { ChoiceRow, RowGroup } from '@nearlight/client/src/components/shared';
import { useStore } from 'zustand';
import type { FakeAgeSignalState } from '../FakeAgeSignal';
import type { DevMenuSectionProps } from './sectionProps';

const OPTIONS: { response: FakeAgeSignalState['response']; title: string; subtitle: string }[] = [
  { response: 'none', title: 'Adult, or not shared', subtitle: 'The typed birth date decides' },
  { response: 'minor', title: '13 to 15', subtitle: 'Blocks the account at the age gate' },
  { response: 'error', title: 'Store unavailable', subtitle: 'Counts as not shared' },
];

export function AgeSignalSection({ fakes }: DevMenuSectionProps) {
  const selectedResponse = useStore(fakes.ageSignal, (state) => state.response);

  return (
    <RowGroup title="Store age signal">
      {OPTIONS.map(({ response, ...texts }) => (
        <ChoiceRow
          key={response}
          {...texts}
          isSelected={response === selectedResponse}
          onPress={() => fakes.ageSignal.setState({ response })}
        />
      ))}
    </RowGroup>
  );
}
