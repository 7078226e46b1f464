import {
  DAY_MS,
  getAreaId,
  MOMENT_LIFETIME_MS,
  MOMENTS_PER_DAY,
  type ApiResponse,
  type ParsedRequest,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { deriveDocumentId } from '../core/identifiers';
import { readRateLimitUsage, recordRateLimitUse } from '../core/rateLimit';
import { checkText } from '../moderation/checkText';
import { queuePendingContent } from '../moderation/pendingContent';
import { createViewer } from '../profile/viewer';
import { getMoments, type Moment } from './collections';
import { enforceCellChangeLimit } from './enforceCellChangeLimit';
import { createMomentPreview, createOfflineCard } from './projections';
import { requireAuthorAccount } from './requireAuthorAccount';

const MOMENT_RATE_LIMIT = { name: 'createMoment', limit: MOMENTS_PER_DAY, windowMs: DAY_MS };

function storeMoment(context: RequestContext, transaction: Transaction, moment: Moment): void {
  const { id: targetId, authorId, text, moderationState } = moment;
  transaction.create(getMoments(context.database).doc(targetId), moment);
  if (moderationState === 'pending') {
    queuePendingContent(context, transaction, { targetType: 'moment', targetId, authorId, text });
  }
}

export async function createMoment(
  context: RequestContext,
  { cell, text }: ParsedRequest<'createMoment'>,
): Promise<ApiResponse<'createMoment'>> {
  const { database, userId, now } = context;
  const newMoment: Moment = {
    id: deriveDocumentId(context),
    authorId: userId,
    text,
    cell,
    areaId: getAreaId(cell),
    tieBreaker: Math.random(),
    moderationState: checkText(context, text, 'moment', 'text'),
    createdAt: now,
    expiresAt: now + MOMENT_LIFETIME_MS,
  };
  await enforceCellChangeLimit(context, cell);

  return database.runTransaction(async (transaction) => {
    const [snapshot, author, rateLimitUsage] = await Promise.all([
      transaction.get(getMoments(database).doc(newMoment.id)),
      requireAuthorAccount(context, transaction),
      readRateLimitUsage(context, transaction, MOMENT_RATE_LIMIT, userId),
    ]);
    // A retried request finds the Moment stored.
    if (!snapshot.exists) {
      recordRateLimitUse(context, transaction, rateLimitUsage);
      storeMoment(context, transaction, newMoment);
    }
    const preview = createMomentPreview(snapshot.data() ?? newMoment);
    const card = createOfflineCard(context, createViewer(author.user, author.profile), author);
    return { moment: { ...preview, author: card, band: 1, viewerReply: null } };
  });
}
