import {
  ApiError,
  DAY_MS,
  MAX_MEDIA_BYTE_COUNT,
  MINUTE_MS,
  type ApiResponse,
  type MediaKind,
  type ParsedRequest,
} from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { requireFeature } from '../billing/requireFeature';
import type { RequestContext } from '../core/context';
import { getMedia, type Media } from './collections';
import { encryptBytes } from './encryption';
import { formatMediaKey } from './mediaKey';

/** How long an upload that nothing uses is kept. A frame's lifetime plus the cleanup interval stays under 10 minutes. */
const UPLOAD_LIFETIMES_MS: Record<MediaKind, number> = { image: DAY_MS, voice: DAY_MS, verification: 5 * MINUTE_MS };

const IMAGE_QUALITY = 75;
/** High, because the face check measures sharpness. */
const FRAME_QUALITY = 92;

type CheckedUpload = Pick<Media, 'measurements' | 'moderationState'> & { bytes: Buffer };

// The decoders are imported on use, so that no other function loads them at cold start.
async function checkUpload(context: RequestContext, kind: MediaKind, upload: Buffer): Promise<CheckedUpload> {
  if (kind === 'voice') {
    requireFeature(context, 'voiceMessages');
    const { measureVoice } = await import('./measureVoice');
    return { bytes: upload, measurements: measureVoice(upload), moderationState: 'ok' };
  }

  const { sanitizeImage } = await import('./sanitizeImage');
  if (kind === 'verification') return { ...(await sanitizeImage(upload, FRAME_QUALITY)), moderationState: 'ok' };

  const image = await sanitizeImage(upload, IMAGE_QUALITY);
  const moderationState = await context.adapters.moderateImage(image.bytes);
  if (moderationState === 'blocked') throw new ApiError('contentBlocked', 'Moderation blocked the image.');
  return { ...image, moderationState };
}

/** Returns the key. Every attempt gets a new id, so a retry never overwrites bytes; a lost key's upload expires unused. */
export async function storeUpload(
  { database, adapters, userId, now }: RequestContext,
  kind: MediaKind,
  { bytes, ...checkResult }: CheckedUpload,
): Promise<string> {
  // The record is written before the bytes, so that the cleanup job finds them after a crash at any point.
  const id = randomUUID();
  await getMedia(database)
    .doc(id)
    .create({
      ...checkResult,
      id,
      uploaderId: userId,
      kind,
      chatId: null,
      messageId: null,
      isViewed: false,
      expiresAt: now + UPLOAD_LIFETIMES_MS[kind],
      createdAt: now,
    });

  if (kind !== 'verification') {
    await adapters.mediaStore.put(id, bytes);
    return id;
  }
  // Firestore keeps deleted versions for a while. The secret is stored nowhere, so they stay unreadable.
  const { ciphertext, secret } = encryptBytes(bytes);
  await adapters.mediaStore.put(id, ciphertext);
  return formatMediaKey(id, secret);
}

export async function uploadMedia(
  context: RequestContext,
  { kind, base64 }: ParsedRequest<'uploadMedia'>,
): Promise<ApiResponse<'uploadMedia'>> {
  const upload = Buffer.from(base64, 'base64');
  if (upload.length > MAX_MEDIA_BYTE_COUNT) {
    throw new ApiError('mediaTooLarge', `The upload has ${upload.length} bytes; at most ${MAX_MEDIA_BYTE_COUNT}.`, {
      limit: MAX_MEDIA_BYTE_COUNT,
    });
  }
  return { key: await storeUpload(context, kind, await checkUpload(context, kind, upload)) };
}
