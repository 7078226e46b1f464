import { SECOND_MS, verificationSchema, type DepthGrid, type VerificationMethod } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { logError } from '../../core/logError';
import { subscribeToDocument, type Unsubscribe } from '../../core/subscriptions';
import { useVerificationStore, type Submission } from '../../stores/verification/verificationStore';
import { getServices } from '../services';

/** Includes the cold start of a function that loads the face model. */
const CHECK_TIMEOUT_MS = 60 * SECOND_MS;

export function subscribeToVerification(userId: string): Unsubscribe {
  return subscribeToDocument(`verifications/${userId}`, verificationSchema, (verification) => {
    const { submission } = useVerificationStore.getState();
    // The server has the submission, even if its response is lost.
    const isSubmitted = submission?.challenge.id === verification?.submittedChallengeId;
    useVerificationStore.setState({ verification, submission: isSubmitted ? null : submission });
  });
}

export async function startCapture(method: VerificationMethod): Promise<void> {
  const { challenge } = await callApi('startVerification', { method });
  useVerificationStore.setState({ capture: { challenge, frames: [] } });
}

export function addFrame(frame: Uint8Array): void {
  useVerificationStore.setState(({ capture }) => ({
    capture: capture && { ...capture, frames: [...capture.frames, frame] },
  }));
}

export function discardCapture(): void {
  useVerificationStore.setState({ capture: null });
}

/** Discards the frames. The server's cleanup job deletes an uploaded one if this request fails. */
export function discardSubmission(): void {
  const frameKeys = useVerificationStore.getState().submission?.frameKeys ?? [];
  useVerificationStore.setState({ submission: null });
  for (const key of frameKeys) {
    getServices()
      .mediaStore.delete(key)
      .catch((error: unknown) => logError('Deleting a verification frame failed.', error));
  }
}

/** Uploads the frames that remain and runs the check. A failure is stored on the submission, for another call. */
export async function sendSubmission(): Promise<void> {
  const { submission } = useVerificationStore.getState();
  if (submission === null) return;
  const { challenge, frames, depthGrid } = submission;
  const updateSubmission = (change: Partial<Submission>) =>
    useVerificationStore.setState(({ submission: current }) => ({
      submission: current?.challenge === challenge ? { ...current, ...change } : current,
    }));

  updateSubmission({ error: null });
  let { frameKeys } = submission;
  try {
    for (const frame of frames.slice(frameKeys.length)) {
      frameKeys = [...frameKeys, await getServices().mediaStore.put(frame, 'verification')];
      updateSubmission({ frameKeys });
    }
    const request = { challengeId: challenge.id, frameKeys, depthGrid };
    const { verification } = await callApi('submitVerification', request, { timeoutMs: CHECK_TIMEOUT_MS });
    // Once the listener has delivered this check, its document is at least as new as the response.
    useVerificationStore.setState((state) =>
      state.submission?.challenge === challenge ? { verification, submission: null } : state,
    );
  } catch (error) {
    updateSubmission({ error });
  }
}

/** Returns false if the capture was discarded meanwhile. The submission continues after its screen has closed. */
export function submitCapture(depthGrid: DepthGrid | null): boolean {
  const { capture } = useVerificationStore.getState();
  if (capture === null) return false;
  useVerificationStore.setState({ submission: { ...capture, depthGrid, frameKeys: [], error: null } });
  void sendSubmission();
  return true;
}
