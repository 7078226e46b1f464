import type { Services } from '@nearlight/client/src/services/services';
import { deviceDepthScanner } from '@nearlight/client/src/services/verification/deviceDepthScanner';
import { deviceSelfieCamera } from '@nearlight/client/src/services/verification/deviceSelfieCamera';
import type { Fakes } from './createDevServices';

/** Delegates to the fakes or to the device's camera and depth sensor, as selected in the dev menu. */
export function createSelectedVerificationDevices(fakes: Fakes): Pick<Services, 'selfieCamera' | 'depthScanner'> {
  const usesDevice = () => fakes.selfieCamera.useStore.getState().subject === null;
  const getCamera = () => (usesDevice() ? deviceSelfieCamera : fakes.selfieCamera);
  const getScanner = () => (usesDevice() ? deviceDepthScanner : fakes.depthScanner);

  return {
    selfieCamera: {
      requestPermission: () => getCamera().requestPermission(),
      get Preview() {
        return getCamera().Preview;
      },
    },
    depthScanner: {
      isAvailable: () => getScanner().isAvailable(),
      scanDepthGrid: () => getScanner().scanDepthGrid(),
    },
  };
}
