import { MINUTE_MS } from '@nearlight/common';
import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { purgeUnusedUploads } from '../media/deleteMedia';
import { getVerifications } from './collections';
import { finishCheck } from './finishCheck';

/** Longer than the timeout of submitVerification. */
export const STUCK_CHECK_AGE_MS = 2 * MINUTE_MS;

/** Fails each check whose function instance ended without a result, and deletes its frames. */
export async function failStuckChecks(context: ServerContext): Promise<void> {
  const query = getVerifications(context.database).where('pendingSince', '<=', context.now - STUCK_CHECK_AGE_MS);
  await processEachDocument(query, async (snapshot) => {
    await purgeUnusedUploads(context, snapshot.id, 'verification');
    await finishCheck(context, snapshot.data(), 'interrupted');
  });
}
