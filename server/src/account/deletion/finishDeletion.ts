import { FieldValue } from 'firebase-admin/firestore';
import { getEmailAccounts, getEmailRestrictions } from '../../auth/collections';
import { createRestriction } from '../../auth/restrictions';
import type { ServerContext } from '../../core/context';
import { getAccountDeletions, getUsers } from '../collections';

/** Removes the last documents that hold userId. A restriction that still stands moves to the address hash. */
export function finishDeletion({ database, now }: ServerContext, userId: string): Promise<void> {
  const userReference = getUsers(database).doc(userId);

  return database.runTransaction(async (transaction) => {
    const [userSnapshot, currentAccounts, successorAccounts] = await Promise.all([
      transaction.get(userReference),
      transaction.get(getEmailAccounts(database).where('userId', '==', userId)),
      transaction.get(getEmailAccounts(database).where('formerUserIds', 'array-contains', userId)),
    ]);
    const tombstone = userSnapshot.data();
    const restriction = tombstone ? createRestriction(tombstone, now) : null;

    for (const emailAccount of currentAccounts.docs) {
      transaction.delete(emailAccount.ref);
      if (restriction === null) continue;
      const { mailboxHash } = emailAccount.data();
      transaction.set(getEmailRestrictions(database).doc(emailAccount.id), { ...restriction, mailboxHash });
    }
    for (const { ref } of successorAccounts.docs) {
      transaction.update(ref, { formerUserIds: FieldValue.arrayRemove(userId) });
    }
    transaction.delete(userReference);
    transaction.delete(getAccountDeletions(database).doc(userId));
  });
}
