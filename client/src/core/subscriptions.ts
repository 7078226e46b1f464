import {
  doc,
  onSnapshot,
  type DocumentSnapshot,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type * as z from 'zod';
import { getBackend } from './backend';
import { logError } from './logError';

export type Unsubscribe = () => void;

// Offline, Firestore's first snapshot is empty and fromCache, which must not replace the saved copy. With metadata
// changes, the server's confirmation arrives as a snapshot even when the data is the same.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function logListenerError(error: FirestoreError): void {
  // A listener loses its permission in normal use: at sign-out, at suspension, or when a chat closes.
  if (error.code !== 'permission-denied') logError('A Firestore listener failed.', error);
}

/** Returns undefined for a document that this version of the app cannot read. */
function parseDocument<Data>(snapshot: DocumentSnapshot, schema: z.ZodType<Data>): Data | undefined {
  const { data, error } = schema.safeParse(snapshot.data());
  if (error) logError(`Invalid document in collection=${snapshot.ref.parent.id}.`, error);
  return data;
}

/** Reports the document at `path` as the server has it: null when it does not exist. */
export function subscribeToDocument<Data>(
  path: string,
  schema: z.ZodType<Data>,
  onData: (data: Data | null) => void,
  onError = logListenerError,
): Unsubscribe {
  return onSnapshot(
    doc(getBackend().firestore, path),
    LISTEN_OPTIONS,
    (snapshot) => {
      // After a merge into a document that has not loaded yet, the pending snapshot holds only the written fields.
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      const data = snapshot.exists() ? parseDocument(snapshot, schema) : null;
      if (data !== undefined) onData(data);
    },
    onError,
  );
}

/** Reports the results of `query` as the server has them. An unchanged document keeps its object identity. */
export function subscribeToQuery<Data>(
  query: Query,
  schema: z.ZodType<Data>,
  onData: (data: Data[], snapshot: QuerySnapshot) => void,
  onError = logListenerError,
): Unsubscribe {
  const dataById = new Map<string, Data | undefined>();
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') dataById.delete(change.doc.id);
        else dataById.set(change.doc.id, parseDocument(change.doc, schema));
      }
      if (snapshot.metadata.fromCache) return;
      onData(
        snapshot.docs.map(({ id }) => dataById.get(id)).filter((data) => data !== undefined),
        snapshot,
      );
    },
    onError,
  );
}

export function combineSubscriptions(subscriptions: (Unsubscribe | undefined)[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}

export function startInterval(listener: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(listener, intervalMs);
  return () => clearInterval(timer);
}
