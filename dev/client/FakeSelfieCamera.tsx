import { HeadFigure } from '@nearlight/client/src/components/verification/HeadFigure';
import type {
  CameraPermission,
  SelfieCamera,
  SelfiePreviewProps,
} from '@nearlight/client/src/services/verification/SelfieCamera';
import { selectCurrentPose, useVerificationStore } from '@nearlight/client/src/stores/verification/verificationStore';
import { toByteArray } from 'base64-js';
import { useEffect, useImperativeHandle } from 'react';
import { create } from 'zustand';
import { callDevServer, type SelfieSubject } from '../devApi';
import { DEV_HOST } from './devHost';

export interface FakeSelfieCameraState {
  /** The content of the frames. Null selects the device's camera in the dev app. */
  subject: SelfieSubject | null;
  permission: CameraPermission;
  isBroken: boolean;
}

export const DEFAULT_CAMERA_STATE: FakeSelfieCameraState = {
  subject: 'cooperative',
  permission: 'granted',
  isBroken: false,
};

/** Its frames are real photographs from the dev server, so the real face check runs on them. */
export function createFakeSelfieCamera() {
  const useStore = create(() => DEFAULT_CAMERA_STATE);

  function Preview({ ref, onReady, onError }: SelfiePreviewProps) {
    const pose = useVerificationStore(selectCurrentPose) ?? 'front';

    useEffect(() => {
      if (useStore.getState().isBroken) onError(new Error('The fake camera has isBroken=true.'));
      else onReady();
    }, [onReady, onError]);

    useImperativeHandle(ref, () => ({
      async captureFrame() {
        const subject = useStore.getState().subject ?? 'cooperative';
        return toByteArray(await callDevServer(DEV_HOST, 'getSelfieFrame', { pose, subject }));
      },
    }));

    return <HeadFigure pose={pose} size={190} />;
  }

  const camera: SelfieCamera = { requestPermission: async () => useStore.getState().permission, Preview };
  return { ...camera, useStore, setState: useStore.setState };
}
