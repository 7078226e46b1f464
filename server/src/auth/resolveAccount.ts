import { randomUUID } from 'node:crypto';
import { getUsers } from '../account/collections';
import { createAccount } from '../account/createAccount';
import { isUnderage } from '../account/getAge';
import type { ServerContext } from '../core/context';
import { getEmailAccounts, getEmailRestrictions } from './collections';
import { getInheritedFields } from './restrictions';

/** Returns the id of the account of a proven address, and creates the account at the first sign-in. */
export function resolveAccount(context: ServerContext, emailHash: string, timeZone: string): Promise<string> {
  const { database, now } = context;
  const emailAccountReference = getEmailAccounts(database).doc(emailHash);

  return database.runTransaction(async (transaction) => {
    const emailAccount = (await transaction.get(emailAccountReference)).data();
    const user = emailAccount && (await transaction.get(getUsers(database).doc(emailAccount.userId))).data();

    if (user === undefined || user.status === 'deleted') {
      const restriction = await transaction.get(getEmailRestrictions(database).doc(emailHash));
      const userId = randomUUID();
      const formerUserIds = user === undefined ? [] : [...(emailAccount?.formerUserIds ?? []), user.id];
      createAccount(context, transaction, userId, timeZone, getInheritedFields(user ?? restriction.data(), now));
      transaction.set(emailAccountReference, { userId, formerUserIds });
      if (restriction.exists) transaction.delete(restriction.ref);
      return userId;
    }
    if (user.status === 'ineligible' && !isUnderage(user, now)) {
      transaction.update(getUsers(database).doc(user.id), { status: 'onboarding' });
    }
    return user.id;
  });
}
