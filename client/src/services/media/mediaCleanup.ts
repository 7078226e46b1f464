import { MINUTE_MS } from '@nearlight/common';
import { subscribeToResume } from '../../core/deviceStore';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { useDraftStore } from '../../stores/chat/draftStore';
import { removeExpiredCacheEntries, useMediaCacheStore } from '../../stores/media/mediaCacheStore';
import { messageOutbox } from '../chat/messageOutbox';
import { isUpload } from '../chat/queuedMessage';
import type { FileDirectory } from './FileSystem';
import { cachedFiles, deleteFiles, unsentFiles } from './mediaFiles';

function listUnsentFileNames(): string[] {
  const { entries } = messageOutbox.useStore.getState();
  return [
    ...entries.flatMap(({ payload }) => (isUpload(payload) ? payload.fileName : [])),
    ...Object.values(useDraftStore.getState().drafts).flatMap(({ recording }) => recording?.fileName ?? []),
  ];
}

function listCachedFileNames(): string[] {
  return useMediaCacheStore.getState().entries.map(({ fileName }) => fileName);
}

/** Deletes the files that are unused now, and returns the function that deletes those that have become unused since. */
function trackUsedFiles(directory: FileDirectory, listUsedNames: () => string[]): () => void {
  let usedNames = listUsedNames();
  void deleteFiles(directory, (name) => !usedNames.includes(name));

  return () => {
    const previousNames = usedNames;
    usedNames = listUsedNames();
    const releasedNames = previousNames.filter((name) => !usedNames.includes(name));
    if (releasedNames.length > 0) void deleteFiles(directory, (name) => releasedNames.includes(name));
  };
}

/** Keeps a media file on the device only for as long as a draft, an outbox entry or an unexpired message uses it. */
export function startMediaCleanup(): Unsubscribe {
  removeExpiredCacheEntries();
  const timer = setInterval(removeExpiredCacheEntries, MINUTE_MS);
  const deleteReleasedUnsentFiles = trackUsedFiles(unsentFiles, listUnsentFileNames);

  return combineSubscriptions([
    () => clearInterval(timer),
    subscribeToResume(removeExpiredCacheEntries),
    useMediaCacheStore.subscribe(trackUsedFiles(cachedFiles, listCachedFileNames)),
    messageOutbox.useStore.subscribe(deleteReleasedUnsentFiles),
    useDraftStore.subscribe(deleteReleasedUnsentFiles),
  ]);
}
