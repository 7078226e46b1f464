import { SIGN_IN_CODE_LENGTH } from '@nearlight/common';
import { randomInt } from 'node:crypto';
import { deleteInBatches } from '../core/batches';
import type { PublicRequestContext, ServerContext } from '../core/context';
import { getNetworkId } from '../core/getNetworkId';
import { createKeyedHash } from '../core/identifiers';
import { getSignInCodes, getSignInMailCounts } from './collections';

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashSignInCode(context: ServerContext, address: string, code: string): string {
  return createKeyedHash(context, 'signInCode', `${address}:${code}`);
}

/** Identifies who asked for a code: by requesterId, which survives a change of network, or else by the network. */
export function hashRequester(context: PublicRequestContext, requesterId: string | undefined): string {
  return createKeyedHash(context, 'codeRequester', requesterId ?? getNetworkId(context.ipAddress));
}

export async function purgeSignInCodes({ database, now }: ServerContext): Promise<void> {
  await deleteInBatches(getSignInCodes(database).where('expiresAt', '<=', now));
  await deleteInBatches(getSignInMailCounts(database).where('expiresAt', '<=', now));
}
