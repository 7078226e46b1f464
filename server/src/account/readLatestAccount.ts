import type { User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getSuccessorUserId } from '../auth/restrictions';
import type { ServerContext } from '../core/context';
import { getUsers } from './collections';

/** Returns the user `userId`, or for a deleted one the newest account of the same address, which can be deleted too. */
export async function readLatestAccount(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<User | undefined> {
  const readUser = async (id: string) => (await transaction.get(getUsers(context.database).doc(id))).data();
  const user = await readUser(userId);
  return user?.status === 'deleted' ? readUser(await getSuccessorUserId(context, transaction, userId)) : user;
}
