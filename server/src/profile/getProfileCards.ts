import type { ApiResponse, ParsedRequest } from '@nearlight/common';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { getPresences } from '../pulse/collections';
import { getAvailableAccounts } from './availableAccounts';
import { createProfileCard } from './createProfileCard';

/** A card fetched by id has no band, so that nobody can be located by id. */
export function getProfileCards(
  context: RequestContext,
  { userIds }: ParsedRequest<'getProfileCards'>,
): Promise<ApiResponse<'getProfileCards'>> {
  const { database, user: viewer, now } = context;
  return database.runTransaction(
    async (transaction) => {
      const [accounts, presences] = await Promise.all([
        getAvailableAccounts(context, transaction, viewer.id, userIds),
        getDocumentsById(transaction, getPresences(database), userIds),
      ]);
      const cards = [...accounts].map(([userId, account]) =>
        createProfileCard(account, { viewer, lastActiveAt: presences.get(userId)?.updatedAt ?? null, now }),
      );
      return { cards };
    },
    { readOnly: true },
  );
}
