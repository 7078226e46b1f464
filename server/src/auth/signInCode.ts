import { SIGN_IN_CODE_LENGTH } from '@nearlight/common';
import { randomInt } from 'node:crypto';
import { deleteInBatches } from '../core/batches';
import type { ServerContext } from '../core/context';
import { createKeyedHash } from '../core/identifiers';
import { getSignInCodes } from './collections';

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashSignInCode(context: ServerContext, email: string, code: string): string {
  return createKeyedHash(context, 'signInCode', `${email}:${code}`);
}

export async function purgeSignInCodes({ database, now }: ServerContext): Promise<void> {
  await deleteInBatches(getSignInCodes(database).where('expiresAt', '<=', now));
}
