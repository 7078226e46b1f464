import type { FileDirectory } from './FileDirectory';

/** The browser preview keeps files in Cache Storage, since expo-file-system has no web implementation. */
export function openFileDirectory(location: 'document' | 'cache', directoryName: string): FileDirectory {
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
}

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function readTemporaryFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
