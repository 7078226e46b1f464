import { Firestore } from 'firebase-admin/firestore';

/**
 * When one read of a transaction loses a lock, the emulator fails its other reads with "Transaction is invalid or
 * closed". The SDK reruns a transaction only for Firestore's own wording, so this gives the error that wording.
 */
export function alignEmulatorTransactionErrors(): void {
  const { runTransaction } = Firestore.prototype;

  function rethrowWithFirestoreWording(error: unknown): never {
    if (error instanceof Error)
      error.message = error.message.replace('Transaction is invalid or closed', 'The transaction has expired');
    throw error;
  }

  Firestore.prototype.runTransaction = function runAlignedTransaction<Result>(
    this: Firestore,
    ...[updateFunction, options]: Parameters<typeof runTransaction<Result>>
  ) {
    return (runTransaction<Result>).call(
      this,
      (transaction) => updateFunction(transaction).catch(rethrowWithFirestoreWording),
      options,
    );
  };
}
