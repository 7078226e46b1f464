import type { User } from '@nearlight/common';
import {
  FieldPath,
  type CollectionReference,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { getUsers } from '../account/collections';
import { getDocumentsById } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getEmailAccounts, getEmailRestrictions, type EmailAccount, type EmailRestriction } from './collections';
import type { EmailIdentity } from './emailIdentity';

/** Everything stored for the addresses of one mailbox. A suspension or an age block applies to all of them. */
export interface Mailbox {
  emailAccounts: QueryDocumentSnapshot<EmailAccount>[];
  restrictions: QueryDocumentSnapshot<EmailRestriction>[];
  /** The current account of each address, which can be a tombstone. */
  users: User[];
}

type MailboxKey = Pick<EmailIdentity, 'mailboxHash' | 'aliasHashes'>;

async function readMailboxDocuments<Model>(
  transaction: Transaction,
  collection: CollectionReference<Model>,
  { mailboxHash, aliasHashes }: MailboxKey,
): Promise<QueryDocumentSnapshot<Model>[]> {
  const results = await Promise.all([
    transaction.get(collection.where('mailboxHash', '==', mailboxHash)),
    transaction.get(collection.where(FieldPath.documentId(), 'in', aliasHashes)),
  ]);
  const snapshotsById = new Map(results.flatMap(({ docs }) => docs).map((snapshot) => [snapshot.id, snapshot]));
  return [...snapshotsById.values()];
}

export async function readMailbox(
  { database }: ServerContext,
  transaction: Transaction,
  key: MailboxKey,
): Promise<Mailbox> {
  const [emailAccounts, restrictions] = await Promise.all([
    readMailboxDocuments(transaction, getEmailAccounts(database), key),
    readMailboxDocuments(transaction, getEmailRestrictions(database), key),
  ]);
  const userIds = emailAccounts.map((snapshot) => snapshot.data().userId);
  const users = await getDocumentsById(transaction, getUsers(database), userIds);
  return { emailAccounts, restrictions, users: [...users.values()] };
}

/** Returns the mailbox of `user`, which holds only that user while its mailboxHash is unknown. */
export async function readMailboxOfUser(
  context: ServerContext,
  transaction: Transaction,
  user: User,
): Promise<Mailbox> {
  const query = getEmailAccounts(context.database).where('userId', '==', user.id).limit(1);
  const [emailAccount] = (await transaction.get(query)).docs;
  const mailboxHash = emailAccount?.data().mailboxHash;
  if (emailAccount === undefined || !mailboxHash) return { emailAccounts: [], restrictions: [], users: [user] };
  return readMailbox(context, transaction, { mailboxHash, aliasHashes: [emailAccount.id] });
}

/** Adds mailboxHash to the documents that 1.1.0 stored. */
export function backfillMailboxHash(transaction: Transaction, mailbox: Mailbox, mailboxHash: string): void {
  for (const snapshot of [...mailbox.emailAccounts, ...mailbox.restrictions]) {
    if (snapshot.data().mailboxHash === null) transaction.update(snapshot.ref.withConverter(null), { mailboxHash });
  }
}
