import { readFileSync } from 'node:fs';
import path from 'node:path';
import { deleteInBatches } from '../src/core/batches';
import { database } from './database';

const TIMESTAMP_PATTERN = /\b1\d{12}\b/g;

/** Written by the functions and the app of 1.1.0, for Sam and six other users. Its app was offline at the end. */
const FIXTURE_JSON = readFileSync(path.join(__dirname, 'fixtures/release1.json'), 'utf8');

/** The fixture's ids are fixed, since some derive from others, so an earlier test's changes must go first. */
async function deleteEarlierChanges({ userIds, chatId }): Promise<void> {
  const userId = userIds.Sam;
  await database.recursiveDelete(database.doc(`chats/${chatId}`));
  await deleteInBatches(database.collection('sparks').where('fromId', '==', userId));
  await deleteInBatches(database.collection('blocks').where('blockerId', '==', userId));
  for (const otherId of Object.values<string>(userIds)) {
    await database.doc(`pairs/${[userId, otherId].sort().join('_')}`).delete();
    await database.doc(`hiddenUsers/${otherId}`).delete();
  }
}

/** Stores the fixture's Firestore documents as if written just now, and returns it with the phone's saved state. */
export async function loadRelease1() {
  const ageMs = Date.now() - JSON.parse(FIXTURE_JSON).capturedAt;
  const fixture = JSON.parse(FIXTURE_JSON.replace(TIMESTAMP_PATTERN, (timestamp) => String(Number(timestamp) + ageMs)));
  await deleteEarlierChanges(fixture);
  const batch = database.batch();
  for (const [documentPath, data] of Object.entries(fixture.documents)) batch.set(database.doc(documentPath), data);
  await batch.commit();
  return fixture;
}
