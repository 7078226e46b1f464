import type { ServerContext } from '../core/context';
import { getMedia } from './collections';

/** Stores a copy under `copyId` that only a moderator's URL can read. Does nothing when the media has been purged. */
export async function copyMediaAsEvidence(
  { database, adapters, now }: ServerContext,
  mediaId: string,
  copyId: string,
): Promise<void> {
  const [snapshot, bytes] = await Promise.all([
    getMedia(database).doc(mediaId).get(),
    adapters.mediaStore.get(mediaId),
  ]);
  const media = snapshot.data();
  if (media === undefined || bytes === null) return;

  const copy = {
    ...media,
    id: copyId,
    uploaderId: null,
    chatId: null,
    messageId: null,
    expiresAt: null,
    createdAt: now,
  };
  await getMedia(database).doc(copyId).set(copy);
  await adapters.mediaStore.put(copyId, bytes);
}
