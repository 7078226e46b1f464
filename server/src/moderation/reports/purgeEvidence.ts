import type { EvidenceEntry, Report } from '@nearlight/common';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getUsers } from '../../account/collections';
import { deleteInBatches, processEachDocument, writeInBatches } from '../../core/batches';
import type { ServerContext } from '../../core/context';
import { purgeMedia } from '../../media/deleteMedia';
import { getAuditLog, getHiddenContent, getModerators, getReports } from '../collections';
import { getPendingContent } from '../pendingContent';
import { hasHold } from './heldContent';

/** Comes before the report's own update, so that an interrupted run leaves no copy without a reference. */
async function purgeMediaCopies(context: ServerContext, entries: EvidenceEntry[] = []): Promise<void> {
  for (const { mediaKey } of entries) {
    if (mediaKey !== null) await purgeMedia(context, mediaKey);
  }
}

export async function purgeExpiredEvidence(context: ServerContext): Promise<void> {
  const { database, now } = context;
  await deleteInBatches(getHiddenContent(database).where('expiresAt', '<=', now));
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

async function eraseReporter(context: ServerContext, snapshot: QueryDocumentSnapshot<Report>): Promise<void> {
  const { authorId, evidence } = snapshot.data();
  if (await hasHold(context, authorId)) return;
  const reporterEntries = evidence?.entries.filter(({ isByAuthor }) => !isByAuthor);
  await purgeMediaCopies(context, reporterEntries);
  // A quote in the author's message can repeat the reporter's text.
  const authorEntries = evidence?.entries
    .filter(({ isByAuthor }) => isByAuthor)
    .map((entry) => ({ ...entry, quote: null }));
  await snapshot.ref.update({
    reporterId: null,
    note: null,
    evidence: evidence && { ...evidence, entries: authorEntries },
  });
}

/** Completes the erasures that a lifted hold on `authorId` had suspended: the author's own, and each reporter's. */
export async function finishDeferredErasures(context: ServerContext, authorId: string): Promise<void> {
  const { database } = context;
  const isErased = async (userId: string) => !(await getUsers(database).doc(userId).get()).exists;
  if (await isErased(authorId)) return eraseRecordsOfAuthor(context, authorId);
  await processEachDocument(getReports(database).where('authorId', '==', authorId), async (snapshot) => {
    const { reporterId } = snapshot.data();
    if (reporterId !== null && (await isErased(reporterId))) await eraseReporter(context, snapshot);
  });
}

/**
 * Removes a deleted user from every moderation record that is not under a hold. Reports that they filed stay, without
 * their text or id.
 */
export async function eraseModerationRecords(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  await eraseRecordsOfAuthor(context, userId);
  await processEachDocument(getReports(database).where('reporterId', '==', userId), (snapshot) =>
    eraseReporter(context, snapshot),
  );
  await writeInBatches(getAuditLog(database).where('moderatorId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { moderatorId: null, moderatorName: null }),
  );
  await getModerators(database).doc(userId).delete();
}
