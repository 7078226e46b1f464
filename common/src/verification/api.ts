import * as z from 'zod';
import { idSchema } from '../api/primitives';
import { mediaKeySchema } from '../media';
import {
  CHALLENGE_POSE_COUNT,
  depthGridSchema,
  verificationChallengeSchema,
  verificationMethodSchema,
  verificationSchema,
} from './verification';

export const verificationEndpoints = {
  startVerification: {
    request: z.object({ method: verificationMethodSchema }),
    response: z.object({ challenge: verificationChallengeSchema }),
  },
  submitVerification: {
    request: z.object({
      challengeId: idSchema,
      /** Media keys, in the order of the challenge's poses. */
      frameKeys: z.array(mediaKeySchema).length(CHALLENGE_POSE_COUNT),
      depthGrid: depthGridSchema.nullable(),
    }),
    response: z.object({ verification: verificationSchema }),
  },
};

export const verificationErrorReasons = [
  'alreadyVerified',
  'verificationPending',
  'verificationRetriesUsed',
  // The challenge is unknown, replaced or expired.
  'challengeExpired',
] as const;
