import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../core/context';
import { getMedia } from './collections';

/** Returns the id of a copy that only a moderator's URL can read, or null when the media is gone. */
export async function copyMediaAsEvidence(
  { database, adapters, now }: ServerContext,
  mediaId: string,
): Promise<string | null> {
  const [snapshot, bytes] = await Promise.all([
    getMedia(database).doc(mediaId).get(),
    adapters.mediaStore.get(mediaId),
  ]);
  const media = snapshot.data();
  if (media === undefined || bytes === null) return null;

  const id = randomUUID();
  const copy = { ...media, id, uploaderId: null, chatId: null, messageId: null, expiresAt: null, createdAt: now };
  await getMedia(database).doc(id).create(copy);
  await adapters.mediaStore.put(id, bytes);
  return id;
}
