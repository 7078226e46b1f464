import type { ApiResponse, ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../../core/context';
import { getPasskeys } from './collections';

export async function listPasskeys({ database, userId }: RequestContext): Promise<ApiResponse<'listPasskeys'>> {
  const { docs } = await getPasskeys(database).where('userId', '==', userId).get();
  return { passkeys: docs.map((snapshot) => snapshot.data()).sort((a, b) => a.createdAt - b.createdAt) };
}

/** Another user's passkey gets the same response as one that is already deleted. */
export async function deletePasskey(
  { database, userId }: RequestContext,
  { passkeyId }: ParsedRequest<'deletePasskey'>,
): Promise<void> {
  const snapshot = await getPasskeys(database).doc(passkeyId).get();
  if (snapshot.data()?.userId === userId) await snapshot.ref.delete();
}
