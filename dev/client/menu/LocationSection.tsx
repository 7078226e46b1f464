import { ChoiceRow, RowGroup } from '@nearlight/client/src/components/shared';
import { updateLocation } from '@nearlight/client/src/services/pulse/locationTracking';
import { getCellId } from '@nearlight/common';
import { callDevServer, DEMO_CITY_CENTRE } from '../../devApi';
import { DEV_HOST } from '../devHost';
import { useDevSettings, type DevSettings } from '../devSettings';

const OPTIONS: { title: string; fakeLocation: DevSettings['fakeLocation'] }[] = [
  { title: 'Demo city, centre', fakeLocation: { position: DEMO_CITY_CENTRE } },
  { title: 'Demo city, outskirts', fakeLocation: { position: { latitude: 52.43, longitude: 13.19 } } },
  { title: 'Far from everyone', fakeLocation: { position: { latitude: 54.68, longitude: 13.43 } } },
  { title: 'No position fix', fakeLocation: { position: null } },
  { title: 'Permission denied', fakeLocation: { permission: 'denied' } },
  { title: 'This device’s location', fakeLocation: null },
];

async function selectLocation(fakeLocation: DevSettings['fakeLocation']): Promise<void> {
  if (fakeLocation) await callDevServer(DEV_HOST, 'moveDemoCity', { cell: getCellId(DEMO_CITY_CENTRE) });
  useDevSettings.setState({ fakeLocation });
  await updateLocation();
}

export function LocationSection() {
  const selectedLocation = useDevSettings((settings) => settings.fakeLocation);

  return (
    <RowGroup title="Location" footnote="With this device’s location, the demo city moves there.">
      {OPTIONS.map(({ title, fakeLocation }) => (
        <ChoiceRow
          key={title}
          title={title}
          isSelected={JSON.stringify(fakeLocation) === JSON.stringify(selectedLocation)}
          onPress={() => void selectLocation(fakeLocation)}
        />
      ))}
    </RowGroup>
  );
}
