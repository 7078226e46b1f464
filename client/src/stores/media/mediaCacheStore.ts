import { timestampSchema, type Message } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import { getNow } from '../../core/clock';

const MAX_CACHED_FILE_COUNT = 200;

const cacheEntrySchema = z.object({
  messageId: z.string(),
  fileName: z.string(),
  otherUserId: z.string(),
  expiresAt: timestampSchema.nullable(),
});

type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** The index of cachedFiles, oldest first. A file is deleted when its entry is. */
export const useMediaCacheStore = createAccountStore<{ entries: CacheEntry[] }>({
  name: 'mediaCache',
  initialState: { entries: [] },
  schema: z.object({ entries: z.array(cacheEntrySchema) }),
  removeUser: ({ entries }, userId) => ({ entries: entries.filter(({ otherUserId }) => otherUserId !== userId) }),
});

/** iOS chooses an audio decoder by the extension. */
export function createFileName(id: string, kind: string): string {
  return `${id}.${kind === 'voice' ? 'm4a' : 'jpg'}`;
}

export function addCacheEntry({ id, kind, mediaExpiresAt }: Message, otherUserId: string): void {
  const entry = { messageId: id, fileName: createFileName(id, kind), otherUserId, expiresAt: mediaExpiresAt };
  useMediaCacheStore.setState(({ entries }) => ({
    entries: [...entries.filter(({ messageId }) => messageId !== id), entry].slice(-MAX_CACHED_FILE_COUNT),
  }));
}

export function removeExpiredCacheEntries(): void {
  const { entries } = useMediaCacheStore.getState();
  const remainingEntries = entries.filter(({ expiresAt }) => expiresAt === null || expiresAt > getNow());
  if (remainingEntries.length < entries.length) useMediaCacheStore.setState({ entries: remainingEntries });
}

/** Applies a changed expiry to the cached copies of `messages`. The media of a hidden message expires at once. */
export function updateCacheEntries(messages: Message[]): void {
  const { entries } = useMediaCacheStore.getState();
  const expiryById = new Map(messages.map(({ id, mediaKey, mediaExpiresAt }) => [id, mediaKey ? mediaExpiresAt : 0]));
  const updatedEntries = entries.map((entry) => {
    const expiresAt = expiryById.get(entry.messageId);
    return expiresAt === undefined || expiresAt === entry.expiresAt ? entry : { ...entry, expiresAt };
  });
  if (updatedEntries.every((entry, index) => entry === entries[index])) return;
  useMediaCacheStore.setState({ entries: updatedEntries });
  removeExpiredCacheEntries();
}
