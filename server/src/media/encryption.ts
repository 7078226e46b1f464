import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const SECRET_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** Encrypts with a new random secret. `ciphertext` is the nonce, the encrypted bytes and the authentication tag. */
export function encryptBytes(bytes: Buffer): { ciphertext: Buffer; secret: Buffer } {
  const secret = randomBytes(SECRET_LENGTH);
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, secret, nonce);
  return { ciphertext: Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]), secret };
}

/** Returns null when `secret` is wrong. */
export function decryptBytes(ciphertext: Buffer, secret: Buffer): Buffer | null {
  try {
    const decipher = createDecipheriv(ALGORITHM, secret, ciphertext.subarray(0, NONCE_LENGTH));
    decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    return Buffer.concat([decipher.update(ciphertext.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()]);
  } catch {
    // Node reports a wrong secret only by throwing.
    return null;
  }
}
