import { useCallback, useState } from 'react';
import type { FlatListProps, NativeScrollEvent, NativeSyntheticEvent, ViewToken } from 'react-native';
import { isEntry, type Row } from '../../services/chat/buildRows';

/** Within this distance of the list's end, the newest message is on screen. */
const END_DISTANCE = 24;
/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0 };
const FOLLOWING_SCROLL_ANCHOR = { ...SCROLL_ANCHOR, autoscrollToTopThreshold: FOLLOW_DISTANCE };
/** A row counts when it is wholly visible, or covers half of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 50 };

/**
 * Tracks the messages that are on screen in the inverted list that receives `listProps`. `newestSequence` is the chat's
 * newest message, which the list of an excerpt does not hold at first.
 */
export function useVisibleSequence(newestSequence: number, isExcerpt: boolean) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [viewableSequence, setViewableSequence] = useState(0);
  const [oldestShownSequence, setOldestShownSequence] = useState(Infinity);
  // Until an excerpt has been scrolled to the newest message, a row at its end is a loaded page, not a new message.
  const [isFollowing, setIsFollowing] = useState(!isExcerpt);
  if (!isFollowing && viewableSequence === newestSequence) setIsFollowing(true);

  // FlatList does not accept a new function for this prop.
  const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
    const sequences = viewableItems.flatMap(({ item: { item } }) => (isEntry(item) ? [] : item.sequence));
    setViewableSequence(Math.max(0, ...sequences));
    setOldestShownSequence((oldestSequence) => Math.min(oldestSequence, ...sequences));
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
    maintainVisibleContentPosition: isFollowing ? FOLLOWING_SCROLL_ANCHOR : SCROLL_ANCHOR,
  } satisfies Partial<FlatListProps<Row>>;
  const isAtNewest = isFollowing && isAtEnd;
  return {
    /** The newest message on screen. */
    visibleSequence: isAtNewest ? newestSequence : viewableSequence,
    /** The oldest message that has been on screen since the list was mounted. */
    oldestShownSequence,
    isAtNewest,
    isFollowing,
    isScrolledUp: isScrolledUp || !isFollowing,
    listProps,
  };
}
