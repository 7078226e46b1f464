import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { updateNearbySubscription } from '../notifications/nearbySubscription';
import { getPresences } from './collections';
import { runMigrationOnce } from './runMigrationOnce';

/** Adds acceptsNearbyAlerts, once, where 1.1.0 left it out. The filter of purgePulseData matches no missing field. */
export function migratePresences(context: ServerContext): Promise<void> {
  return runMigrationOnce(context, 'presences', () =>
    processEachDocument(getPresences(context.database), async (snapshot) => {
      if (snapshot.get('acceptsNearbyAlerts') === undefined) await updateNearbySubscription(context, snapshot.id);
    }),
  );
}
