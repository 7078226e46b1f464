import * as z from 'zod';
import { emptySchema } from '../api/primitives';
import { localeSchema } from '../account/preferences';
import { timeZoneSchema } from '../time';
import { emailAddressSchema, signInCodeSchema } from './credentials';
import { passkeyEndpoints, passkeyErrorReasons } from './passkeys';

export const authEndpoints = {
  ...passkeyEndpoints,
  requestSignInCode: {
    request: z.object({ email: emailAddressSchema, locale: localeSchema }),
    response: emptySchema,
  },
  verifySignInCode: {
    request: z.object({ email: emailAddressSchema, code: signInCodeSchema, timeZone: timeZoneSchema }),
    response: z.object({ customToken: z.string() }),
  },
};

export const authErrorReasons = [
  'codeInvalid',
  'codeExpired',
  'codeAttemptsExceeded',
  'mailRejected',
  ...passkeyErrorReasons,
] as const;
