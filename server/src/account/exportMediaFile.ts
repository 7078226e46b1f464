import type { ApiResponse, ParsedRequest } from '@nearlight/common';
import { getMessages } from '../chat/collections';
import type { RequestContext } from '../core/context';
import { getMedia, isMediaAvailable, type Media } from '../media/collections';

/** Hiding a message removes its mediaKey. */
async function isHidden({ database }: RequestContext, { id, chatId, messageId }: Media): Promise<boolean> {
  if (chatId === null || messageId === null) return false;
  return (await getMessages(database, chatId).doc(messageId).get()).data()?.mediaKey !== id;
}

/** Returns one of the caller's images or voice messages. An object has at most 1 MB, which bounds the response. */
export async function exportMediaFile(
  context: RequestContext,
  { mediaId }: ParsedRequest<'exportMediaFile'>,
): Promise<ApiResponse<'exportMediaFile'>> {
  const { database, adapters, userId, now } = context;
  const media = (await getMedia(database).doc(mediaId).get()).data();
  if (!isMediaAvailable(media, now) || media.uploaderId !== userId || media.kind === 'verification')
    return { base64: null };
  if (await isHidden(context, media)) return { base64: null };
  return { base64: (await adapters.mediaStore.get(mediaId))?.toString('base64') ?? null };
}
