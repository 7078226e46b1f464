import type { CollectionReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { database } from './database';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');
const COLLECTION_PATH_PATTERN = /(?:openCollection\(\s*\w+,\s*|\.collection\()['`]([^'`]+)['`]/g;

/** Returns the id of every collection that the server's source opens. */
export function listDeclaredCollections(): string[] {
  const collectionIds = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .flatMap((fileName) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(COLLECTION_PATH_PATTERN),
    ])
    .map(([, collectionPath = '']) => path.posix.basename(collectionPath));
  return [...new Set(collectionIds)].sort();
}

/** listDocuments also finds a deleted document that still has subcollections. */
async function readCollection(collection: CollectionReference): Promise<DocumentSnapshot[]> {
  const references = await collection.listDocuments();
  const subcollections = (await Promise.all(references.map((reference) => reference.listCollections()))).flat();
  const snapshots = await Promise.all([
    collection.get().then(({ docs }) => docs),
    ...subcollections.map(readCollection),
  ]);
  return snapshots.flat();
}

/** A JSON.stringify replacer that shows the text in a Bytes field, such as the user ids in an index block. */
function decodeBytes(this: Record<string, unknown>, key: string, value: unknown): unknown {
  const storedValue = this[key];
  return Buffer.isBuffer(storedValue) ? storedValue.toString('latin1') : value;
}

/** Reads the whole database, and returns the id of each collection in which a path or a value has one of `texts`. */
export async function findCollectionsContaining(texts: string[]): Promise<string[]> {
  // The simulated store's ledger represents Apple's and Google's records, not Nearlight's.
  const collections = (await database.listCollections()).filter(({ id }) => id !== 'devStoreLedger');
  const snapshots = (await Promise.all(collections.map(readCollection))).flat();
  const collectionIds = snapshots
    .filter((snapshot) => {
      const content = JSON.stringify([snapshot.ref.path, snapshot.data()], decodeBytes);
      return texts.some((text) => content.includes(text));
    })
    .map(({ ref }) => ref.parent.id);
  return [...new Set(collectionIds)].sort();
}
