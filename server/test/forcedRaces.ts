import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import { database } from './database';

/** Firestore does not show that a commit is waiting for a lock, so one that takes this long counts as waiting. */
const LOCK_WAIT_MS = 700;

type Operation = (options: { database: Firestore }) => Promise<unknown>;

function createSignal() {
  let resolve: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Returns a database whose read-write transactions await `beforeCommit` between their reads and their commit. */
function interceptTransactions(beforeCommit: () => Promise<void> | void): Firestore {
  const runTransaction: Firestore['runTransaction'] = (updateFunction, options) =>
    database.runTransaction(async (transaction) => {
      const result = await updateFunction(transaction);
      if (!options?.readOnly) await beforeCommit();
      return result;
    }, options);
  return Object.assign(Object.create(database), { runTransaction });
}

/** Returns a database whose batches await `beforeCommit` if they update a document. */
function interceptUpdateBatches(beforeCommit: () => Promise<void>): Firestore {
  function createBatch() {
    const batch = database.batch();
    const update = jest.spyOn(batch, 'update');
    const commit = batch.commit.bind(batch);
    batch.commit = async () => {
      if (update.mock.calls.length > 0) await beforeCommit();
      return commit();
    };
    return batch;
  }
  return Object.assign(Object.create(database), { batch: createBatch });
}

/** Holds `operation` after the reads of its transaction until `rival` has finished, or is waiting for its locks. */
export async function raceWithTransaction(operation: Operation, rival: Operation): Promise<void> {
  const [held, released, rivalCommitting] = [createSignal(), createSignal(), createSignal()];
  const operationResult = operation({
    database: interceptTransactions(() => {
      held.resolve();
      return released.promise;
    }),
  });
  await Promise.race([held.promise, operationResult]);

  const rivalResult = rival({ database: interceptTransactions(rivalCommitting.resolve) });
  await Promise.race([rivalResult, rivalCommitting.promise.then(() => sleep(LOCK_WAIT_MS))]).finally(released.resolve);
  await Promise.all([operationResult, rivalResult]);
}

/** Runs the whole of `rival` between the reads of `operation` and its first batch of updates. */
export async function raceWithBatch(operation: Operation, rival: Operation): Promise<void> {
  let rivalResult: Promise<unknown> | undefined;
  await operation({ database: interceptUpdateBatches(async () => void (await (rivalResult ??= rival({ database })))) });
  if (rivalResult === undefined) throw new Error('operation committed no batch of updates.');
  await rivalResult;
}

/** Returns a database on which the first attempt of the first transaction is aborted, as by contention. */
export function abortFirstAttempt(): Firestore {
  let attemptCount = 0;
  return interceptTransactions(() => {
    if (attemptCount++ === 0) throw Object.assign(new Error('Aborted by the test.'), { code: GrpcStatus.ABORTED });
  });
}
