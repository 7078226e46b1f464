import type { FeedMoment } from '@nearlight/common';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, type RefObject } from 'react';
import { useMomentFeedStore } from '../../stores/moments/momentsStore';
import { useAvailabilityCheck } from '../moderation/useAvailabilityCheck';

/** Checks the other users whose Moments the feed has on screen. */
export function useAuthorAvailabilityCheck(
  listRef: RefObject<FlashListRef<FeedMoment> | null>,
  viewerId: string,
): void {
  useAvailabilityCheck(
    useCallback(() => {
      if (listRef.current === null) return [];
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      const visibleMoments = useMomentFeedStore.getState().moments.slice(startIndex, endIndex + 1);
      return visibleMoments.map(({ authorId }) => authorId).filter((authorId) => authorId !== viewerId);
    }, [listRef, viewerId]),
  );
}
