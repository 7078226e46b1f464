import {
  feedMomentSchema,
  MAX_MOMENT_LOOKUP_COUNT,
  MOMENTS_PAGE_SIZE,
  type FeedMoment,
  type MomentPreview,
  type MomentsCursor,
} from '@nearlight/common';
import { checkAvailability } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { fetchInChunks } from '../../core/fetchInChunks';
import { createPagedList } from '../../core/pagedList';
import { previewLookup } from '../../stores/moments/momentLookups';
import { isAdjacentCell } from '../pulse/discovery';

/** Resolves to the ids of the Moments that are deleted or hidden, or whose author is unavailable. */
async function findUnavailableMomentIds(moments: MomentPreview[]): Promise<string[]> {
  const previews = await fetchInChunks(
    moments.map(({ id }) => id),
    MAX_MOMENT_LOOKUP_COUNT,
    async (momentIds) => (await callApi('getMomentPreviews', { momentIds })).moments,
  );
  const unavailableMoments = moments.filter(({ id }) => !previews.some((preview) => preview.id === id));
  const unavailableIds = unavailableMoments.map(({ id }) => id);
  unavailableMoments.forEach(({ authorId }) => checkAvailability(authorId));
  previewLookup.removeValues(({ id }) => unavailableIds.includes(id));
  return unavailableIds;
}

/** The query is the viewer's cell. */
export const momentFeed = createPagedList<FeedMoment, string, MomentsCursor>({
  name: 'momentFeedList',
  itemSchema: feedMomentSchema,
  savedCount: 2 * MOMENTS_PAGE_SIZE,
  getKey: ({ id }) => id,
  getUserIds: ({ authorId }) => [authorId],
  isSimilarQuery: isAdjacentCell,
  findRemovedKeys: findUnavailableMomentIds,
  async fetchPage(cell, cursor) {
    const { moments, nextCursor } = await callApi('listMoments', { cell, cursor });
    return { items: moments, nextCursor };
  },
});

/** The Moments of a quiet Pulse, one of each author. The query is the viewer's cell. */
export const pulseMomentList = createPagedList<FeedMoment, string, never>({
  name: 'pulseMomentList',
  itemSchema: feedMomentSchema,
  getKey: ({ id }) => id,
  getUserIds: ({ authorId }) => [authorId],
  isSimilarQuery: isAdjacentCell,
  findRemovedKeys: findUnavailableMomentIds,
  async fetchPage(cell) {
    const { moments } = await callApi('listPulseMoments', { cell });
    return { items: moments, nextCursor: null };
  },
});

/** The Moments on the profile that is open. */
export const userMomentList = createPagedList<FeedMoment, { userId: string; cell: string }, MomentsCursor>({
  name: 'userMomentList',
  itemSchema: feedMomentSchema,
  getKey: ({ id }) => id,
  getUserIds: ({ authorId }) => [authorId],
  async fetchPage(query, cursor) {
    const { moments, nextCursor } = await callApi('listUserMoments', { ...query, cursor });
    return { items: moments, nextCursor };
  },
});

export function storeViewerReply(momentId: string, viewerReply: string): void {
  for (const list of [momentFeed, pulseMomentList, userMomentList]) {
    list.updateItems((moments) =>
      moments.map((moment) => (moment.id === momentId ? { ...moment, viewerReply } : moment)),
    );
  }
}
