import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Creates an empty ZIP file. It stays until deleteSharedFiles, since an Android app can read it much later. */
export function createSharedArchive(fileName: string) {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  return {
    append: (bytes: Uint8Array<ArrayBuffer>) => file.write(bytes, { append: true }),
    share: () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
  };
}

export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
