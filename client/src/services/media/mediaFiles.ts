import { logError } from '../../core/logError';
import { getServices } from '../services';
import type { FileDirectory } from './FileSystem';

/** Opens the directory at each use, since createApp receives the file system after this module has loaded. */
function openFileDirectory(location: 'document' | 'cache', directoryName: string): FileDirectory {
  const getDirectory = () => getServices().fileSystem.openDirectory(location, directoryName);
  return {
    write: (name, bytes) => getDirectory().write(name, bytes),
    read: (name) => getDirectory().read(name),
    getUri: (name) => getDirectory().getUri(name),
    list: () => getDirectory().list(),
    delete: (name) => getDirectory().delete(name),
  };
}

/** Images and recordings that have not been sent yet. They must survive until then. */
export const unsentFiles = openFileDirectory('document', 'unsent-media');

/** Copies of messages' media, which can be downloaded again. */
export const cachedFiles = openFileDirectory('cache', 'message-media');

/** A failure is logged: the next launch deletes what is left. */
export async function deleteFiles(directory: FileDirectory, shouldDelete: (name: string) => boolean): Promise<void> {
  try {
    await Promise.all((await directory.list()).filter(shouldDelete).map(directory.delete));
  } catch (error) {
    logError('Could not delete media files.', error);
  }
}

export async function deleteAllMediaFiles(): Promise<void> {
  await Promise.all([unsentFiles, cachedFiles].map((directory) => deleteFiles(directory, () => true)));
}
