import type { ApiResponse, ParsedRequest, ProfileCard } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getPresences } from '../pulse/collections';
import { getAvailableAccounts, type Account } from './availableAccounts';
import { createProfileCard } from './createProfileCard';

/** Returns the cards of the available users that `shouldInclude` accepts, in the order of `userIds`. */
export async function readProfileCards(
  context: RequestContext,
  transaction: Transaction,
  userIds: string[],
  shouldInclude: (account: Account) => boolean = () => true,
): Promise<ProfileCard[]> {
  const { database, user: viewer, now } = context;
  const [accounts, presences] = await Promise.all([
    getAvailableAccounts(context, transaction, viewer.id, userIds),
    getDocumentsById(transaction, getPresences(database), userIds),
  ]);
  return [...accounts.values()].filter(shouldInclude).map((account) => {
    const lastActiveAt = presences.get(account.user.id)?.updatedAt ?? null;
    return createProfileCard(account, { viewer, lastActiveAt, now });
  });
}

/** A card fetched by id has no band, so that nobody can be located by id. */
export function getProfileCards(
  context: RequestContext,
  { userIds }: ParsedRequest<'getProfileCards'>,
): Promise<ApiResponse<'getProfileCards'>> {
  return runReadOnlyTransaction(context.database, async (transaction) => ({
    cards: await readProfileCards(context, transaction, userIds),
  }));
}
