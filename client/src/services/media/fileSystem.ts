import { Directory, File, Paths } from 'expo-file-system';
import type { FileDirectory } from './FileDirectory';

/** The system may empty a `cache` directory, and leaves it out of backups. */
export function openFileDirectory(location: 'document' | 'cache', directoryName: string): FileDirectory {
  const getDirectory = () => new Directory(Paths[location], directoryName);

  function findFile(name: string): File | null {
    const file = new File(getDirectory(), name);
    return file.exists ? file : null;
  }

  return {
    async write(name, bytes) {
      const file = new File(getDirectory(), name);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    read: async (name) => findFile(name)?.bytes() ?? null,
    getUri: async (name) => findFile(name)?.uri ?? null,
    list: async () => (getDirectory().exists ? getDirectory().list() : []).map(({ name }) => name),
    delete: async (name) => findFile(name)?.delete(),
  };
}

/** Deletes a file that a picker, camera, recorder or encoder has left in the app's cache. */
export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith('file:') && file.exists) file.delete();
}

export function readTemporaryFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}
