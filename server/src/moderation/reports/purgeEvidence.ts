import type { EvidenceEntry, Report } from '@nearlight/common';
import { getUsers } from '../../account/collections';
import { deleteInBatches, processEachDocument, writeInBatches } from '../../core/batches';
import type { ServerContext } from '../../core/context';
import { purgeMedia } from '../../media/deleteMedia';
import { getAuditLog, getHiddenContent, getModerators, getReports } from '../collections';
import { getPendingContent } from '../pendingContent';
import { getFiledReports, purgeFiledReportDetails } from './filedReports';
import { hasHold } from './heldContent';
import { moveReporterIds } from './migrateReporters';

/** Comes before the report's own update, so that an interrupted run leaves no copy without a reference. */
async function purgeMediaCopies(context: ServerContext, entries: EvidenceEntry[] = []): Promise<void> {
  for (const { mediaKey } of entries) {
    if (mediaKey !== null) await purgeMedia(context, mediaKey);
  }
}

export async function purgeExpiredEvidence(context: ServerContext): Promise<void> {
  const { database, now } = context;
  await deleteInBatches(getHiddenContent(database).where('expiresAt', '<=', now));
  await purgeFiledReportDetails(context);
  await processEachDocument(getReports(database).where('evidenceExpiresAt', '<=', now), async (snapshot) => {
    if (await hasHold(context, snapshot.data().authorId)) return;
    await purgeMediaCopies(context, snapshot.data().evidence?.entries);
    // The note goes too, since it often quotes the content.
    await snapshot.ref.update({ evidence: null, note: null, evidenceExpiresAt: null });
  });
}

async function eraseRecordsOfAuthor(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  await deleteInBatches(getPendingContent(database).where('authorId', '==', userId));
  await deleteInBatches(getHiddenContent(database).where('authorId', '==', userId));
  if (await hasHold(context, userId)) return;
  await processEachDocument(getReports(database).where('authorId', '==', userId), async (snapshot) => {
    await purgeMediaCopies(context, snapshot.data().evidence?.entries);
    await snapshot.ref.delete();
  });
  await deleteInBatches(getAuditLog(database).where('authorId', '==', userId));
}

async function removeReporterContent(context: ServerContext, { id, evidence }: Report): Promise<void> {
  const reporterEntries = evidence?.entries.filter(({ isByAuthor }) => !isByAuthor);
  await purgeMediaCopies(context, reporterEntries);
  // A quote in the author's message can repeat the reporter's text.
  const authorEntries = evidence?.entries
    .filter(({ isByAuthor }) => isByAuthor)
    .map((entry) => ({ ...entry, quote: null }));
  await getReports(context.database)
    .doc(id)
    .update({
      reporterAlias: null,
      note: null,
      evidence: evidence && { ...evidence, entries: authorEntries },
    });
}

/** The filed report goes last, since it is the only link from the reporter to the report. */
async function eraseReporter(context: ServerContext, reportId: string): Promise<void> {
  const { database } = context;
  const report = (await getReports(database).doc(reportId).get()).data();
  if (report !== undefined) {
    if (await hasHold(context, report.authorId)) return;
    await removeReporterContent(context, report);
  }
  await getFiledReports(database).doc(reportId).delete();
}

/** Completes the erasures that a lifted hold on `authorId` had suspended: each reporter's, and the author's own. */
export async function finishDeferredErasures(context: ServerContext, authorId: string): Promise<void> {
  const { database } = context;
  const isErased = async (userId: string) => !(await getUsers(database).doc(userId).get()).exists;
  await moveReporterIds(context);
  await processEachDocument(getReports(database).where('authorId', '==', authorId), async ({ id }) => {
    const filedReport = (await getFiledReports(database).doc(id).get()).data();
    if (filedReport !== undefined && (await isErased(filedReport.reporterId))) await eraseReporter(context, id);
  });
  if (await isErased(authorId)) await eraseRecordsOfAuthor(context, authorId);
}

/**
 * Removes a deleted user from every moderation record that is not under a hold. Reports that they filed stay, without
 * their text or id.
 */
export async function eraseModerationRecords(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  // An erasure runs once, so it must not miss a report that migrateReporters has yet to reach.
  await moveReporterIds(context);
  await eraseRecordsOfAuthor(context, userId);
  await processEachDocument(getFiledReports(database).where('reporterId', '==', userId), ({ id }) =>
    eraseReporter(context, id),
  );
  await writeInBatches(getAuditLog(database).where('moderatorId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { moderatorId: null, moderatorName: null }),
  );
  await getModerators(database).doc(userId).delete();
}
