import type { EvidenceEntry } from '@nearlight/common';
import { deleteInBatches, processEachDocument, writeInBatches } from '../../core/batches';
import type { ServerContext } from '../../core/context';
import { purgeMedia } from '../../media/deleteMedia';
import { getAuditLog, getHiddenContent, getModerators, getReports } from '../collections';
import { getPendingContent } from '../pendingContent';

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
    await purgeMediaCopies(context, snapshot.data().evidence?.entries);
    // The note goes too, since it often quotes the content.
    await snapshot.ref.update({ evidence: null, note: null, evidenceExpiresAt: null });
  });
}

/** Removes a deleted user from every moderation record. Reports that they filed stay, without their words or id. */
export async function eraseModerationRecords(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  await processEachDocument(getReports(database).where('authorId', '==', userId), async (snapshot) => {
    await purgeMediaCopies(context, snapshot.data().evidence?.entries);
    await snapshot.ref.delete();
  });
  await processEachDocument(getReports(database).where('reporterId', '==', userId), async (snapshot) => {
    const { evidence } = snapshot.data();
    const reporterEntries = evidence?.entries.filter(({ isByAuthor }) => !isByAuthor);
    await purgeMediaCopies(context, reporterEntries);
    await snapshot.ref.update({
      reporterId: null,
      note: null,
      evidence: evidence && { ...evidence, entries: evidence.entries.filter(({ isByAuthor }) => isByAuthor) },
    });
  });
  await deleteInBatches(getPendingContent(database).where('authorId', '==', userId));
  await deleteInBatches(getHiddenContent(database).where('authorId', '==', userId));
  await deleteInBatches(getAuditLog(database).where('authorId', '==', userId));
  await writeInBatches(getAuditLog(database).where('moderatorId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { moderatorId: null, moderatorName: null }),
  );
  await getModerators(database).doc(userId).delete();
}
