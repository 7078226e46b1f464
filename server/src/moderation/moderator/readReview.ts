import {
  formatTargetKey,
  type ModerationTarget,
  type PendingContent,
  type Report,
  type Review,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getProfiles } from '../../profile/collections';
import { getReports } from '../collections';
import { getPendingContent } from '../pendingContent';
import { EVIDENCE_RETENTION_MS } from '../retention';
import type { ModeratorContext } from './defineModeratorCallable';
import { createAlreadyResolvedError } from './runAction';

interface OpenItems {
  target: ModerationTarget;
  reports: Report[];
  flag: PendingContent | undefined;
  /** Takes the items out of the queue, and returns their number. */
  resolveItems: (state: 'actioned' | 'dismissed') => number;
}

/** Reads the open items that `review` covers. Of two moderators with the same review, the second finds none. */
export async function readReview(
  { database, userId: moderatorId, now }: ModeratorContext,
  transaction: Transaction,
  review: Review,
  includesFlag = true,
): Promise<OpenItems> {
  const openReports = getReports(database).where('targetId', '==', review.targetId).where('state', '==', 'open');
  const [reportSnapshots, flagSnapshot] = await Promise.all([
    transaction.get(openReports.where('createdAt', '<=', review.reviewedUntil)),
    transaction.get(getPendingContent(database).doc(formatTargetKey(review))),
  ]);
  // An item about the moderator counts as absent, or the error would reveal which of their messages is reported.
  const reports = reportSnapshots.docs.filter((snapshot) => {
    const { targetType, authorId } = snapshot.data();
    return targetType === review.targetType && authorId !== moderatorId;
  });
  const storedFlag = flagSnapshot.data();
  const isFlagCovered =
    storedFlag !== undefined && storedFlag.authorId !== moderatorId && storedFlag.createdAt <= review.reviewedUntil;
  const flag = includesFlag && isFlagCovered ? storedFlag : undefined;

  const target = flag ?? reports[0]?.data();
  if (target === undefined) throw createAlreadyResolvedError(`Target ${formatTargetKey(review)} has no open item`);
  const rewrittenProfile = flag?.isRewrite
    ? await transaction.get(getProfiles(database).doc(flag.targetId))
    : undefined;

  function resolveItems(state: 'actioned' | 'dismissed'): number {
    for (const { ref } of reports) {
      transaction.update(ref, { state, resolvedAt: now, evidenceExpiresAt: now + EVIDENCE_RETENTION_MS });
    }
    if (flag !== undefined) transaction.delete(flagSnapshot.ref);
    if (rewrittenProfile?.exists) transaction.update(rewrittenProfile.ref, { isRewritePending: false });
    return reports.length + Number(flag !== undefined);
  }

  return { target, reports: reports.map((snapshot) => snapshot.data()), flag, resolveItems };
}
