import type { ApiResponse, ParsedRequest, ProfileCard } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getPresences, type Presence } from '../pulse/collections';
import { getPairReference } from '../sparks/collections';
import { getAvailableAccounts, type Account } from './availableAccounts';
import { createProfileCard } from './createProfileCard';
import { readViewer, type Viewer } from './viewer';

/** Returns null where the caller must see no activity. An invisible user shows it only to their chat partners. */
async function readLastActiveTime(
  { database, userId }: RequestContext,
  transaction: Transaction,
  { user, settings }: Account,
  presence: Presence | undefined,
): Promise<number | null> {
  if (presence === undefined || presence.isSignedOut) return null;
  if (!settings.invisible) return presence.updatedAt;
  const pair = (await transaction.get(getPairReference(database, userId, user.id))).data();
  return pair?.chatId ? presence.updatedAt : null;
}

/** Returns the cards of the available users that `shouldInclude` accepts, in the order of `userIds`. */
export async function readProfileCards(
  context: RequestContext,
  transaction: Transaction,
  userIds: string[],
  shouldInclude: (account: Account, viewer: Viewer) => boolean = () => true,
): Promise<ProfileCard[]> {
  const { database, userId, now } = context;
  const [viewer, accounts, presences] = await Promise.all([
    readViewer(context, transaction),
    getAvailableAccounts(context, transaction, userId, userIds),
    getDocumentsById(transaction, getPresences(database), userIds),
  ]);
  const includedAccounts = [...accounts.values()].filter((account) => shouldInclude(account, viewer));
  return Promise.all(
    includedAccounts.map(async (account) => {
      const lastActiveAt = await readLastActiveTime(context, transaction, account, presences.get(account.user.id));
      return createProfileCard(account, { viewerId: userId, viewer, lastActiveAt, now });
    }),
  );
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
