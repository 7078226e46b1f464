import { logError } from '../logError';
import type { FileDirectory } from './FileDirectory';
import { openFileDirectory } from './fileSystem';

/** Images and recordings that have not been sent yet. They must survive until then. */
export const unsentFiles = openFileDirectory('document', 'unsent-media');

/** Copies of messages' media, which can be downloaded again. */
export const cachedFiles = openFileDirectory('cache', 'message-media');

/** iOS chooses an audio decoder by the extension. */
export function createFileName(id: string, kind: string): string {
  return `${id}.${kind === 'voice' ? 'm4a' : 'jpg'}`;
}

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
