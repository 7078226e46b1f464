import { MAX_CARDS_PER_REQUEST, profileCardSchema } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { createPagedList } from '../../core/pagedList';
import { storeProfileCards } from '../../stores/profile/profileCardStore';

export const splitUnlockList = createPagedList({
  name: 'splitUnlockList',
  itemSchema: profileCardSchema,
  savedCount: MAX_CARDS_PER_REQUEST,
  getKey: ({ userId }) => userId,
  getUserIds: ({ userId }) => [userId],
  async fetchPage(_query: null, cursor: number | null) {
    const { cards, nextCursor } = await callApi('listSplitUnlocks', { cursor });
    storeProfileCards(cards);
    return { items: cards, nextCursor };
  },
});
