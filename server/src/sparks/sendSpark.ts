import {
  ApiError,
  getEffectiveSettings,
  getSparkBalance,
  type ApiResponse,
  type ParsedRequest,
  type Spark,
  type Wallet,
} from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { checkText } from '../moderation/checkText';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getProfiles } from '../profile/collections';
import { readWallet } from './chargeWallet';
import { getSparkCooldownEnd } from './cooldowns';
import { createSpark } from './createSpark';
import { readSparkPair } from './readSparkPair';
import { requireContactAllowed } from './requireContactAllowed';
import { acceptPendingSpark } from './respondToSpark';

type Request = ParsedRequest<'sendSpark'>;
type Response = ApiResponse<'sendSpark'>;

function createSentResponse({ user, now }: RequestContext, request: Request, spark: Spark, wallet: Wallet): Response {
  return {
    outcome: 'sent',
    sparkId: spark.id,
    balance: getSparkBalance(wallet, user, now),
    isMomentUnavailable: request.momentId !== spark.momentId,
  };
}

export async function sendSpark(context: RequestContext, request: Request): Promise<Response> {
  const { database, user, now } = context;
  const { toId, ultraMessage } = request;
  if (toId === user.id) throw new ApiError('sparkToSelf', 'toId must not be the caller.');
  const moderationState = ultraMessage === null ? 'ok' : checkText(context, ultraMessage, 'message', 'ultraMessage');

  return database.runTransaction(async (transaction): Promise<Response> => {
    const [{ pair, sentSpark, pendingSpark }, accounts, profileSnapshot] = await Promise.all([
      readSparkPair(context, transaction, toId),
      getAvailableAccounts(context, transaction, user.id, [toId]),
      transaction.get(getProfiles(database).doc(user.id)),
    ]);
    const profile = profileSnapshot.data();
    const recipient = accounts.get(toId);
    if (profile === undefined || profile.moderationState === 'hidden') {
      throw new ApiError('senderProfileHidden', `User ${user.id} has no published profile.`);
    }
    if (recipient === undefined) throw new ApiError('userUnavailable', `User ${toId} is unavailable.`);

    // Retried request.
    if (sentSpark !== undefined) {
      return createSentResponse(context, request, sentSpark, await readWallet(context, transaction));
    }
    if (pair.chatId !== null) return { outcome: 'chatOpen', chatId: pair.chatId };
    if (pendingSpark?.fromId === user.id) return { outcome: 'alreadyPending' };
    if (pendingSpark !== undefined) {
      const momentId = pendingSpark.momentId ?? request.momentId;
      const chatId = await acceptPendingSpark(context, transaction, pendingSpark, pair, momentId);
      return { outcome: 'accepted', chatId };
    }

    requireContactAllowed(context, recipient, getSparkCooldownEnd(pair, user.id, now));
    const isSenderInvisible = getEffectiveSettings(profile, user, now).invisible;
    const input = { request, pair, moderationState, isSenderInvisible };
    const { spark, wallet } = await createSpark(context, transaction, input);
    return createSentResponse(context, request, spark, wallet);
  });
}
