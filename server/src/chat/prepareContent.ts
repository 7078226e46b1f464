import {
  ApiError,
  areImagesUnlocked,
  hasFeature,
  UNVIEWED_IMAGE_LIFETIME_MS,
  type Chat,
  type Message,
  type ParsedRequest,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { requireFeature } from '../billing/requireFeature';
import type { RequestContext } from '../core/context';
import { getMedia } from '../media/collections';
import { parseMediaKey } from '../media/mediaKey';
import { requireUnusedUpload } from '../media/unusedUpload';
import { checkText } from '../moderation/checkText';

type MessageContent = Pick<
  Message,
  'kind' | 'body' | 'mediaKey' | 'mediaDetails' | 'mediaExpiresAt' | 'moderationState'
>;

/** Applies the rules of the request's kind, and returns the fields of the message that depend on it. Reads only. */
export async function prepareContent(
  context: RequestContext,
  transaction: Transaction,
  chat: Chat,
  request: ParsedRequest<'sendMessage'>,
): Promise<MessageContent> {
  const { database, user, now } = context;
  if (request.kind === 'text') {
    const { kind, body } = request;
    const moderationState = checkText(context, body, 'message', 'body');
    return { kind, body, mediaKey: null, mediaDetails: null, mediaExpiresAt: null, moderationState };
  }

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
    body: null,
    mediaKey: mediaId,
    mediaDetails: 'durationMs' in measurements ? { ...measurements, waveform } : measurements,
    mediaExpiresAt: doesExpire ? now + UNVIEWED_IMAGE_LIFETIME_MS : null,
    moderationState,
  };
}
