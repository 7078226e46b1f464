import { createAppStoreSigner } from '../../../test/appStoreSigner';
import { APPLE_ROOT_FINGERPRINT, verifyAppStoreSignature } from './verifyAppStoreSignature';

const PAYLOAD = { notificationType: 'REFUND' };
const OTHER_OID = '1.2.3.4';

it('accepts a payload that is signed under the trusted root', async () => {
  const { signPayload, rootFingerprint } = await createAppStoreSigner();

  expect(await verifyAppStoreSignature(await signPayload(PAYLOAD), rootFingerprint)).toBe(true);
});

it('rejects a chain under another root', async () => {
  const { signPayload } = await createAppStoreSigner();

  expect(await verifyAppStoreSignature(await signPayload(PAYLOAD), APPLE_ROOT_FINGERPRINT)).toBe(false);
});

it.each([
  ['a leaf that is not for receipt signing', { leafOid: OTHER_OID }],
  ['an intermediate of another purpose', { intermediateOid: OTHER_OID }],
  ['expired certificates', { expiresAt: 1000 }],
])('rejects %s', async (_, options) => {
  const { signPayload, rootFingerprint } = await createAppStoreSigner(options);

  expect(await verifyAppStoreSignature(await signPayload(PAYLOAD), rootFingerprint)).toBe(false);
});

it.each([
  ['key', 0],
  ['leaf', 1],
  ['intermediate', 2],
])('rejects a foreign %s below the trusted certificates', async (_, foreignCertificateCount) => {
  const [trusted, foreign] = await Promise.all([createAppStoreSigner(), createAppStoreSigner()]);
  const chain = [...foreign.chain.slice(0, foreignCertificateCount), ...trusted.chain.slice(foreignCertificateCount)];

  expect(await verifyAppStoreSignature(await foreign.signPayload(PAYLOAD, chain), trusted.rootFingerprint)).toBe(false);
});

it('rejects a malformed token', async () => {
  expect(await verifyAppStoreSignature('a.b.c', APPLE_ROOT_FINGERPRINT)).toBe(false);
});
