import { useCallback, useState } from 'react';
import type { FlatListProps, NativeScrollEvent, NativeSyntheticEvent, ViewToken } from 'react-native';
import { isEntry, type Row } from '../../services/chat/buildRows';

/** Within this distance of the list's end, the newest message is on screen. */
const END_DISTANCE = 24;
/** Within this distance of the newest message, the list follows new ones. */
export const FOLLOW_DISTANCE = 160;
/** A row counts when it is wholly visible, or covers half of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 50 };

/** Tracks the newest message that is on screen in the inverted list that receives `listProps`. */
export function useVisibleSequence(newestSequence: number) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [viewableSequence, setViewableSequence] = useState(0);

  // FlatList does not accept a new function for this prop.
  const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
    setViewableSequence(Math.max(0, ...viewableItems.map(({ item: { item } }) => (isEntry(item) ? 0 : item.sequence))));
  }, []);

  function onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsAtEnd(contentOffset.y <= END_DISTANCE);
    setIsScrolledUp(contentOffset.y > FOLLOW_DISTANCE);
  }

  const listProps = {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged,
    onScroll,
    scrollEventThrottle: 16,
  } satisfies Partial<FlatListProps<Row>>;
  return { visibleSequence: isAtEnd ? newestSequence : viewableSequence, isAtEnd, isScrolledUp, listProps };
}
