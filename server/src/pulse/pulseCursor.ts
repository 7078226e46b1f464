import { ApiError, PULSE_FEED_LIFETIME_MS } from '@nearlight/common';
import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import type { RequestContext } from '../core/context';
import { createKeyedHash } from '../core/identifiers';
import { pulseSearchSchema, type PulseSearch } from './collections';

// A cursor is encrypted. Its position can name a user whom the viewer must not see, and a forged position would
// locate a user by id.

function deriveKey(context: RequestContext): Uint8Array {
  return Buffer.from(createKeyedHash(context, 'pulseCursor', context.userId), 'hex');
}

/** Returns the cursor that continues `search`, or null when it has ended. Only the caller can use it. */
export async function encodeCursor(context: RequestContext, search: PulseSearch): Promise<string | null> {
  if (search.position === null) return null;
  return new EncryptJWT(search)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(new Date(context.now + PULSE_FEED_LIFETIME_MS))
    .encrypt(deriveKey(context));
}

export async function decodeCursor(context: RequestContext, cursor: string): Promise<PulseSearch> {
  try {
    const { payload } = await jwtDecrypt(cursor, deriveKey(context), {
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
      currentDate: new Date(context.now),
    });
    return pulseSearchSchema.parse(payload);
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('pulseCursorExpired', `cursor is expired or invalid: code=${error.code}.`);
  }
}
