import { useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { refreshMomentFeed, refreshStaleMomentFeed } from '../../services/moments/momentFeed';
import { refreshOwnMoments } from '../../services/moments/ownMoments';
import { useMomentFeedStore } from '../../stores/moments/momentsStore';
import { selectCurrentCell, useLocationStore } from '../../stores/pulse/locationStore';
import { useAction } from '../shared/useAction';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';

const MAX_AUTO_REFRESH_OFFSET = 80;

/** The feed and its refreshes. It refreshes by itself only at the top, so that the user never loses their position. */
export function useMomentFeed() {
  const moments = useMomentFeedStore((state) => state.moments);
  const refreshedAt = useMomentFeedStore((state) => state.refreshedAt);
  const error = useMomentFeedStore((state) => state.refreshRequest.error);
  const cell = useLocationStore(selectCurrentCell);
  const scrollOffsetRef = useRef(0);

  useRefreshOnFocus(
    useCallback(() => {
      // The saved copy has no cursor, so it is replaced wherever the user is.
      const isSavedCopy = useMomentFeedStore.getState().cell === null;
      if (cell !== null && (isSavedCopy || scrollOffsetRef.current <= MAX_AUTO_REFRESH_OFFSET))
        refreshStaleMomentFeed(cell);
    }, [cell]),
  );

  const pull = useAction(() => Promise.all([cell !== null && refreshMomentFeed(cell), refreshOwnMoments()]));

  function trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return { moments, refreshedAt, error, pull, trackScroll };
}
