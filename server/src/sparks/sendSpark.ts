import {
  ApiError,
  getEffectiveSettings,
  getEffectiveSparkState,
  getSparkBalance,
  MINUTE_MS,
  SPARK_LIFETIME_MS,
  SPLIT_UNLOCK_PICK_COUNT,
  type ApiResponse,
  type ParsedRequest,
  type Spark,
  type Wallet,
} from '@nearlight/common';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { deriveDocumentId } from '../core/identifiers';
import { readRateLimitUsage, recordRateLimitUse, type RateLimit } from '../core/rateLimit';
import { checkText } from '../moderation/checkText';
import { queuePendingContent } from '../moderation/pendingContent';
import { getMoments, isPublished } from '../moments/collections';
import { getNotifiedBand } from '../notifications/getNotifiedBand';
import { writeNotification } from '../notifications/writeNotification';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getProfiles } from '../profile/collections';
import { getSplitPickReference } from '../split/collections';
import { writeAcceptance } from './answerSpark';
import { chargeWallet } from './chargeWallet';
import { createEmptyPair, getPairReference, getSparks, getWallets, type Pair } from './collections';
import { applyExpiry, applySpark, getSparkCooldownEnd, hasIndefiniteCooldown } from './cooldowns';
import { requireContactAllowed } from './requireContactAllowed';

type Request = ParsedRequest<'sendSpark'>;
type Response = ApiResponse<'sendSpark'>;

const SPARK_RATE_LIMIT: RateLimit = { name: 'sendSpark', limit: 30, windowMs: MINUTE_MS };

async function getDocument<Model>(transaction: Transaction, reference: DocumentReference<Model>) {
  return (await transaction.get(reference)).data();
}

/** Returns the request's momentId if it names a published Moment by one of the two users. */
async function getPublishedMomentId(
  { database, userId, now }: RequestContext,
  transaction: Transaction,
  { toId, source, momentId }: Request,
): Promise<string | null> {
  if (momentId === null || source === 'split') return null;
  const moment = await getDocument(transaction, getMoments(database).doc(momentId));
  return moment !== undefined && isPublished(moment, now) && [userId, toId].includes(moment.authorId) ? momentId : null;
}

async function isSplitLocked(
  { database, userId }: RequestContext,
  transaction: Transaction,
  { toId, source }: Request,
): Promise<boolean> {
  if (source !== 'split') return false;
  const pickCount = (await getDocument(transaction, getSplitPickReference(database, userId, toId)))?.count ?? 0;
  return pickCount < SPLIT_UNLOCK_PICK_COUNT;
}

/** A push carries no band, so its Spark action sends none. */
async function getShownBand(context: RequestContext, transaction: Transaction, request: Request) {
  const { band, source, toId, momentId } = request;
  return band === null && source === 'notification' ? getNotifiedBand(context, transaction, toId, momentId) : band;
}

/** Returns the pair as of now, its pending Spark, and the Spark that an earlier attempt of this request created. */
async function readPair(context: RequestContext, transaction: Transaction, toId: string) {
  const { database, userId, now } = context;
  const pair = await getDocument(transaction, getPairReference(database, userId, toId));
  // Two users without a pair document have no Sparks.
  if (pair === undefined) return { pair: createEmptyPair(userId, toId) };

  const sparkId = deriveDocumentId(context);
  const lastSparkId = pair.pendingSparkId ?? sparkId;
  const sparks = await getDocumentsById(transaction, getSparks(database), [...new Set([sparkId, lastSparkId])]);
  const sentSpark = sparks.get(sparkId);
  const lastSpark = sparks.get(lastSparkId);
  if (lastSpark === undefined) return { pair, sentSpark };
  return getEffectiveSparkState(lastSpark, now) === 'pending'
    ? { pair, sentSpark, pendingSpark: lastSpark }
    : { pair: applyExpiry(pair, lastSpark), sentSpark };
}

/** Returns the Sparks of `toId` whose indefinite cooldown the caller's Spark lifts. */
async function readLiftedSparks(context: RequestContext, transaction: Transaction, pair: Pair, toId: string) {
  if (!hasIndefiniteCooldown(pair, toId)) return [];
  const query = getSparks(context.database)
    .where('toId', '==', context.userId)
    .where('fromId', '==', toId)
    .where('cooldown', '==', 'indefinite');
  return (await transaction.get(query)).docs;
}

