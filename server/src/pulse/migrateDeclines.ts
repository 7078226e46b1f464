import { DISMISSAL_DURATION_MS, type Spark } from '@nearlight/common';
import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { runMigrationOnce } from '../core/runMigrationOnce';
import { getPairReference, getSparks } from '../sparks/collections';
import { prepareCooldownDismissal } from '../sparks/prepareCooldownDismissal';
import { prepareDismissalChange } from './dismissals';

async function writeDismissals(context: ServerContext, spark: Spark): Promise<void> {
  const { database, now } = context;
  const dismissedUntil = (spark.answeredAt ?? 0) + DISMISSAL_DURATION_MS;
  if (dismissedUntil <= now) return;

  await database.runTransaction(async (transaction) => {
    const pair = (await transaction.get(getPairReference(database, spark.fromId, spark.toId))).data();
    if (pair === undefined || pair.chatId !== null) return;
    const writes = await Promise.all([
      prepareDismissalChange(context, transaction, spark.toId, spark.fromId, { dismissedUntil }),
      prepareCooldownDismissal(context, transaction, pair, spark),
    ]);
    for (const writeDismissal of writes) writeDismissal();
  });
}

/** Writes, once, the dismissals of the Sparks that were declined under 1.1.0. Such a Spark has no `cooldown` field. */
export function migrateDeclines(context: ServerContext): Promise<void> {
  return runMigrationOnce(context, 'declines', () =>
    processEachDocument(getSparks(context.database).where('state', '==', 'declined'), async (snapshot) => {
      if (snapshot.get('cooldown') === undefined) await writeDismissals(context, snapshot.data());
    }),
  );
}
