import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { runMigrationOnce } from '../core/runMigrationOnce';
import { updateNearbySubscription } from '../notifications/nearbySubscription';
import { getPresences } from './collections';

/** Adds acceptsNearbyAlerts, once, where 1.1.0 left it out. The filter of purgePulseData matches no missing field. */
export function migratePresences(context: ServerContext): Promise<void> {
  return runMigrationOnce(context, 'presences', () =>
    processEachDocument(getPresences(context.database), async (snapshot) => {
      if (snapshot.get('acceptsNearbyAlerts') === undefined) await updateNearbySubscription(context, snapshot.id);
    }),
  );
}
