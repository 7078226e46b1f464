import { MAX_CARDS_PER_REQUEST, profileCardSchema, unlockedCardSchema } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { createPagedList } from '../../core/pagedList';
import { storeProfileCards } from '../../stores/profile/profileCardStore';

export const splitUnlockList = createPagedList({
  name: 'splitUnlockList',
  itemSchema: unlockedCardSchema,
  savedCount: MAX_CARDS_PER_REQUEST,
  getKey: ({ userId }) => userId,
  getUserIds: ({ userId }) => [userId],
  async fetchPage(_query: null, cursor: number | null) {
    const { cards, nextCursor } = await callApi('listSplitUnlocks', { cursor });
    storeProfileCards(cards.map((card) => profileCardSchema.parse(card)));
    return { items: cards, nextCursor };
  },
});
