import {
  MAX_CARDS_PER_REQUEST,
  MINUTE_MS,
  profileCardSchema,
  timestampSchema,
  type ProfileCard,
} from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import { SessionEndedError } from '../../core/apiErrors';
import { fetchAvailableCards, isUserAvailable } from '../../core/availability';
import { getNow } from '../../core/clock';
import { createRequestBatcher } from '../../core/createRequestBatcher';
import { isSameJson } from '../../core/pagedList';
import { selectNewestEntries } from '../../core/selectNewestEntries';

const MAX_SAVED_CARD_COUNT = 500;

/** Shorter than the 5 minutes for which a user counts as online. */
const CARD_MAX_AGE_MS = 2 * MINUTE_MS;

const cardEntrySchema = z.object({ card: profileCardSchema, fetchedAt: timestampSchema });

interface ProfileCardState {
  /** An unavailable user has no entry. */
  entries: Record<string, z.infer<typeof cardEntrySchema> | undefined>;
  /** The failure of the last request, by user id. */
  errors: Record<string, unknown>;
}

export const useProfileCardStore = createAccountStore<ProfileCardState>({
  name: 'profileCards',
  initialState: { entries: {}, errors: {} },
  // 1.1.0 saved a null card for an unavailable user.
  schema: z.object({ entries: z.record(z.string(), cardEntrySchema.optional().catch(undefined)) }),
  selectSavedState: ({ entries }) => ({ entries: selectNewestEntries(entries, MAX_SAVED_CARD_COUNT) }),
  removeUser: ({ entries }, userId) => ({ entries: { ...entries, [userId]: undefined } }),
});

export function getCachedCard(userId: string): ProfileCard | undefined {
  return useProfileCardStore.getState().entries[userId]?.card;
}

/** Caches cards that arrived with another response. An unchanged card keeps its object identity. */
export function storeProfileCards(cards: ProfileCard[]): void {
  const entries = { ...useProfileCardStore.getState().entries };
  for (const card of cards.filter(({ userId }) => isUserAvailable(userId))) {
    const cachedCard = entries[card.userId]?.card;
    entries[card.userId] = {
      card: cachedCard && isSameJson(cachedCard, card) ? cachedCard : card,
      fetchedAt: getNow(),
    };
  }
  useProfileCardStore.setState({ entries });
}

function setErrors(userIds: string[], error: unknown): void {
  const change = Object.fromEntries(userIds.map((userId) => [userId, error]));
  useProfileCardStore.setState(({ errors }) => ({ errors: { ...errors, ...change } }));
}

async function fetchCards(userIds: string[]): Promise<void> {
  setErrors(userIds, undefined);
  try {
    storeProfileCards(await fetchAvailableCards(userIds));
  } catch (error) {
    if (!(error instanceof SessionEndedError)) setErrors(userIds, error);
  }
}

const { fetchKey, refetchKey } = createRequestBatcher(MAX_CARDS_PER_REQUEST, fetchCards);

/**
 * Fetches the cards that are absent or older than `maxAgeMs`. Calls from one render share one request. With
 * `maxAgeMs` 0, a response that is already in flight counts as too old.
 */
export function requestProfileCards(userIds: string[], maxAgeMs = CARD_MAX_AGE_MS): void {
  const { entries } = useProfileCardStore.getState();
  for (const userId of userIds) {
    if (maxAgeMs === 0) refetchKey(userId);
    else if (getNow() - (entries[userId]?.fetchedAt ?? 0) >= maxAgeMs) fetchKey(userId);
  }
}
