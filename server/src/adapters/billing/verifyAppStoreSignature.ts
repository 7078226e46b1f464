import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { X509Certificate } from 'node:crypto';
import * as z from 'zod';

/** The SHA-256 fingerprint of Apple Root CA - G3, which is valid until 2039. */
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

// The same root also certifies developers' own keys. These extensions mark the App Store's chain.
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
export const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidNow({ validFrom, validTo }: X509Certificate): boolean {
  return Date.parse(validFrom) <= Date.now() && Date.now() <= Date.parse(validTo);
}

function isAppStoreChain(chain: z.output<typeof chainSchema>, rootFingerprint: string): boolean {
  const [leaf, intermediate, root] = chain;
  return (
    root.fingerprint256 === rootFingerprint &&
    intermediate.ca &&
    intermediate.verify(root.publicKey) &&
    leaf.verify(intermediate.publicKey) &&
    chain.every(isValidNow) &&
    hasExtension(intermediate, DEVELOPER_RELATIONS_OID) &&
    hasExtension(leaf, RECEIPT_SIGNING_OID)
  );
}

/** Returns true when the App Store signed `jws`. Certificate revocation is not checked. */
export async function verifyAppStoreSignature(jws: string, rootFingerprint: string): Promise<boolean> {
  try {
    const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    if (!isAppStoreChain(chain, rootFingerprint)) return false;
    await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    return true;
  } catch {
    // No step does I/O, so an error means a malformed token or certificate, or a wrong signature.
    return false;
  }
}
