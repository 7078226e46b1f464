import {
  ApiError,
  MINUTE_MS,
  SPARK_LIFETIME_MS,
  SPLIT_UNLOCK_PICK_COUNT,
  type DistanceBand,
  type ParsedRequest,
  type Spark,
  type Wallet,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { deriveDocumentId } from '../core/identifiers';
import { readRateLimitUsage, recordRateLimitUse, type RateLimit } from '../core/rateLimit';
import { queuePendingContent } from '../moderation/pendingContent';
import { getNotifiedBand } from '../notifications/getNotifiedBand';
import { writeNotification } from '../notifications/writeNotification';
import { prepareDismissalChange } from '../pulse/dismissals';
import { getSplitPickReference } from '../split/collections';
import { chargeWallet, readWallet } from './chargeWallet';
import { getPairReference, getSparks, getWallets, type Pair } from './collections';
import { applySpark, hasIndefiniteCooldown } from './cooldowns';
import { readPairMoment } from './readOpening';

type Request = ParsedRequest<'sendSpark'>;

interface SparkInput {
  request: Request;
  pair: Pair;
  moderationState: Spark['moderationState'];
  isSenderInvisible: boolean;
}

const SPARK_RATE_LIMIT: RateLimit = { name: 'sendSpark', limit: 30, windowMs: MINUTE_MS };

/** Applies the rule of the request's source, and returns the band that the sender was shown there. */
async function checkSource(
  context: RequestContext,
  transaction: Transaction,
  { source, toId, band, momentId }: Request,
): Promise<DistanceBand | null> {
  if (source === 'split') {
    const pick = (await transaction.get(getSplitPickReference(context.database, context.userId, toId))).data();
    if (pick === undefined || pick.count < SPLIT_UNLOCK_PICK_COUNT) {
      throw new ApiError('sparkSplitLocked', `source=split needs ${SPLIT_UNLOCK_PICK_COUNT} picks of user ${toId}.`);
    }
    return band ?? pick.band ?? null;
  }
  // A push carries no band, so its Spark action sends none.
  if (source === 'notification') return band ?? getNotifiedBand(context, transaction, toId, momentId);
  return band;
}

/** Returns the function that lifts an indefinite cooldown of `toId` in their declined Spark and their dismissals. */
async function prepareCooldownLift(context: RequestContext, transaction: Transaction, pair: Pair, toId: string) {
  if (!hasIndefiniteCooldown(pair, toId)) return null;
  const query = getSparks(context.database)
    .where('toId', '==', context.userId)
    .where('fromId', '==', toId)
    .where('cooldown', '==', 'indefinite');
  const [declinedSparks, writeDismissal] = await Promise.all([
    transaction.get(query),
    prepareDismissalChange(context, transaction, toId, context.userId, { waitUntil: null }),
  ]);
  return () => {
    for (const { ref } of declinedSparks.docs) transaction.update(ref, { cooldown: 'lifted' });
    writeDismissal();
  };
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

/** Charges the caller and stores a pending Spark. It reads and then writes, so it ends `transaction`. */
export async function createSpark(
  context: RequestContext,
  transaction: Transaction,
  { request, pair, moderationState, isSenderInvisible }: SparkInput,
): Promise<{ spark: Spark; wallet: Wallet }> {
  const { database, user, now } = context;
  const { toId, ultraMessage } = request;
  const [band, moment, previousWallet, rateLimitUsage, liftCooldown] = await Promise.all([
    checkSource(context, transaction, request),
    readPairMoment(context, transaction, toId, request.source === 'split' ? null : request.momentId),
    readWallet(context, transaction),
    readRateLimitUsage(context, transaction, SPARK_RATE_LIMIT, user.id),
    prepareCooldownLift(context, transaction, pair, toId),
  ]);
  const wallet = chargeWallet(previousWallet, user, ultraMessage !== null, now);
  recordRateLimitUse(context, transaction, rateLimitUsage);

  const spark: Spark = {
    id: deriveDocumentId(context),
    fromId: user.id,
    toId,
    readerIds: [user.id, toId],
    ultra: ultraMessage !== null,
    message: ultraMessage,
    moderationState,
    state: 'pending',
    momentId: moment?.id ?? null,
    // The band would tell the recipient that an invisible sender is nearby.
    band: isSenderInvisible ? null : band,
    chatId: null,
    createdAt: now,
    expiresAt: now + SPARK_LIFETIME_MS,
    answeredAt: null,
    cooldown: 'timed',
  };
  transaction.set(getWallets(database).doc(user.id), wallet);
  writeSpark(context, transaction, spark, pair);
  liftCooldown?.();
  return { spark, wallet };
}
