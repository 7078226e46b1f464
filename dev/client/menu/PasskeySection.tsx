import { ChoiceRow, RowGroup } from '@nearlight/client/src/components/shared';
import { useDevSettings, type DevSettings } from '../devSettings';

const OPTIONS: { mode: DevSettings['passkeyMode']; title: string; subtitle: string }[] = [
  { mode: 'fake', title: 'Simulated', subtitle: 'Confirms every prompt at once' },
  { mode: 'device', title: 'The browser’s own', subtitle: 'Works only on localhost' },
  { mode: 'unsupported', title: 'Not supported', subtitle: 'As on Android 8 and older' },
];

export function PasskeySection() {
  const selectedMode = useDevSettings((settings) => settings.passkeyMode);

  return (
    <RowGroup title="Passkeys">
      {OPTIONS.map(({ mode, ...texts }) => (
        <ChoiceRow
          key={mode}
          {...texts}
          isSelected={mode === selectedMode}
          onPress={() => useDevSettings.setState({ passkeyMode: mode })}
        />
      ))}
    </RowGroup>
  );
}
