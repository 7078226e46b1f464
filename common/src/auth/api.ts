import * as z from 'zod';
import { emptySchema, idSchema } from '../api/primitives';
import { localeSchema } from '../account/preferences';
import { timeZoneSchema } from '../time';
import { emailAddressSchema, signInCodeSchema } from './credentials';
import { passkeyEndpoints, passkeyErrorReasons } from './passkeys';

/** A random id that a client sends with both calls. It reserves attempts that other callers' guesses do not use up. */
const requesterIdSchema = idSchema.optional();

export const authEndpoints = {
  ...passkeyEndpoints,
  requestSignInCode: {
    request: z.object({ email: emailAddressSchema, locale: localeSchema, requesterId: requesterIdSchema }),
    response: emptySchema,
  },
  verifySignInCode: {
    request: z.object({
      email: emailAddressSchema,
      code: signInCodeSchema,
      timeZone: timeZoneSchema,
      requesterId: requesterIdSchema,
      /** True rejects an address without an account with accountNotFound, instead of creating one. */
      requiresAccount: z.boolean().optional(),
    }),
    response: z.object({ customToken: z.string() }),
  },
};

export const authErrorReasons = [
  'codeInvalid',
  'codeExpired',
  'codeAttemptsExceeded',
  'mailRejected',
  'mailUnavailable',
  'accountNotFound',
  ...passkeyErrorReasons,
] as const;
