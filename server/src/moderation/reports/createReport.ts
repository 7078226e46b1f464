import { DAY_MS, type ParsedRequest } from '@nearlight/common';
import { v5 as createNameBasedUuid } from 'uuid';
import type { RequestContext } from '../../core/context';
import { deriveDocumentId } from '../../core/identifiers';
import { enforceRateLimit, readRateLimitUsage, recordRateLimitUse, type RateLimit } from '../../core/rateLimit';
import { copyMediaAsEvidence } from '../../media/copyMediaAsEvidence';
import { getProfiles } from '../../profile/collections';
import { getReports } from '../collections';
import { collectEvidence } from './collectEvidence';

const REPORT_RATE_LIMIT: RateLimit = { name: 'reports', limit: 30, windowMs: DAY_MS };

export async function createReport(context: RequestContext, request: ParsedRequest<'createReport'>): Promise<void> {
  const { database, userId, now } = context;
  const reportId = deriveDocumentId(context);
  const reference = getReports(database).doc(reportId);
  const getCopyId = (mediaId: string) => createNameBasedUuid(mediaId, reportId);

  const reportedContent = await collectEvidence(context, request);
  // The account is erased. The call succeeds and counts like any other, so that it does not reveal that.
  if (reportedContent === null) return enforceRateLimit(context, REPORT_RATE_LIMIT, userId);
  const { target, entries } = reportedContent;
  const profile = (await getProfiles(database).doc(target.authorId).get()).data();

  const storedEvidence = await database.runTransaction(async (transaction) => {
    const [reportSnapshot, rateLimitUsage] = await Promise.all([
      transaction.get(reference),
      readRateLimitUsage(context, transaction, REPORT_RATE_LIMIT, userId),
    ]);
    if (reportSnapshot.exists) return reportSnapshot.data()?.evidence; // Retried request.

    recordRateLimitUse(context, transaction, rateLimitUsage);
    const evidence = {
      profile: profile === undefined ? null : { displayName: profile.displayName, bio: profile.bio },
      entries: entries.map((entry) => ({ ...entry, mediaKey: entry.mediaKey && getCopyId(entry.mediaKey) })),
    };
    transaction.create(reference, {
      ...target,
      id: reportId,
      reporterId: userId,
      reason: request.reason,
      note: request.note || null,
      isUnderage: request.reason === 'underage',
      state: 'open',
      evidence,
      evidenceExpiresAt: null,
      createdAt: now,
      resolvedAt: null,
    });
    return evidence;
  });

  // The report names each copy before it exists, so a purge finds every copy and a retry completes the missing ones.
  const copyIds = new Set(storedEvidence?.entries.map(({ mediaKey }) => mediaKey));
  for (const { mediaKey } of entries) {
    if (mediaKey && copyIds.has(getCopyId(mediaKey))) await copyMediaAsEvidence(context, mediaKey, getCopyId(mediaKey));
  }
}
