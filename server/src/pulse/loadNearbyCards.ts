import type { DistanceBand, NearbyCard } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getActiveAccounts } from '../profile/availableAccounts';
import { createProfileCard } from '../profile/createProfileCard';
import type { Presence } from './collections';

export interface Candidate {
  presence: Presence;
  band: DistanceBand;
}

/** Returns the cards of the candidates whose accounts are active and visible now. The caller applies blocks. */
export async function loadNearbyCards(
  context: RequestContext,
  transaction: Transaction,
  candidates: Candidate[],
): Promise<NearbyCard[]> {
  const userIds = candidates.map(({ presence }) => presence.userId);
  const accounts = await getActiveAccounts(context, transaction, userIds);

  return candidates.flatMap(({ presence, band }) => {
    const account = accounts.get(presence.userId);
    if (account === undefined || account.settings.invisible) return [];
    const options = { viewer: context.user, lastActiveAt: presence.updatedAt, now: context.now };
    return [{ ...createProfileCard(account, options), band }];
  });
}
