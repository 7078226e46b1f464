import { DAY_MS, type ParsedRequest, type Report } from '@nearlight/common';
import { v5 as createNameBasedUuid } from 'uuid';
import type { RequestContext } from '../../core/context';
import { createKeyedId, deriveDocumentId } from '../../core/identifiers';
import { readRateLimitUsage, recordRateLimitUse, type RateLimit } from '../../core/rateLimit';
import { copyMediaAsEvidence } from '../../media/copyMediaAsEvidence';
import { getProfiles } from '../../profile/collections';
import { getReports } from '../collections';
import { collectEvidence, type CollectedEvidence } from './collectEvidence';
import { createFiledReport, createReporterAlias, getFiledReports } from './filedReports';

const REPORT_RATE_LIMIT: RateLimit = { name: 'reports', limit: 30, windowMs: DAY_MS };

type Submission = Pick<Report, 'id' | 'reason' | 'note' | 'createdAt'>;

function getMediaCopyId(reportId: string, mediaId: string): string {
  return createNameBasedUuid(mediaId, reportId);
}

async function buildReport(
  context: RequestContext,
  submission: Submission,
  { target, entries }: CollectedEvidence,
): Promise<Report> {
  const profile = (await getProfiles(context.database).doc(target.authorId).get()).data();
  return {
    ...target,
    ...submission,
    reporterAlias: createReporterAlias(context, context.userId, target),
    isUnderage: submission.reason === 'underage',
    state: 'open',
    evidence: {
      profile: profile === undefined ? null : { displayName: profile.displayName, bio: profile.bio },
      entries: entries.map((entry) => ({
        ...entry,
        mediaKey: entry.mediaKey && getMediaCopyId(submission.id, entry.mediaKey),
      })),
    },
    evidenceExpiresAt: null,
    resolvedAt: null,
  };
}

/** A report of an erased account reaches no moderator. It is filed and counted like any other, which hides the erasure. */
export async function createReport(context: RequestContext, request: ParsedRequest<'createReport'>): Promise<void> {
  const { database, userId, now } = context;
  const id = createKeyedId(context, 'report', deriveDocumentId(context));
  const fields = { reason: request.reason, note: request.note || null, createdAt: now };
  const evidence = await collectEvidence(context, request);
  const report = evidence && (await buildReport(context, { id, ...fields }, evidence));

  const storedReport = await database.runTransaction(async (transaction) => {
    const reportReference = getReports(database).doc(id);
    const [filedReport, rateLimitUsage] = await Promise.all([
      transaction.get(getFiledReports(database).doc(id)),
      readRateLimitUsage(context, transaction, REPORT_RATE_LIMIT, userId),
    ]);
    if (filedReport.exists) return (await transaction.get(reportReference)).data(); // Retried request.

    recordRateLimitUse(context, transaction, rateLimitUsage);
    transaction.create(
      filedReport.ref,
      createFiledReport({ ...fields, reporterId: userId, chatId: report?.parentId ?? null }),
    );
    if (report !== null) transaction.create(reportReference, report);
    return report;
  });

  // The report names each copy before it exists, so a purge finds every copy and a retry completes the missing ones.
  const copyIds = new Set(storedReport?.evidence?.entries.map(({ mediaKey }) => mediaKey));
  for (const mediaId of evidence?.entries.flatMap(({ mediaKey }) => mediaKey ?? []) ?? []) {
    const copyId = getMediaCopyId(id, mediaId);
    if (copyIds.has(copyId)) await copyMediaAsEvidence(context, mediaId, copyId);
  }
}
