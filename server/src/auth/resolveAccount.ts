import { ApiError, type ParsedRequest, type User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getUsers } from '../account/collections';
import { createAccount } from '../account/createAccount';
import { isUnderage } from '../account/getAge';
import { readInheritedSparkUsage } from '../account/inheritance';
import type { ServerContext } from '../core/context';
import { getEmailAccounts } from './collections';
import type { EmailIdentity } from './emailIdentity';
import { backfillMailboxHash, readMailbox } from './mailbox';
import { getInheritedFields } from './restrictions';

function findBySpelling<Snapshot extends { id: string }>(snapshots: Snapshot[], { spellingHashes }: EmailIdentity) {
  return spellingHashes.flatMap((emailHash) => snapshots.filter(({ id }) => id === emailHash)).at(0);
}

function liftExpiredAgeBlock({ database, now }: ServerContext, transaction: Transaction, user: User): void {
  if (user.status !== 'ineligible' || isUnderage(user, now)) return;
  transaction.update(getUsers(database).doc(user.id), {
    status: 'onboarding',
    birthDate: user.isBirthDateProvisional ? null : user.birthDate,
    isBirthDateProvisional: false,
  });
}

/**
 * Returns the id of the account of a proven address, and creates the account at the first sign-in. It reads and then
 * writes, so it comes after the other reads of `transaction`.
 */
export async function resolveAccount(
  context: ServerContext,
  transaction: Transaction,
  identity: EmailIdentity,
  { timeZone, requiresAccount }: Pick<ParsedRequest<'verifySignInCode'>, 'timeZone' | 'requiresAccount'>,
): Promise<string> {
  const { database, now } = context;
  const { emailHash, mailboxHash } = identity;
  const mailbox = await readMailbox(context, transaction, identity);
  const emailAccount = findBySpelling(mailbox.emailAccounts, identity);
  const user = mailbox.users.find(({ id }) => id === emailAccount?.data().userId);

  if (user !== undefined && user.status !== 'deleted') {
    backfillMailboxHash(transaction, mailbox, mailboxHash);
    liftExpiredAgeBlock(context, transaction, user);
    return user.id;
  }
  if (requiresAccount) throw new ApiError('accountNotFound', 'The address has no account, and requiresAccount=true.');

  const sparkUsage = user && (await readInheritedSparkUsage(context, transaction, user.id));
  const ownRestriction = findBySpelling(mailbox.restrictions, identity);
  const inheritedFields = getInheritedFields(mailbox, user ?? ownRestriction?.data(), now);
  const userId = randomUUID();
  const formerUserIds = user === undefined ? [] : [...(emailAccount?.data().formerUserIds ?? []), user.id];

  backfillMailboxHash(transaction, mailbox, mailboxHash);
  createAccount(context, transaction, userId, { timeZone, ...inheritedFields }, sparkUsage);
  transaction.set(getEmailAccounts(database).doc(emailAccount?.id ?? emailHash), {
    userId,
    formerUserIds,
    mailboxHash,
  });
  // The new account holds the restriction from now on.
  if (ownRestriction !== undefined) transaction.delete(ownRestriction.ref);
  return userId;
}
