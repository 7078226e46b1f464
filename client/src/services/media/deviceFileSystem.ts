import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSystem } from './FileSystem';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

function createFile(directory: Directory, name: string): File {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const deviceFileSystem: FileSystem = {
  openDirectory(location, directoryName) {
    const directory = new Directory(Paths[location], directoryName);

    function findFile(name: string): File | null {
      const file = new File(directory, name);
      return file.exists ? file : null;
    }

    return {
      write: async (name, bytes) => createFile(directory, name).write(bytes),
      read: async (name) => findFile(name)?.bytes() ?? null,
      getUri: async (name) => findFile(name)?.uri ?? null,
      list: async () => (directory.exists ? directory.list() : []).map(({ name }) => name),
      delete: async (name) => findFile(name)?.delete(),
    };
  },

  readTemporaryFile: (uri) => new File(uri).bytes(),

  deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (uri.startsWith('file:') && file.exists) file.delete();
  },

  createSharedArchive(fileName) {
    const file = createFile(getSharedDirectory(), fileName);
    return {
      append: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    };
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
