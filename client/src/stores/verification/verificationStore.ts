import {
  verificationSchema,
  type DepthGrid,
  type HeadPose,
  type User,
  type Verification,
  type VerificationChallenge,
} from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

interface Capture {
  challenge: VerificationChallenge;
  frames: Uint8Array[];
}

export interface Submission extends Capture {
  depthGrid: DepthGrid | null;
  /** The keys of the frames that are uploaded. */
  frameKeys: string[];
  error: unknown;
}

interface VerificationState {
  verification: Verification | null;
  capture: Capture | null;
  submission: Submission | null;
}

/** Frames and media keys stay in memory: only the server's document is saved. */
export const useVerificationStore = createAccountStore<VerificationState>({
  name: 'verification',
  initialState: { verification: null, capture: null, submission: null },
  schema: z.object({ verification: verificationSchema.nullable() }),
});

/** Null before the challenge has arrived, and after the last frame. */
export function selectCurrentPose({ capture }: VerificationState): HeadPose | null {
  return capture?.challenge.poses[capture.frames.length] ?? null;
}

export type VerificationStatus = User['verificationState'] | 'uploading' | 'uploadFailed';

export function getVerificationStatus(user: User, { verification, submission }: VerificationState): VerificationStatus {
  if (user.verified) return 'verified';
  if (submission !== null) {
    if (submission.error !== null) return 'uploadFailed';
    return submission.frameKeys.length < submission.frames.length ? 'uploading' : 'pending';
  }
  if (!verification?.submittedChallengeId) return user.verificationState;
  // The two documents arrive separately, so a passed check reads as pending until the user document follows.
  return verification.failure === null ? 'pending' : 'failed';
}
