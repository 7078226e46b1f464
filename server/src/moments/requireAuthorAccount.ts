import { ApiError } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getActiveAccounts, type Account } from '../profile/availableAccounts';

/** Returns the caller's account. Nobody would see the text of a user whose profile is hidden, so that is rejected. */
export async function requireAuthorAccount(context: RequestContext, transaction: Transaction): Promise<Account> {
  const account = (await getActiveAccounts(context, transaction, [context.userId])).get(context.userId);
  if (account === undefined) throw new ApiError('authorProfileHidden', `User ${context.userId} has a hidden profile.`);
  return account;
}
