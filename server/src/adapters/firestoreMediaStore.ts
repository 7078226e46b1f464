import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';
import type { MediaStore } from './mediaStore';

const mediaObjectSchema = z.object({ bytes: z.custom<Buffer>(Buffer.isBuffer) });

/** Keeps each object in one server-only document, which Firestore limits to 1 MiB. */
export function createFirestoreMediaStore(database: Firestore): MediaStore {
  const objects = openCollection(database, 'mediaObjects', mediaObjectSchema);
  return {
    put: async (mediaId, bytes) => void (await objects.doc(mediaId).set({ bytes })),
    get: async (mediaId) => (await objects.doc(mediaId).get()).data()?.bytes ?? null,
    delete: async (mediaId) => void (await objects.doc(mediaId).delete()),
  };
}
