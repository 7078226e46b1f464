import { VIEWED_IMAGE_LIFETIME_MS, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { readMessageMedia } from './readMessageMedia';

/** Starts the 24 hours of an expiring image at the recipient's first call. Any other call writes nothing. */
export function markImageViewed(
  context: RequestContext,
  { key }: ParsedRequest<'markImageViewed'>,
): Promise<ApiResponse<'markImageViewed'>> {
  const { database, userId, now } = context;
  return database.runTransaction(async (transaction) => {
    const { media, mediaReference, messageReference } = await readMessageMedia(context, transaction, key);
    if (media.expiresAt === null || media.isViewed || media.uploaderId === userId) {
      return { mediaExpiresAt: media.expiresAt };
    }

    const mediaExpiresAt = now + VIEWED_IMAGE_LIFETIME_MS;
    transaction.update(mediaReference, { isViewed: true, expiresAt: mediaExpiresAt });
    transaction.update(messageReference, { mediaExpiresAt });
    return { mediaExpiresAt };
  });
}
