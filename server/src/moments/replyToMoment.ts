import {
  ApiError,
  DAY_MS,
  getDistanceBand,
  REPLIES_PER_DAY,
  type ApiResponse,
  type DistanceBand,
  type ParsedRequest,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../core/context';
import { readRateLimitUsage, recordRateLimitUse } from '../core/rateLimit';
import { checkText } from '../moderation/checkText';
import { queuePendingContent } from '../moderation/pendingContent';
import { writeNotification } from '../notifications/writeNotification';
import { getAvailableAccounts, type Account } from '../profile/availableAccounts';
import { getPresences, type Presence } from '../pulse/collections';
import { isPresenceFresh } from '../pulse/presence';
import { getPairReference } from '../sparks/collections';
import { getReplyCooldownEnd } from '../sparks/cooldowns';
import { requireContactAllowed } from '../sparks/requireContactAllowed';
import { getMoments, getReplies, getReplyId, isPublished, type Moment, type MomentReply } from './collections';
import { requireAuthorAccount } from './requireAuthorAccount';

const REPLY_RATE_LIMIT = { name: 'replyToMoment', limit: REPLIES_PER_DAY, windowMs: DAY_MS };

function createUnavailableError(momentId: string): ApiError {
  return new ApiError('momentUnavailable', `Moment ${momentId} is unavailable.`);
}

async function requireAvailableMoment(
  context: RequestContext,
  transaction: Transaction,
  momentId: string,
): Promise<{ moment: Moment; author: Account }> {
  const moment = (await transaction.get(getMoments(context.database).doc(momentId))).data();
  if (moment !== undefined && isPublished(moment, context.now)) {
    const authors = await getAvailableAccounts(context, transaction, context.userId, [moment.authorId]);
    const author = authors.get(moment.authorId);
    if (author !== undefined) return { moment, author };
  }
  throw createUnavailableError(momentId);
}

/** Uses the caller's presence and no cell from the request, so the limit on cell changes bounds range probing. */
function requireMomentInRange({ now }: RequestContext, moment: Moment, presence: Presence | undefined): DistanceBand {
  const band = presence?.cell && isPresenceFresh(presence, now) ? getDistanceBand(presence.cell, moment.cell) : null;
  if (band === null) throw createUnavailableError(moment.id);
  return band;
}

function storeReply(context: RequestContext, transaction: Transaction, reply: MomentReply): void {
  const { id, momentId, senderId, recipientId, text, band, moderationState } = reply;
  transaction.create(getReplies(context.database).doc(getReplyId(reply)), reply);
  writeNotification(context, transaction, recipientId, { kind: 'momentReply', actorId: senderId, momentId, band });
  if (moderationState === 'pending') {
    queuePendingContent(context, transaction, {
      targetType: 'momentReply',
      targetId: id,
      authorId: senderId,
      text,
    });
  }
}

export async function replyToMoment(
  context: RequestContext,
  { momentId, text }: ParsedRequest<'replyToMoment'>,
): Promise<ApiResponse<'replyToMoment'>> {
  const { database, userId: senderId, now } = context;
  const moderationState = checkText(context, text, 'message', 'text');

  await database.runTransaction(async (transaction) => {
    const { moment, author } = await requireAvailableMoment(context, transaction, momentId);
    const [existingReply, pair, presence, rateLimitUsage, sender] = await Promise.all([
      transaction.get(getReplies(database).doc(getReplyId({ momentId, senderId }))),
      transaction.get(getPairReference(database, senderId, moment.authorId)),
      transaction.get(getPresences(database).doc(senderId)),
      readRateLimitUsage(context, transaction, REPLY_RATE_LIMIT, senderId),
      requireAuthorAccount(context, transaction),
    ]);
    if (existingReply.data()?.text === text) return; // Retried request.
    if (existingReply.exists)
      throw new ApiError('replyAlreadySent', `Reply ${existingReply.id} exists with another text.`);
    if (author.user.id === senderId) throw new ApiError('replyToOwnMoment', `User ${senderId} is the Moment's author.`);
    const band = requireMomentInRange(context, moment, presence.data());
    requireContactAllowed(context, author, getReplyCooldownEnd(pair.data(), senderId));
    recordRateLimitUse(context, transaction, rateLimitUsage);

    storeReply(context, transaction, {
      id: randomUUID(),
      momentId,
      senderId,
      recipientId: moment.authorId,
      text,
      // The band would tell the author that an invisible sender is nearby.
      band: sender.settings.invisible ? null : band,
      tieBreaker: Math.random(),
      moderationState,
      createdAt: now,
      expiresAt: moment.expiresAt,
    });
  });
  return { text };
}
