import {
  MAX_CARDS_PER_REQUEST,
  MINUTE_MS,
  profileCardSchema,
  timestampSchema,
  type ProfileCard,
} from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore, removeUserFromCaches } from '../../core/accountStore';
import { SessionEndedError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { createRequestBatcher } from '../../core/createRequestBatcher';
import { selectNewestEntries } from '../../core/selectNewestEntries';

const MAX_SAVED_CARD_COUNT = 500;

/** Shorter than the 5 minutes for which a user counts as online. */
const CARD_MAX_AGE_MS = 2 * MINUTE_MS;

/** `card` is null for an unavailable user. */
const cardEntrySchema = z.object({ card: profileCardSchema.nullable(), fetchedAt: timestampSchema });

interface ProfileCardState {
  entries: Record<string, z.infer<typeof cardEntrySchema>>;
  /** The failure of the last request, by user id. */
  errors: Record<string, unknown>;
}

export const useProfileCardStore = createAccountStore<ProfileCardState>({
  name: 'profileCards',
  initialState: { entries: {}, errors: {} },
  schema: z.object({ entries: z.record(z.string(), cardEntrySchema) }),
  selectSavedState: ({ entries }) => ({ entries: selectNewestEntries(entries, MAX_SAVED_CARD_COUNT) }),
  removeUser: ({ entries }, userId) => ({ entries: { ...entries, [userId]: { card: null, fetchedAt: Date.now() } } }),
});

export function isAnyUserAvailableAgain({ entries }: ProfileCardState, previousState: ProfileCardState): boolean {
  return Object.entries(previousState.entries).some(([userId, { card }]) => card === null && entries[userId]?.card);
}

/** Caches cards that arrived with another response. An unchanged card keeps its object identity. */
export function storeProfileCards(cards: ProfileCard[]): void {
  useProfileCardStore.setState((state) => {
    const entries = { ...state.entries };
    for (const card of cards) {
      const cachedCard = entries[card.userId]?.card;
      const isUnchanged = cachedCard && JSON.stringify(cachedCard) === JSON.stringify(card);
      entries[card.userId] = { card: isUnchanged ? cachedCard : card, fetchedAt: Date.now() };
    }
    return { entries };
  });
}

function setErrors(userIds: string[], error: unknown): void {
  const change = Object.fromEntries(userIds.map((userId) => [userId, error]));
  useProfileCardStore.setState(({ errors }) => ({ errors: { ...errors, ...change } }));
}

async function fetchCards(userIds: string[]): Promise<void> {
  const entriesAtRequest = useProfileCardStore.getState().entries;
  setErrors(userIds, undefined);
  try {
    const { cards } = await callApi('getProfileCards', { userIds });
    // An entry that changed meanwhile, as by a block, is newer than this response.
    const { entries } = useProfileCardStore.getState();
    storeProfileCards(cards.filter(({ userId }) => entries[userId] === entriesAtRequest[userId]));
    userIds.filter((userId) => !cards.some((card) => card.userId === userId)).forEach(removeUserFromCaches);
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
    else if (Date.now() - (entries[userId]?.fetchedAt ?? 0) >= maxAgeMs) fetchKey(userId);
  }
}
