import type { VerificationMethod } from '@nearlight/common';
import { useCallback, useEffect, useRef, useState } from 'react';
import { playHaptic } from '../../core/haptics';
import { logError } from '../../core/logError';
import { getServices } from '../../services/services';
import type { SelfiePreviewHandle } from '../../services/verification/SelfieCamera';
import { addFrame, discardCapture, startCapture, submitCapture } from '../../services/verification/verificationFlow';
import { selectCurrentPose, useVerificationStore } from '../../stores/verification/verificationStore';
import { useAction } from '../shared/useAction';

export type CaptureProblem = { kind: 'permissionDenied' | 'cameraFailed' } | { kind: 'requestFailed'; error: unknown };

async function prepareCapture(method: VerificationMethod, onProblem: (problem: CaptureProblem) => void): Promise<void> {
  discardCapture();
  try {
    if ((await getServices().selfieCamera.requestPermission()) === 'denied') onProblem({ kind: 'permissionDenied' });
    else await startCapture(method);
  } catch (error) {
    onProblem({ kind: 'requestFailed', error });
  }
}

/** Runs one capture: permission, challenge, a frame for each pose, the depth scan if there is one, and the submission. */
export function useSelfieCapture(onSubmitted: () => void) {
  const { depthScanner } = getServices();
  const capture = useVerificationStore((state) => state.capture);
  const pose = useVerificationStore(selectCurrentPose);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const previewRef = useRef<SelfiePreviewHandle>(null);
  const methodRef = useRef<VerificationMethod>(depthScanner.isAvailable() ? 'depth' : 'selfie');

  useEffect(() => {
    void prepareCapture(methodRef.current, setProblem);
    return discardCapture;
  }, []);

  const handleCameraReady = useCallback(() => setIsCameraReady(true), [setIsCameraReady]);
  const handleCameraError = useCallback(
    (error: unknown) => {
      logError('The camera failed.', error);
      setProblem({ kind: 'cameraFailed' });
    },
    [setProblem],
  );

  function restartCapture() {
    setProblem(null);
    setIsCameraReady(false);
    void prepareCapture(methodRef.current, setProblem);
  }

  async function captureFrame() {
    if (previewRef.current === null) return;
    addFrame(await previewRef.current.captureFrame());
    playHaptic('impact');
    const isComplete =
      capture?.challenge.method === 'selfie' && selectCurrentPose(useVerificationStore.getState()) === null;
    if (isComplete && submitCapture(null)) onSubmitted();
  }

  async function scanDepth() {
    try {
      if (submitCapture(await depthScanner.scanDepthGrid())) onSubmitted();
    } catch (error) {
      // A broken depth sensor must not make verification impossible.
      methodRef.current = 'selfie';
      throw error;
    }
  }

  const shutter = useAction(() => (pose === null ? scanDepth() : captureFrame()).catch(handleCameraError));
  const previewProps = { ref: previewRef, onReady: handleCameraReady, onError: handleCameraError };
  return { capture, pose, problem, isCameraReady, shutter, previewProps, restartCapture };
}
