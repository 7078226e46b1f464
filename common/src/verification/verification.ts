import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { DAY_MS } from '../time';

export const VERIFICATION_RETRIES_PER_DAY = 5;
export const CHALLENGE_POSE_COUNT = 4;

/** `left` and `right` are the user's own. Frames are not mirrored. */
export const headPoseSchema = z.enum(['front', 'left', 'right']);

export type HeadPose = z.infer<typeof headPoseSchema>;

/** `depth` adds a depth grid to the selfie frames. */
export const verificationMethodSchema = z.enum(['selfie', 'depth']);

export type VerificationMethod = z.infer<typeof verificationMethodSchema>;

export const DEPTH_GRID_SIZE = 32;

/** Row-major distances in mm over the central square of the depth sensor. 0 means no measurement. */
export const depthGridSchema = z.array(z.number().int().min(0).max(65535)).length(DEPTH_GRID_SIZE ** 2);

export type DepthGrid = z.infer<typeof depthGridSchema>;

const verificationFailureSchema = z.enum([
  'noFace',
  'multipleFaces',
  'faceTooSmall',
  'tooDark',
  'blurred',
  'wrongPose',
  'noDepthRelief',
  // The check did not finish. It does not count as a retry.
  'interrupted',
]);

export type VerificationFailure = z.infer<typeof verificationFailureSchema>;

export const verificationChallengeSchema = z.object({
  id: idSchema,
  method: verificationMethodSchema,
  poses: z.array(headPoseSchema),
  expiresAt: timestampSchema,
});

export type VerificationChallenge = z.infer<typeof verificationChallengeSchema>;

/** verifications/{userId}. Read by its owner; written only by the server. It holds no face data. */
export const verificationSchema = z.object({
  userId: idSchema,
  /** The challenge that was issued and not yet submitted. */
  challenge: verificationChallengeSchema.nullable(),
  submittedChallengeId: idSchema.nullable(),
  /** Set while a check runs. */
  pendingSince: timestampSchema.nullable(),
  /** The result of the most recent check, if it failed. */
  failure: verificationFailureSchema.nullable(),
  /** True once a depth scan has failed the check. Every later challenge then uses the selfie alone. */
  hasDepthCheckFailed: z.boolean().default(false),
  retryTimes: z.array(timestampSchema),
});

export type Verification = z.infer<typeof verificationSchema>;

export function getRecentRetryTimes(retryTimes: readonly number[], now: number): number[] {
  return retryTimes.filter((retryTime) => now - retryTime < DAY_MS);
}

interface RetryAllowance {
  remainingCount: number;
  /** The time of the next possible retry, or null while remainingCount is positive. */
  availableAt: number | null;
}

/** Retries are counted over a sliding window of 24 hours. */
export function getRetryAllowance(retryTimes: readonly number[], now: number): RetryAllowance {
  const recentTimes = getRecentRetryTimes(retryTimes, now);
  const remainingCount = Math.max(0, VERIFICATION_RETRIES_PER_DAY - recentTimes.length);
  return { remainingCount, availableAt: remainingCount > 0 ? null : Math.min(...recentTimes) + DAY_MS };
}
