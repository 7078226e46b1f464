import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

/**
 * Applies `write` to every result of `query`, in batches, and returns the count. `write` must remove the document
 * from the results, so that an interrupted run continues where it stopped.
 */
export async function writeInBatches<Model>(
  query: Query<Model>,
  write: (batch: WriteBatch, snapshot: QueryDocumentSnapshot<Model>) => void,
): Promise<number> {
  let documentCount = 0;
  for (;;) {
    const { docs, size, empty } = await query.limit(BATCH_SIZE).get();
    if (empty) return documentCount;
    const batch = query.firestore.batch();
    for (const snapshot of docs) write(batch, snapshot);
    await batch.commit();
    documentCount += size;
  }
}

export function deleteInBatches<Model>(query: Query<Model>): Promise<number> {
  return writeInBatches(query, (batch, snapshot) => batch.delete(snapshot.ref));
}
