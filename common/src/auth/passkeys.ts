import * as z from 'zod';
import { emptySchema, timestampSchema } from '../api/primitives';
import { MINUTE_MS } from '../time';

export const MAX_PASSKEY_COUNT = 10;
export const PASSKEY_CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** COSE ids of ES256 and RS256. */
export const PASSKEY_ALGORITHM_IDS = [-7, -257];

function createBase64UrlSchema(maxLength: number) {
  return z.base64url().min(1).max(maxLength);
}

const challengeSchema = z.base64url().length(43);
// WebAuthn limits a credential id to 1,023 bytes.
const credentialIdSchema = createBase64UrlSchema(1364);
const responseFieldSchema = createBase64UrlSchema(8192);

export const passkeySchema = z.object({
  /** The SHA-256 of the credential id. */
  id: z.string().regex(/^[0-9a-f]{64}$/),
  /** The password manager that holds it, where it is a known one. */
  providerName: z.string().nullable(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});

export type Passkey = z.infer<typeof passkeySchema>;

export const passkeySignInOptionsSchema = z.object({ challenge: challengeSchema, relyingPartyId: z.string() });

export type PasskeySignInOptions = z.infer<typeof passkeySignInOptionsSchema>;

export const passkeyRegistrationOptionsSchema = passkeySignInOptionsSchema.extend({
  userHandle: z.base64url(),
  userName: z.string(),
  excludedCredentialIds: z.array(credentialIdSchema),
});

export type PasskeyRegistrationOptions = z.infer<typeof passkeyRegistrationOptionsSchema>;

export const passkeyAttestationSchema = z.object({
  credentialId: credentialIdSchema,
  clientDataJSON: responseFieldSchema,
  attestationObject: responseFieldSchema,
});

export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = z.object({
  credentialId: credentialIdSchema,
  clientDataJSON: responseFieldSchema,
  authenticatorData: responseFieldSchema,
  signature: responseFieldSchema,
});

export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const passkeyEndpoints = {
  startPasskeyRegistration: { request: emptySchema, response: passkeyRegistrationOptionsSchema },
  finishPasskeyRegistration: {
    request: z.object({ challenge: challengeSchema, attestation: passkeyAttestationSchema }),
    response: z.object({ passkey: passkeySchema }),
  },
  startPasskeySignIn: { request: emptySchema, response: passkeySignInOptionsSchema },
  /** Not repeatable, even with the same requestId: a repeat cannot be told from a replay. */
  finishPasskeySignIn: {
    request: z.object({ challenge: challengeSchema, assertion: passkeyAssertionSchema }),
    response: z.object({ customToken: z.string() }),
  },
  listPasskeys: { request: emptySchema, response: z.object({ passkeys: z.array(passkeySchema) }) },
  deletePasskey: { request: z.object({ passkeyId: passkeySchema.shape.id }), response: emptySchema },
};

export const passkeyErrorReasons = [
  'passkeyChallengeExpired',
  'passkeyInvalid',
  'passkeyUnknown',
  'passkeyLimitReached',
] as const;
