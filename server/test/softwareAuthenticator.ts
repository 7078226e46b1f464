import type { PasskeyAssertion, PasskeyAttestation, PasskeySignInOptions } from '@nearlight/common';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign, type KeyObject } from 'node:crypto';

export interface SoftwareCredential {
  credentialId: string;
  /** PKCS #8, in PEM. */
  privateKey: string;
}

export interface ResponseOverrides extends Partial<PasskeySignInOptions> {
  origin?: string;
  isUserVerified?: boolean;
  signatureCounter?: number;
  credentialId?: string;
  aaguid?: string;
  format?: string;
}

type ResponseOptions = PasskeySignInOptions & ResponseOverrides;
type CborValue = Parameters<typeof isoCBOR.encode>[0];

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };

function hashSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

function encodeUnsigned(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function encodeClientData(type: string, { challenge, origin }: ResponseOptions): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function encodeAuthenticatorData(options: ResponseOptions, credentialData: Uint8Array[] = []): Buffer {
  const { relyingPartyId, isUserVerified = true, signatureCounter = 0 } = options;
  const flags =
    FLAGS.userPresent |
    (isUserVerified ? FLAGS.userVerified : 0) |
    (credentialData.length ? FLAGS.hasCredentialData : 0);
  const header = [hashSha256(relyingPartyId), encodeUnsigned(flags, 1), encodeUnsigned(signatureCounter, 4)];
  return Buffer.concat([...header, ...credentialData]);
}

/** The COSE labels are key type (EC2), algorithm (ES256), curve (P-256), x and y. */
function encodeCoseKey(publicKey: KeyObject): Uint8Array {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  const [xBytes, yBytes] = [x, y].map((coordinate) => new Uint8Array(Buffer.from(coordinate, 'base64url')));
  // prettier-ignore
  return isoCBOR.encode(new Map<number, CborValue>([[1, 2], [3, -7], [-1, 1], [-2, xBytes], [-3, yBytes]]));
}

/** Responds to a registration as a platform authenticator does. `overrides` makes the response deviate. */
export function createCredential(
  requestOptions: PasskeySignInOptions,
  overrides: ResponseOverrides = {},
): { credential: SoftwareCredential; attestation: PasskeyAttestation } {
  const options = { origin: `https://${requestOptions.relyingPartyId}`, ...requestOptions, ...overrides };
  const { credentialId = randomBytes(16).toString('base64url'), aaguid = '0'.repeat(32), format = 'none' } = overrides;
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const idBytes = Buffer.from(credentialId, 'base64url');
  const authenticatorData = encodeAuthenticatorData(options, [
    Buffer.from(aaguid.replaceAll('-', ''), 'hex'),
    encodeUnsigned(idBytes.length, 2),
    idBytes,
    encodeCoseKey(publicKey),
  ]);
  const attestationObject = new Map<string, CborValue>([
    ['fmt', format],
    ['attStmt', new Map()],
    ['authData', new Uint8Array(authenticatorData)],
  ]);

  return {
    credential: { credentialId, privateKey: privateKey.export({ format: 'pem', type: 'pkcs8' }).toString() },
    attestation: {
      credentialId,
      clientDataJSON: encodeClientData('webauthn.create', options).toString('base64url'),
      attestationObject: Buffer.from(isoCBOR.encode(attestationObject)).toString('base64url'),
    },
  };
}

/** Responds to a sign-in with `credential`. */
export function createAssertion(
  requestOptions: PasskeySignInOptions,
  { credentialId, privateKey }: SoftwareCredential,
  overrides: ResponseOverrides = {},
): PasskeyAssertion {
  const options = { origin: `https://${requestOptions.relyingPartyId}`, ...requestOptions, ...overrides };
  const clientData = encodeClientData('webauthn.get', options);
  const authenticatorData = encodeAuthenticatorData(options);
  return {
    credentialId,
    clientDataJSON: clientData.toString('base64url'),
    authenticatorData: authenticatorData.toString('base64url'),
    signature: sign('sha256', Buffer.concat([authenticatorData, hashSha256(clientData)]), privateKey).toString(
      'base64url',
    ),
  };
}
