import { MINUTE_MS } from '@nearlight/common';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getNow } from '../../core/clock';
import { startPolling, subscribeToResume } from '../../core/deviceStore';
import { isSameJson, type PagedList } from '../../core/pagedList';
import { combineSubscriptions } from '../../core/subscriptions';
import { useIsForeground } from './useDevice';

interface RefreshPolicy {
  maxAgeMs?: number;
  /** True while a refresh for age alone would move what the user is reading. */
  shouldKeepItems?: () => boolean;
}

/**
 * While the screen is visible, refreshes `list` when it has another query, is outdated, has failed or is older than
 * `maxAgeMs`, and otherwise verifies its items. It does so at focus, at resume and at each poll. An undefined `query`
 * is one that is not known yet.
 */
export function usePagedList<Item, Query, Cursor>(
  list: PagedList<Item, Query, Cursor>,
  query: Query | undefined,
  { maxAgeMs = MINUTE_MS, shouldKeepItems }: RefreshPolicy = {},
): void {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isOutdated = list.useStore((state) => state.isOutdated);
  const queryJson = JSON.stringify(query);

  const updateList = useEffectEvent(() => {
    if (query === undefined) return;
    const state = list.useStore.getState();
    const isOld = !state.isRefreshing && getNow() - (state.syncedAt ?? 0) >= maxAgeMs && !shouldKeepItems?.();
    const needsRefresh = !isSameJson(query, state.query) || state.isOutdated || state.error !== null || isOld;
    void (needsRefresh ? list.refresh(query) : list.verifyItems());
  });

  useEffect(() => {
    if (!isVisible) return;
    updateList();
    return combineSubscriptions([subscribeToResume(() => updateList()), startPolling(() => updateList())]);
  }, [isVisible, queryJson]);

  useEffect(() => {
    if (isVisible && isOutdated) updateList();
  }, [isVisible, isOutdated]);
}
