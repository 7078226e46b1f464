import { scoreTarget, type NearbyCard } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getActiveAccounts, type Account } from '../profile/availableAccounts';
import { createProfileCard } from '../profile/createProfileCard';
import { createViewer } from '../profile/viewer';
import type { Candidate, SearchCriteria } from './ranking';

/** Returns the account's card, or null if the account is invisible or does not meet `criteria`. */
export function createNearbyCard(
  account: Account,
  { band, activeAt }: Pick<Candidate, 'band' | 'activeAt'>,
  criteria: SearchCriteria,
  now: number,
): NearbyCard | null {
  const { viewerId, viewer } = criteria;
  const card = { ...createProfileCard(account, { viewerId, viewer, lastActiveAt: activeAt, now }), band };
  const target = { ...createViewer(account.user, account.profile), age: card.age };
  return account.settings.invisible || scoreTarget(criteria, target, band) === null ? null : card;
}

/**
 * The index only nominates. This reads each candidate's `users` and `profiles` documents in `transaction`, and returns
 * the cards of those who may be shown. The caller applies blocks.
 */
export async function loadNearbyCards(
  context: RequestContext,
  transaction: Transaction,
  criteria: SearchCriteria,
  candidates: Candidate[],
): Promise<NearbyCard[]> {
  const accounts = await getActiveAccounts(
    context,
    transaction,
    candidates.map(({ userId }) => userId),
  );
  return candidates.flatMap((candidate) => {
    const account = accounts.get(candidate.userId);
    return (account && createNearbyCard(account, candidate, criteria, context.now)) ?? [];
  });
}

/** Passes consecutive `items` to `loadCards` until it has returned `cardCount` cards, or no item is left. */
export async function fillWithCards<Item>(
  items: Item[],
  cardCount: number,
  loadCards: (batch: Item[]) => Promise<NearbyCard[]>,
): Promise<{ cards: NearbyCard[]; examinedCount: number }> {
  const cards: NearbyCard[] = [];
  let examinedCount = 0;
  while (cards.length < cardCount && examinedCount < items.length) {
    const batch = items.slice(examinedCount, examinedCount + cardCount - cards.length);
    cards.push(...(await loadCards(batch)));
    examinedCount += batch.length;
  }
  return { cards, examinedCount };
}
