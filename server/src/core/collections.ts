import { DATA_FORMAT_VERSION } from '@nearlight/common';
import type {
  CollectionReference,
  DocumentData,
  Firestore,
  FirestoreDataConverter,
  Transaction,
} from 'firebase-admin/firestore';
import type * as z from 'zod';

/** Stamps each written document with the format version, and validates each one that is read. */
export function createConverter<Model extends DocumentData>(schema: z.ZodType<Model>): FirestoreDataConverter<Model> {
  return {
    toFirestore: (model: DocumentData) => ({ ...model, formatVersion: DATA_FORMAT_VERSION }),
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  };
}

export function openCollection<Model extends DocumentData>(
  database: Firestore,
  path: string,
  schema: z.ZodType<Model>,
): CollectionReference<Model> {
  return database.collection(path).withConverter(createConverter(schema));
}

/** Reads the documents in one request, and returns those that exist by id. */
export async function getDocumentsById<Model>(
  transaction: Transaction,
  collection: CollectionReference<Model>,
  ids: string[],
): Promise<Map<string, Model>> {
  const documents = new Map<string, Model>();
  if (ids.length === 0) return documents;
  for (const snapshot of await transaction.getAll(...ids.map((id) => collection.doc(id)))) {
    const document = snapshot.data();
    if (document !== undefined) documents.set(snapshot.id, document);
  }
  return documents;
}
