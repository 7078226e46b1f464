import { ApiError, type User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getUsers } from './collections';

/** Reads the caller again inside `transaction`, for a handler that writes on the basis of the user document. */
export async function getCurrentUser({ database, userId }: RequestContext, transaction: Transaction): Promise<User> {
  const user = (await transaction.get(getUsers(database).doc(userId))).data();
  if (user === undefined || user.status === 'deleted')
    throw new ApiError('accountDeleted', `User ${userId} is deleted.`);
  return user;
}
