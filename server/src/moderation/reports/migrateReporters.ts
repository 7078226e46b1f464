import { idSchema, type Report } from '@nearlight/common';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { processEachDocument } from '../../core/batches';
import type { ServerContext } from '../../core/context';
import { runMigrationOnce } from '../../core/runMigrationOnce';
import { getAuditLog, getHeldContent, getHiddenContent, getReports } from '../collections';
import { getPendingContent } from '../pendingContent';
import { createFiledReport, createReporterAlias, getFiledReports } from './filedReports';

const TARGET_COLLECTIONS = [getReports, getPendingContent, getHiddenContent, getHeldContent, getAuditLog];

function moveReporterId(context: ServerContext, reference: DocumentReference<Report>): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const report = snapshot.data();
    const reporterId = idSchema.nullish().parse(snapshot.get('reporterId'));
    if (report === undefined || !reporterId) return; // Deleted or migrated since the query.

    const { targetType, parentId, reason, note, createdAt } = report;
    const chatId = targetType === 'momentReply' ? null : parentId;
    const filedReport = createFiledReport({ reporterId, chatId, reason, note, createdAt });
    transaction.set(getFiledReports(database).doc(reference.id), filedReport);
    transaction.update(reference.withConverter(null), {
      reporterId: FieldValue.delete(),
      reporterAlias: createReporterAlias(context, reporterId, report),
      parentId: chatId,
    });
  });
}

/** Moves reporterId out of the reports that were stored up to 2.0.0. Costs 1 read once there is none. */
export function moveReporterIds(context: ServerContext): Promise<void> {
  const query = getReports(context.database).where('reporterId', '>', '');
  return processEachDocument(query, ({ ref }) => moveReporterId(context, ref));
}

async function removeMomentIds({ database }: ServerContext): Promise<void> {
  for (const getCollection of TARGET_COLLECTIONS) {
    const query = getCollection(database).withConverter(null).where('targetType', '==', 'momentReply');
    await processEachDocument(query, ({ ref }) => ref.update({ parentId: null }));
  }
}

/** Removes what names a reporter from the records stored up to 2.0.0: reporterId, and the Moment of a reply. */
export async function migrateReporters(context: ServerContext): Promise<void> {
  await moveReporterIds(context);
  await runMigrationOnce(context, 'replyMomentIds', () => removeMomentIds(context));
}
