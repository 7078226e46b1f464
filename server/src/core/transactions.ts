import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** Runs `readDocuments` on one consistent snapshot. It takes no locks, so it delays no writer. */
export function runReadOnlyTransaction<Result>(
  database: Firestore,
  readDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(readDocuments, { readOnly: true });
}
