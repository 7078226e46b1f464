import { NEARBY_SUBSCRIPTION_LIFETIME_MS, PULSE_FEED_LIFETIME_MS } from '@nearlight/common';
import { deleteInBatches } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getPresences, getPulseFeeds, getPulseSearches } from './collections';
import { purgeExpiredDismissals } from './dismissals';
import { PRESENCE_LIFETIME_MS } from './searchIndex/indexEntry';
import { purgeIndex } from './searchIndex/mergeBlocks';

/** Deletes expired feeds, searches and dismissals, and the cell of every user who has been away too long. */
export async function purgePulseData(context: ServerContext): Promise<void> {
  const { database, now } = context;
  const presences = getPresences(database);
  await deleteInBatches(getPulseSearches(database).where('refreshedAt', '<=', now - PULSE_FEED_LIFETIME_MS));
  await deleteInBatches(getPulseFeeds(database).where('refreshedAt', '<=', now - PULSE_FEED_LIFETIME_MS));
  await deleteInBatches(
    presences.where('acceptsNearbyAlerts', '==', false).where('updatedAt', '<', now - PRESENCE_LIFETIME_MS),
  );
  await deleteInBatches(presences.where('updatedAt', '<', now - NEARBY_SUBSCRIPTION_LIFETIME_MS));
  await purgeIndex(context);
  await purgeExpiredDismissals(context);
}
