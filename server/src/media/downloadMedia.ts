import { onRequest } from 'firebase-functions/https';
import { getChats } from '../chat/collections';
import type { ServerContext } from '../core/context';
import { logError } from '../core/errors';
import { getMedia, isMediaAvailable } from './collections';
import { verifyMediaQuery } from './mediaUrl';

/** A download holds several copies of up to 1 MB. The default of 80 would exceed the function's 256 MiB. */
const DOWNLOAD_CONCURRENCY = 20;

/** Returns the media that a signed query names. Null when the query is invalid or the media is no longer available. */
export async function readSignedMedia(context: ServerContext, query: unknown) {
  const { database, adapters, now } = context;
  const grant = verifyMediaQuery(context, query);
  if (grant === null) return null;

  const media = (await getMedia(database).doc(grant.mediaId).get()).data();
  if (!isMediaAvailable(media, now) || media.kind === 'verification') return null;
  if (grant.audience === 'user') {
    const chat = media.chatId === null ? undefined : (await getChats(database).doc(media.chatId).get()).data();
    if (chat?.state !== 'open') return null;
  }

  const bytes = await adapters.mediaStore.get(media.id);
  return bytes && { bytes, contentType: media.kind === 'image' ? 'image/jpeg' : 'audio/mp4' };
}

export function createDownloadFunction(createContext: () => ServerContext) {
  // The signature is the only credential, so any origin may fetch it, as the moderator screen does.
  return onRequest({ cors: true, concurrency: DOWNLOAD_CONCURRENCY }, async (request, response) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    try {
      const media = await readSignedMedia(createContext(), request.query);
      if (media === null) response.sendStatus(404);
      else response.type(media.contentType).send(media.bytes);
    } catch (error) {
      logError('downloadMedia', error);
      response.sendStatus(503);
    }
  });
}
