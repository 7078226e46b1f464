import { MAX_CARDS_PER_REQUEST, profileCardSchema, type ProfileCard, type SplitPair } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

interface SplitState {
  /** The first pair is on screen. */
  pairs: SplitPair[];
  /** The user picked from the first pair, while the pick is being shown. */
  pickedId: string | null;
  /** Includes picks that the server has not confirmed yet. */
  pickCounts: Record<string, number>;
  /** Where and when the last batch of pairs was loaded. */
  lastBatch: { cell: string; loadedAt: number } | null;
  /** The cell of the batch that is loading. A response for any other cell is discarded. */
  loadingCell: string | null;
  loadError: unknown;
  /** Confirmed by the server. */
  unlockedCards: ProfileCard[];
  /** Null when there are no earlier unlocks. */
  unlocksCursor: number | null;
}

export const useSplitStore = createAccountStore<SplitState>({
  name: 'split',
  initialState: {
    pairs: [],
    pickedId: null,
    pickCounts: {},
    lastBatch: null,
    loadingCell: null,
    loadError: null,
    unlockedCards: [],
    unlocksCursor: null,
  },
  schema: z.object({ unlockedCards: z.array(profileCardSchema) }),
  selectSavedState: ({ unlockedCards }) => ({ unlockedCards: unlockedCards.slice(0, MAX_CARDS_PER_REQUEST) }),
  removeUser: ({ pairs, unlockedCards }, userId) => ({
    pairs: pairs.filter(({ cards }) => cards.every((card) => card.userId !== userId)),
    unlockedCards: unlockedCards.filter((card) => card.userId !== userId),
  }),
});
