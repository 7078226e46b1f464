import { ChoiceRow, RowGroup } from '@nearlight/client/src/components/shared';
import type { FakeDepthScannerState } from '../FakeDepthScanner';
import { DEFAULT_CAMERA_STATE, type FakeSelfieCameraState } from '../FakeSelfieCamera';
import type { DevMenuSectionProps } from './sectionProps';

const OPTIONS: ({ title: string } & Partial<FakeSelfieCameraState & FakeDepthScannerState>)[] = [
  { title: 'A face that turns as asked' },
  { title: 'The same, with a 3D scan', surface: 'head' },
  { title: 'A flat 3D scan', surface: 'plane' },
  { title: 'One still photo', subject: 'stillPhoto' },
  { title: 'A blurred face', subject: 'blurred' },
  { title: 'No face', subject: 'noFace' },
  { title: 'Permission denied', permission: 'denied' },
  { title: 'Camera fails', isBroken: true },
  { title: 'This device’s camera', subject: null },
];

export function VerificationSection({ fakes: { selfieCamera, depthScanner } }: DevMenuSectionProps) {
  const selectedState = JSON.stringify([selfieCamera.useStore(), depthScanner.useStore().surface]);

  return (
    <RowGroup title="Verification camera" footnote="The real face check runs on every option.">
      {OPTIONS.map(({ title, surface = null, ...cameraOverrides }) => {
        const cameraState = { ...DEFAULT_CAMERA_STATE, ...cameraOverrides };
        return (
          <ChoiceRow
            key={title}
            title={title}
            isSelected={JSON.stringify([cameraState, surface]) === selectedState}
            onPress={() => {
              selfieCamera.setState(cameraState);
              depthScanner.setState({ surface });
            }}
          />
        );
      })}
    </RowGroup>
  );
}
