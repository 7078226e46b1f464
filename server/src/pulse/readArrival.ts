import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import { getActiveAccounts, type Account } from '../profile/availableAccounts';

/** Returns the caller's account and the users to leave out, or null when the arrival must not be announced. */
export async function readArrival(
  context: RequestContext,
  transaction: Transaction,
): Promise<{ account: Account; hiddenUserIds: Set<string> } | null> {
  const [accounts, hiddenUserIds] = await Promise.all([
    getActiveAccounts(context, transaction, [context.userId]),
    getHiddenUserIds(context, transaction, context.userId),
  ]);
  const account = accounts.get(context.userId);
  // A live card or an alert shows that its user is active, which appearOffline hides.
  if (account === undefined || account.settings.invisible || account.settings.appearOffline) return null;
  return { account, hiddenUserIds };
}
