import { clearDatabase, database } from './database';
import { listDeclaredCollections } from './scanDatabase';

/** Reads every collection of the server, and returns the function that resets the database to that state. */
export async function createDatabaseSnapshot(): Promise<() => Promise<void>> {
  const results = await Promise.all(listDeclaredCollections().map((id) => database.collectionGroup(id).get()));
  return async () => {
    await clearDatabase();
    const batch = database.batch();
    for (const snapshot of results.flatMap(({ docs }) => docs)) batch.set(snapshot.ref, snapshot.data());
    await batch.commit();
  };
}
