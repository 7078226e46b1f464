import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { getChats } from '../chat/collections';
import type { ServerContext } from '../core/context';
import { getMedia, isMediaAvailable } from './collections';
import { verifyMediaQuery } from './mediaUrl';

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

/** The signature in the query is the only credential. */
export async function downloadMedia(context: ServerContext, request: Request, response: Response): Promise<void> {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  const media = await readSignedMedia(context, request.query);
  if (media === null) response.sendStatus(404);
  else response.type(media.contentType).send(media.bytes);
}
