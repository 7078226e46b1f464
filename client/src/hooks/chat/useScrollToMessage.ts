import { MESSAGE_PAGE_SIZE } from '@nearlight/common';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { isEntry, type Row } from '../../services/chat/buildRows';

/** Bounds the reads of one jump. An older target scrolls to the oldest loaded message. */
const MAX_LOADED_COUNT = 8 * MESSAGE_PAGE_SIZE;
const ATTEMPT_INTERVAL_MS = 50;
const MAX_ATTEMPT_COUNT = 30;

interface ScrollOptions {
  listRef: RefObject<FlatList<Row> | null>;
  /** Newest first. */
  rows: Row[];
  /** Null when no older message can be loaded now. */
  loadMore: (() => void) | null;
}

/** Scrolls the inverted list until the message with `targetSequence` is at its top, loading older pages if needed. */
export function useScrollToMessage({ listRef, rows, loadMore }: ScrollOptions) {
  const [targetSequence, setTargetSequence] = useState<number | null>(null);
  const hasAttemptFailedRef = useRef(false);

  const sequences = rows.map(({ item }) => (isEntry(item) ? 0 : item.sequence));
  const index = sequences.findLastIndex((sequence) => sequence >= (targetSequence ?? Infinity));
  const needsOlderPage =
    targetSequence !== null &&
    !sequences.includes(targetSequence) &&
    loadMore !== null &&
    rows.length < MAX_LOADED_COUNT;

  useEffect(() => {
    if (targetSequence === null) return;
    if (needsOlderPage) return loadMore();

    // FlatList can scroll only to a row that it has measured, and it measures rows in batches.
    let attemptCount = 0;
    const timer = setInterval(() => {
      hasAttemptFailedRef.current = false;
      if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
      attemptCount += 1;
      if (!hasAttemptFailedRef.current || attemptCount === MAX_ATTEMPT_COUNT) setTargetSequence(null);
    }, ATTEMPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [targetSequence, needsOlderPage, index, loadMore, listRef]);

  function handleScrollToIndexFailed({ averageItemLength }: { averageItemLength: number }) {
    hasAttemptFailedRef.current = true;
    listRef.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
  }

  return { isScrolling: targetSequence !== null, scrollToMessage: setTargetSequence, handleScrollToIndexFailed };
}
