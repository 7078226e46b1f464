import { groupQueueItems, QUEUE_PAGE_SIZE } from '@nearlight/common';
import { useMemo } from 'react';
import { queryQueuedFlags, queryQueuedReports } from '../services/queries';
import { useLiveQuery } from './useLiveQuery';

export function useQueue(pageCount = 1) {
  const count = pageCount * QUEUE_PAGE_SIZE;
  const reports = useLiveQuery(queryQueuedReports(count), { keepPreviousData: true });
  const flags = useLiveQuery(queryQueuedFlags(count), { keepPreviousData: true });
  const groups = useMemo(
    () => reports.documents && flags.documents && groupQueueItems(reports.documents, flags.documents),
    [reports.documents, flags.documents],
  );
  return {
    groups,
    hasMore: reports.documents?.length === count || flags.documents?.length === count,
    isOffline: reports.isOffline,
    error: reports.error ?? flags.error,
  };
}
