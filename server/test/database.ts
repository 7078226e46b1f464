import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { alignEmulatorTransactionErrors } from './emulatorTransactions';

if (process.env.FIRESTORE_EMULATOR_HOST === undefined) throw new Error('FIRESTORE_EMULATOR_HOST is not set.');
if (getApps().length === 0) initializeApp({ projectId: process.env.GCLOUD_PROJECT });
alignEmulatorTransactionErrors();

/** The emulator's database for the project in GCLOUD_PROJECT. */
export const database = getFirestore();

export async function clearDatabase(): Promise<void> {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing the emulator returned status=${response.status}.`);
}
