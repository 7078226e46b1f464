import { ApiError, PASSKEY_ALGORITHM_IDS, type PasskeyAssertion, type PasskeyAttestation } from '@nearlight/common';
import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { StoredPasskey } from './collections';
import type { PasskeyConfig } from './passkeyConfig';

function createExpectations({ relyingPartyId, allowedOrigins }: PasskeyConfig, challenge: string) {
  return {
    expectedChallenge: challenge,
    expectedOrigin: allowedOrigins,
    expectedRPID: relyingPartyId,
    requireUserVerification: true,
  };
}

function createCredentialJson<Response>(credentialId: string, response: Response) {
  return { id: credentialId, rawId: credentialId, type: 'public-key' as const, clientExtensionResults: {}, response };
}

/** The library reports a malformed or mismatching response by throwing a plain Error. */
async function convertFailure<Result>(verify: () => Promise<Result>): Promise<Result> {
  try {
    return await verify();
  } catch (error) {
    throw new ApiError('passkeyInvalid', String(error));
  }
}

/** No attestation is requested. Verifying a certificate chain would fetch the revocation URLs that the client names. */
function assertNoCertificateChain(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get('fmt');
  const isSelfAttestation = format === 'packed' && attestation.get('attStmt').get('x5c') === undefined;
  if (format !== 'none' && !isSelfAttestation) throw new Error(`fmt=${format}; expected none or self attestation.`);
}

export function verifyAttestation(
  config: PasskeyConfig,
  challenge: string,
  { credentialId, ...response }: PasskeyAttestation,
): Promise<Pick<StoredPasskey, 'publicKey' | 'signatureCounter'> & { aaguid: string }> {
  return convertFailure(async () => {
    assertNoCertificateChain(response.attestationObject);
    const { registrationInfo } = await verifyRegistrationResponse({
      ...createExpectations(config, challenge),
      response: createCredentialJson(credentialId, response),
      supportedAlgorithmIDs: PASSKEY_ALGORITHM_IDS,
    });
    if (registrationInfo?.credential.id !== credentialId) throw new Error('credentialId is not attested.');
    const { aaguid, credential } = registrationInfo;
    return { aaguid, publicKey: isoBase64URL.fromBuffer(credential.publicKey), signatureCounter: credential.counter };
  });
}

/** Returns the authenticator's new signature counter. */
export function verifyAssertion(
  config: PasskeyConfig,
  challenge: string,
  { credentialId, ...response }: PasskeyAssertion,
  { publicKey, signatureCounter }: StoredPasskey,
): Promise<number> {
  return convertFailure(async () => {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...createExpectations(config, challenge),
      response: createCredentialJson(credentialId, response),
      credential: { id: credentialId, publicKey: isoBase64URL.toBuffer(publicKey), counter: signatureCounter },
    });
    if (!verified) throw new Error('signature does not match the stored public key.');
    return authenticationInfo.newCounter;
  });
}
