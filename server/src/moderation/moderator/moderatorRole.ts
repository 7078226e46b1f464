import { getAuth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { getUsers } from '../../account/collections';
import { getModerators } from '../collections';

/** `name` identifies the moderator in the audit log. The claim reaches the user with their next ID token. */
export async function grantModeratorRole(database: Firestore, userId: string, name: string): Promise<void> {
  const status = (await getUsers(database).doc(userId).get()).data()?.status;
  if (status !== 'active' && status !== 'onboarding') {
    throw new Error(`User ${userId} has status=${status ?? 'none'}; expected active or onboarding.`);
  }
  await getAuth().setCustomUserClaims(userId, { moderator: true });
  await getModerators(database).doc(userId).set({ name, createdAt: Date.now() });
}

/** Deleting the record ends the access at once, although issued ID tokens keep the claim for up to an hour. */
export async function revokeModeratorRole(database: Firestore, userId: string): Promise<void> {
  await getModerators(database).doc(userId).delete();
  await getAuth().setCustomUserClaims(userId, null);
}
