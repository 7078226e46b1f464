import type { FileSystem } from '@nearlight/client/src/services/media/FileSystem';

/** The browser preview keeps files in Cache Storage and downloads an archive, since expo-file-system has no web build. */
export const browserFileSystem: FileSystem = {
  openDirectory(location, directoryName) {
    const openCache = () => caches.open(`${location}/${directoryName}`);
    const readBlob = async (name: string) => (await (await openCache()).match(`/${name}`))?.blob();

    return {
      write: async (name, bytes) => (await openCache()).put(`/${name}`, new Response(bytes)),
      async read(name) {
        const blob = await readBlob(name);
        return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
      },
      async getUri(name) {
        const blob = await readBlob(name);
        return blob ? URL.createObjectURL(blob) : null;
      },
      list: async () => (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
      delete: async (name) => void (await (await openCache()).delete(`/${name}`)),
    };
  },

  readTemporaryFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),

  createSharedArchive(fileName) {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    return {
      append: (bytes) => void chunks.push(bytes),
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
      },
    };
  },

  // The browser owns a downloaded file.
  deleteSharedFiles() {},
};
