import {
  ApiError,
  areImagesUnlocked,
  getAllowedPlanResponses,
  hasFeature,
  isValidPlanTime,
  UNVIEWED_IMAGE_LIFETIME_MS,
  type Chat,
  type ParsedRequest,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { requireFeature } from '../billing/requireFeature';
import type { RequestContext } from '../core/context';
import { getMedia } from '../media/collections';
import { parseMediaKey } from '../media/mediaKey';
import { requireUnusedUpload } from '../media/unusedUpload';
import { checkText } from '../moderation/checkText';
import { createMessageUnavailableError } from './chatAccess';
import { getMessages } from './collections';
import type { MessageContent } from './createMessage';

type MessageRequest = ParsedRequest<'sendMessage'>;
type RequestOfKind<Kind> = Extract<MessageRequest, { kind: Kind }>;

async function prepareMedia(
  context: RequestContext,
  transaction: Transaction,
  chat: Chat,
  request: RequestOfKind<'image' | 'voice'>,
): Promise<MessageContent> {
  const { database, user, now } = context;
  if (request.kind === 'voice') requireFeature(context, 'voiceMessages');
  if (request.kind === 'image' && !areImagesUnlocked(chat)) {
    throw new ApiError('imagesLocked', `Chat ${chat.id} has too few text messages for images.`);
  }

  const { mediaId } = parseMediaKey(request.mediaKey);
  const storedMedia = (await transaction.get(getMedia(database).doc(mediaId))).data();
  const { measurements, moderationState } = requireUnusedUpload(context, mediaId, storedMedia, request.kind);
  const waveform = request.kind === 'voice' ? request.waveform : [];
  const doesExpire = request.kind === 'image' && !hasFeature(user, 'lastingImages', now);
  return {
    kind: request.kind,
    mediaKey: mediaId,
    mediaDetails: 'durationMs' in measurements ? { ...measurements, waveform } : measurements,
    mediaExpiresAt: doesExpire ? now + UNVIEWED_IMAGE_LIFETIME_MS : null,
    moderationState,
  };
}

function preparePlan(context: RequestContext, { kind, place, startsAt }: RequestOfKind<'plan'>): MessageContent {
  if (!isValidPlanTime(startsAt, context.now)) {
    throw new ApiError('planTimeInvalid', 'startsAt must be within MAX_PLAN_LEAD_TIME_MS after now.');
  }
  const moderationState = checkText(context, place, 'message', 'place');
  return { kind, body: place, plan: { startsAt, state: 'proposed' }, moderationState };
}

async function preparePlanResponse(
  { database, userId, now }: RequestContext,
  transaction: Transaction,
  { kind, chatId, planMessageId, response }: RequestOfKind<'planResponse'>,
): Promise<MessageContent> {
  const planMessage = (await transaction.get(getMessages(database, chatId).doc(planMessageId))).data();
  if (planMessage?.kind !== 'plan' || planMessage.plan === null || planMessage.moderationState === 'hidden') {
    throw createMessageUnavailableError(planMessageId);
  }
  const { plan, senderId } = planMessage;
  if (!getAllowedPlanResponses(plan, senderId === userId, now).includes(response)) {
    throw new ApiError('planChanged', `Plan ${planMessageId} with state=${plan.state} rejects response=${response}.`);
  }
  return { kind, plan: { ...plan, state: response }, quotedMessageId: planMessageId, moderationState: 'ok' };
}

/** Applies the rules of the request's kind, and returns the fields of the message that depend on it. Reads only. */
export async function prepareContent(
  context: RequestContext,
  transaction: Transaction,
  chat: Chat,
  request: MessageRequest,
): Promise<MessageContent> {
  if (request.kind === 'plan') return preparePlan(context, request);
  if (request.kind === 'planResponse') return preparePlanResponse(context, transaction, request);

  const { kind, quotedMessageId } = request;
  if (quotedMessageId !== null) {
    const { exists } = await transaction.get(getMessages(context.database, chat.id).doc(quotedMessageId));
    if (!exists) throw createMessageUnavailableError(quotedMessageId);
  }
  if (kind !== 'text') return { ...(await prepareMedia(context, transaction, chat, request)), quotedMessageId };

  const { body } = request;
  return { kind, body, quotedMessageId, moderationState: checkText(context, body, 'message', 'body') };
}
