import type { MediaKind } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { createMediaUnavailableError, getMedia, isMediaAvailable, type Media } from './collections';
import { decryptBytes } from './encryption';
import { parseMediaKey } from './mediaKey';

/** A key works only for its uploader, only for the kind that it was uploaded as, and only once. */
export function requireUnusedUpload(
  { userId, now }: RequestContext,
  mediaId: string,
  media: Media | undefined,
  kind: MediaKind,
): Media {
  if (!isMediaAvailable(media, now) || media.uploaderId !== userId || media.kind !== kind || media.messageId !== null) {
    throw createMediaUnavailableError(mediaId);
  }
  return media;
}

/** Returns the caller's decrypted frame as an upright JPEG, or throws `mediaUnavailable`. */
export async function readVerificationFrame(context: RequestContext, key: string): Promise<Buffer> {
  const { mediaId, secret } = parseMediaKey(key);
  const media = (await getMedia(context.database).doc(mediaId).get()).data();
  requireUnusedUpload(context, mediaId, media, 'verification');

  const ciphertext = await context.adapters.mediaStore.get(mediaId);
  const frame = ciphertext && decryptBytes(ciphertext, secret);
  if (frame === null) throw createMediaUnavailableError(mediaId);
  return frame;
}
