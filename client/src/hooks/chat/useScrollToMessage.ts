import { MESSAGE_PAGE_SIZE } from '@nearlight/common';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { isEntry, type Row } from '../../services/chat/buildRows';
import type { ChatMessageList } from '../../services/chat/messageList';
import { useIsOffline } from '../shared/useDevice';

const ATTEMPT_INTERVAL_MS = 50;
const MAX_ATTEMPT_COUNT = 30;

interface ScrollOptions {
  listRef: RefObject<FlatList<Row> | null>;
  /** Newest first. */
  rows: Row[];
  list: ChatMessageList;
}

/**
 * Scrolls the inverted list until a message is at its top. A message on the next older page loads that page, and a more
 * distant one an excerpt. When neither can be loaded, the list scrolls to its oldest message.
 */
export function useScrollToMessage({ listRef, rows, list }: ScrollOptions) {
  const [targetSequence, setTargetSequence] = useState<number | null>(null);
  const [reachedSequence, setReachedSequence] = useState<number | null>(null);
  const hasAttemptFailedRef = useRef(false);
  const isOffline = useIsOffline();
  const canLoadOlder = list.useStore(({ hasMore, error }) => hasMore && error === null) && !isOffline;

  const sequences = rows.map(({ item }) => (isEntry(item) ? 0 : item.sequence));
  const index = sequences.findLastIndex((sequence) => sequence >= (targetSequence ?? Infinity));
  const rowSequence = sequences[index] ?? null;
  const oldestSequence = sequences.findLast((sequence) => sequence > 0) ?? 0;
  const missingCount = canLoadOlder && targetSequence !== null ? Math.max(0, oldestSequence - targetSequence) : 0;
  const needsOlderPage = missingCount > 0 && missingCount <= MESSAGE_PAGE_SIZE;
  const needsExcerpt = missingCount > MESSAGE_PAGE_SIZE;

  useEffect(() => {
    if (needsExcerpt && targetSequence !== null) return list.openExcerpt(targetSequence);
  }, [needsExcerpt, targetSequence, list]);

  useEffect(() => {
    if (targetSequence === null || needsExcerpt) return;
    if (needsOlderPage) return list.loadMore();

    // FlatList can scroll only to a row that it has measured, and it measures rows in batches.
    let attemptCount = 0;
    const timer = setInterval(() => {
      hasAttemptFailedRef.current = false;
      if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
      attemptCount += 1;
      if (hasAttemptFailedRef.current && attemptCount < MAX_ATTEMPT_COUNT) return;
      setTargetSequence(null);
      setReachedSequence(rowSequence);
    }, ATTEMPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [targetSequence, needsOlderPage, needsExcerpt, index, rowSequence, list, listRef]);

  function handleScrollToIndexFailed({ averageItemLength }: { averageItemLength: number }) {
    hasAttemptFailedRef.current = true;
    listRef.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
  }

  return {
    isScrolling: targetSequence !== null,
    /** The message at which the last scroll ended. */
    reachedSequence,
    scrollToMessage: setTargetSequence,
    handleScrollToIndexFailed,
  };
}
