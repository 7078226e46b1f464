import { useCallback, useEffect, useRef, useState } from 'react';
import { playHaptic } from '../components/shared';
import { logError } from '../services/logError';
import { getServices } from '../services/services';
import type { SelfiePreviewHandle } from '../services/verification/SelfieCamera';
import { addFrame, discardCapture, startCapture, submitCapture } from '../services/verification/verificationFlow';
import { selectCurrentPose, useVerificationStore } from '../stores/verificationStore';
import { useAction } from './useAction';

export type CaptureProblem = { kind: 'permissionDenied' | 'cameraFailed' } | { kind: 'requestFailed'; error: unknown };

async function prepareCapture(): Promise<CaptureProblem | null> {
  try {
    if ((await getServices().selfieCamera.requestPermission()) === 'denied') return { kind: 'permissionDenied' };
    await startCapture();
    return null;
  } catch (error) {
    return { kind: 'requestFailed', error };
  }
}

/** Runs one capture: permission, challenge, a frame for each pose, the depth scan if there is one, and the submission. */
export function useSelfieCapture(onSubmitted: () => void) {
  const capture = useVerificationStore((state) => state.capture);
  const pose = useVerificationStore(selectCurrentPose);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const previewRef = useRef<SelfiePreviewHandle>(null);

  useEffect(() => {
    void prepareCapture().then(setProblem);
    return discardCapture;
  }, []);

  const reportCameraError = useCallback((error: unknown) => {
    logError('The camera failed.', error);
    setProblem({ kind: 'cameraFailed' });
  }, []);

  function restartCapture() {
    discardCapture();
    setProblem(null);
    setIsCameraReady(false);
    void prepareCapture().then(setProblem);
  }

  async function captureStep() {
    if (pose === null) {
      submitCapture(await getServices().depthScanner.scanDepthGrid());
      return onSubmitted();
    }
    if (previewRef.current === null) return;
    addFrame(await previewRef.current.captureFrame());
    playHaptic('impact');
    if (selectCurrentPose(useVerificationStore.getState()) === null && capture?.challenge.method === 'selfie') {
      submitCapture(null);
      onSubmitted();
    }
  }

  const shutter = useAction(() => captureStep().catch(reportCameraError));
  const previewProps = {
    ref: previewRef,
    onReady: useCallback(() => setIsCameraReady(true), []),
    onError: reportCameraError,
  };
  return { capture, pose, problem, isCameraReady, shutter, previewProps, restartCapture };
}
