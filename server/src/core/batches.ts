import type { Firestore, Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

// A commit is limited to 10 MiB, which includes the documents that it deletes. A message can have 80 KB.
const BATCH_SIZE = 100;
const REFERENCE_PAGE_SIZE = 5 * BATCH_SIZE;
const CONCURRENT_DOCUMENT_COUNT = 20;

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

function commitDeletions(database: Firestore, snapshots: QueryDocumentSnapshot[]): Promise<unknown> {
  const batch = database.batch();
  for (const { ref } of snapshots) batch.delete(ref);
  return batch.commit();
}

/** Deletes every result of `query`, and returns the count. It reads only their references. */
export async function deleteInBatches<Model>(query: Query<Model>): Promise<number> {
  let documentCount = 0;
  for (;;) {
    const { docs, size } = await query.select().limit(REFERENCE_PAGE_SIZE).get();
    const batches = Array.from({ length: Math.ceil(size / BATCH_SIZE) }, (_, index) =>
      docs.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
    );
    await Promise.all(batches.map((snapshots) => commitDeletions(query.firestore, snapshots)));
    documentCount += size;
    if (size < REFERENCE_PAGE_SIZE) return documentCount;
  }
}

/**
 * Calls `processDocument` once for every result of `query`. A failure does not block the later documents: the first
 * error is thrown after the last one.
 */
export async function processEachDocument<Model>(
  query: Query<Model>,
  processDocument: (snapshot: QueryDocumentSnapshot<Model>) => Promise<unknown>,
): Promise<void> {
  let firstFailure: PromiseRejectedResult | undefined;
  let lastSnapshot: QueryDocumentSnapshot<Model> | undefined;
  do {
    const pageQuery = lastSnapshot === undefined ? query : query.startAfter(lastSnapshot);
    const { docs } = await pageQuery.limit(CONCURRENT_DOCUMENT_COUNT).get();
    const results = await Promise.allSettled(docs.map(async (snapshot) => processDocument(snapshot)));
    firstFailure ??= results.find((result) => result.status === 'rejected');
    lastSnapshot = docs[CONCURRENT_DOCUMENT_COUNT - 1];
  } while (lastSnapshot !== undefined);
  if (firstFailure !== undefined) throw firstFailure.reason;
}
