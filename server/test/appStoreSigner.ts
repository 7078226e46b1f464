import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { DAY_MS } from '@nearlight/common';
import { SignJWT, type JWTPayload } from 'jose';
import { webcrypto, X509Certificate } from 'node:crypto';
import { DEVELOPER_RELATIONS_OID, RECEIPT_SIGNING_OID } from '../src/adapters/billing/verifyAppStoreSignature';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

const generateKeys = () => webcrypto.subtle.generateKey(KEY_ALGORITHM, false, ['sign', 'verify']);

export interface SignerOptions {
  leafOid?: string;
  intermediateOid?: string;
  expiresAt?: number;
}

/** Signs payloads as the App Store does, with a generated chain of three certificates. */
export async function createAppStoreSigner({
  leafOid = RECEIPT_SIGNING_OID,
  intermediateOid = DEVELOPER_RELATIONS_OID,
  expiresAt = Date.now() + DAY_MS,
}: SignerOptions = {}) {
  const [leafKeys, intermediateKeys, rootKeys] = await Promise.all([generateKeys(), generateKeys(), generateKeys()]);
  const authorityExtension = new BasicConstraintsExtension(true);

  async function issueCertificate(keys: typeof leafKeys, issuerKeys: typeof leafKeys, extensions: Extension[]) {
    const certificate = await X509CertificateGenerator.create({
      notBefore: new Date(0),
      notAfter: new Date(expiresAt),
      publicKey: keys.publicKey,
      signingKey: issuerKeys.privateKey,
      signingAlgorithm: KEY_ALGORITHM,
      extensions,
    });
    return certificate.toString('base64');
  }

  const chain = await Promise.all([
    issueCertificate(leafKeys, intermediateKeys, [new Extension(leafOid, false, ASN1_NULL)]),
    issueCertificate(intermediateKeys, rootKeys, [
      authorityExtension,
      new Extension(intermediateOid, false, ASN1_NULL),
    ]),
    issueCertificate(rootKeys, rootKeys, [authorityExtension]),
  ]);
  return {
    chain,
    rootFingerprint: new X509Certificate(Buffer.from(chain[2], 'base64')).fingerprint256,
    signPayload: (payload: JWTPayload, x5c: string[] = chain) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leafKeys.privateKey),
  };
}