async function readState(context: RequestContext, transaction: Transaction, request: Request) {
  const { database, userId, user, now } = context;
  const { toId } = request;
  const [accounts, senderProfile, rateLimitUsage, momentId, isLocked, wallet, pairState] = await Promise.all([
    getAvailableAccounts(context, transaction, userId, [toId]),
    getDocument(transaction, getProfiles(database).doc(userId)),
    readRateLimitUsage(context, transaction, SPARK_RATE_LIMIT, userId),
    getPublishedMomentId(context, transaction, request),
    isSplitLocked(context, transaction, request),
    getDocument(transaction, getWallets(database).doc(userId)),
    readPair(context, transaction, toId),
  ]);
  const recipient = accounts.get(toId);
  if (wallet === undefined) throw new ApiError('accountDeleted', `User ${userId} has no wallet.`);
  if (senderProfile === undefined || senderProfile.moderationState === 'hidden') {
    throw new ApiError('senderProfileHidden', `User ${userId} has no published profile.`);
  }
  if (recipient === undefined) throw new ApiError('userUnavailable', `User ${toId} is unavailable.`);
  const isSenderInvisible = getEffectiveSettings(senderProfile, user, now).invisible;
  return { isSenderInvisible, recipient, rateLimitUsage, momentId, isLocked, wallet, ...pairState };
}

function writeSpark(context: RequestContext, transaction: Transaction, spark: Spark, pair: Pair): void {
  const { database } = context;
  const { id: sparkId, fromId, toId, band, momentId, message } = spark;
  transaction.create(getSparks(database).doc(sparkId), spark);
  transaction.set(getPairReference(database, fromId, toId), applySpark(pair, spark));
  writeNotification(context, transaction, toId, { kind: 'sparkReceived', actorId: fromId, sparkId, band, momentId });
  if (message !== null && spark.moderationState === 'pending') {
    queuePendingContent(context, transaction, {
      targetType: 'spark',
      targetId: sparkId,
      authorId: fromId,
      text: message,
    });
  }
}

function createSentResponse({ user, now }: RequestContext, request: Request, spark: Spark, wallet: Wallet): Response {
  return {
    outcome: 'sent',
    sparkId: spark.id,
    balance: getSparkBalance(wallet, user, now),
    isMomentGone: request.momentId !== spark.momentId,
  };
}

export async function sendSpark(context: RequestContext, request: Request): Promise<Response> {
  const { database, user, now } = context;
  const { toId, ultraMessage } = request;
  if (toId === user.id) throw new ApiError('sparkToSelf', 'toId must not be the caller.');
  const moderationState = ultraMessage === null ? 'ok' : checkText(context, ultraMessage, 'message', 'ultraMessage');

  return database.runTransaction(async (transaction): Promise<Response> => {
    const { sentSpark, pendingSpark, pair, wallet, ...state } = await readState(context, transaction, request);
    if (sentSpark !== undefined) return createSentResponse(context, request, sentSpark, wallet); // Retried request.
    if (pair.chatId !== null) return { outcome: 'chatOpen', chatId: pair.chatId };
    if (pendingSpark?.fromId === user.id) return { outcome: 'alreadyPending' };
    if (pendingSpark !== undefined)
      return { outcome: 'accepted', chatId: writeAcceptance(context, transaction, pendingSpark) };

    requireContactAllowed(context, state.recipient, getSparkCooldownEnd(pair, user.id, now));
    if (state.isLocked) {
      throw new ApiError('sparkSplitLocked', `source=split needs ${SPLIT_UNLOCK_PICK_COUNT} picks of user ${toId}.`);
    }
    const chargedWallet = chargeWallet(wallet, user, ultraMessage !== null, now);
    const band = await getShownBand(context, transaction, request);
    const liftedSparks = await readLiftedSparks(context, transaction, pair, toId);
    recordRateLimitUse(context, transaction, state.rateLimitUsage);

    const spark: Spark = {
      id: deriveDocumentId(context),
      fromId: user.id,
      toId,
      readerIds: [user.id, toId],
      ultra: ultraMessage !== null,
      message: ultraMessage,
      moderationState,
      state: 'pending',
      momentId: state.momentId,
      // The band would tell the recipient that an invisible sender is nearby.
      band: state.isSenderInvisible ? null : band,
      chatId: null,
      createdAt: now,
      expiresAt: now + SPARK_LIFETIME_MS,
      answeredAt: null,
      cooldown: 'timed',
    };
    for (const { ref } of liftedSparks) transaction.update(ref, { cooldown: 'lifted' });
    transaction.set(getWallets(database).doc(user.id), chargedWallet);
    writeSpark(context, transaction, spark, pair);
    return createSentResponse(context, request, spark, chargedWallet);
  });
}
