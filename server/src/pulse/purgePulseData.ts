import { PULSE_FEED_LIFETIME_MS } from '@nearlight/common';
import { deleteInBatches } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getPresences, getPulseFeeds } from './collections';
import { purgeExpiredDismissals } from './dismissals';
import { PRESENCE_LIFETIME_MS } from './presence';

/** Deletes expired feeds, and the cell of every user who has been away too long to be shown. */
export async function purgePulseData(context: ServerContext): Promise<void> {
  const { database, now } = context;
  await purgeExpiredDismissals(context);
  await deleteInBatches(getPulseFeeds(database).where('refreshedAt', '<=', now - PULSE_FEED_LIFETIME_MS));
  await deleteInBatches(getPresences(database).where('updatedAt', '<', now - PRESENCE_LIFETIME_MS));
}
