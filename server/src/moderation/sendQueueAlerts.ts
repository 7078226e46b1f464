import { HOUR_MS, MINUTE_MS, timestampSchema } from '@nearlight/common';
import type { Firestore, Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { sendOperatorAlert, type OperatorAlertKind } from '../core/sendOperatorAlert';
import { getReports } from './collections';
import { getPendingContent } from './pendingContent';

const OVERDUE_AGE_MS = 12 * HOUR_MS;

/** An item's createdAt is the start of its request, which can commit this much later. */
const COMMIT_DELAY_MS = MINUTE_MS;

/** queueAlerts/{alert kind}: the operator has been mailed about every item with createdAt up to `coveredUntil`. */
function getQueueAlerts(database: Firestore) {
  return openCollection(database, 'queueAlerts', z.object({ coveredUntil: timestampSchema }));
}

/** Sends one mail if `queries` hold items up to `createdUntil` that no earlier mail has covered. */
async function sendAlertForNewItems(
  context: ServerContext,
  kind: OperatorAlertKind,
  queries: Query<unknown>[],
  createdUntil: number,
): Promise<void> {
  const reference = getQueueAlerts(context.database).doc(kind);
  const coveredUntil = (await reference.get()).data()?.coveredUntil ?? 0;
  const results = await Promise.all(
    queries.map((query) =>
      query.where('createdAt', '>', coveredUntil).where('createdAt', '<=', createdUntil).limit(1).get(),
    ),
  );
  if (results.every(({ empty }) => empty)) return;
  // After a failed mail, the next run finds the same items.
  if (await sendOperatorAlert(context, kind)) await reference.set({ coveredUntil: createdUntil });
}

export async function sendQueueAlerts(context: ServerContext): Promise<void> {
  const { database, now } = context;
  const [reports, flags] = [getReports(database), getPendingContent(database)];
  const underageItems = [reports.where('isUnderage', '==', true), flags.where('isUnderage', '==', true)];
  const openItems = [reports.where('state', '==', 'open'), flags];
  await sendAlertForNewItems(context, 'childSafetyCase', underageItems, now - COMMIT_DELAY_MS);
  await sendAlertForNewItems(context, 'overdueQueueItems', openItems, now - OVERDUE_AGE_MS);
}
