import {
  HEARTBEAT_INTERVAL_MS,
  matchesFilters,
  MINUTE_MS,
  removeAdvancedFilters,
  type NearbyCard,
} from '@nearlight/common';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { createSearchKey, refreshPulse } from '../../services/pulse/pulseFeed';
import { scoreMatch } from '../../services/pulse/scoreMatch';
import { selectCurrentCell, useLocationStore } from '../../stores/pulse/locationStore';
import { usePulseStore, type PulseSettings } from '../../stores/pulse/pulseStore';
import { useHasFeature, useProfile } from '../account/useSession';
import { useIsForeground, useIsOffline } from '../shared/useDevice';
import { useNowSelector } from '../shared/useNow';

const STALE_AFTER_MS = HEARTBEAT_INTERVAL_MS + MINUTE_MS;

export interface ScoredCard {
  card: NearbyCard;
  score: number;
  isGold: boolean;
}

/** The settings that apply now: the advanced ones lapse with the subscription. */
export function usePulseSettings(): PulseSettings {
  const filters = usePulseStore((state) => state.filters);
  const matchThreshold = usePulseStore((state) => state.matchThreshold);
  const hasAdvancedFilters = useHasFeature('advancedFilters');
  return useMemo(
    () =>
      hasAdvancedFilters ? { filters, matchThreshold } : { filters: removeAdvancedFilters(filters), matchThreshold: 0 },
    [filters, matchThreshold, hasAdvancedFilters],
  );
}

/** Each page is sorted by band and then score on its own, so that a new page moves no row above it. */
export function usePulseCards(): ScoredCard[] {
  const feed = usePulseStore((state) => state.feed);
  const laterPages = usePulseStore((state) => state.laterPages);
  const { filters, matchThreshold } = usePulseSettings();
  const profile = useProfile();
  const hasGoldFrame = useHasFeature('goldFrame');

  return useMemo(() => {
    const cardsByUserId = new Map<string, ScoredCard>();
    for (const page of [feed, ...laterPages]) {
      (page?.cards ?? [])
        .filter((card) => !cardsByUserId.has(card.userId) && matchesFilters(card, filters))
        .map((card) => ({ card, ...scoreMatch(profile, card, hasGoldFrame) }))
        .filter(({ score }) => score >= matchThreshold)
        .sort((first, second) => first.card.band - second.card.band || second.score - first.score)
        .forEach((scoredCard) => cardsByUserId.set(scoredCard.card.userId, scoredCard));
    }
    return [...cardsByUserId.values()];
  }, [feed, laterPages, filters, matchThreshold, profile, hasGoldFrame]);
}

/** True when the list is too old, or cut off from the server, to say who is nearby or online now. */
export function useIsPulseStale(): boolean {
  const confirmedAt = usePulseStore((state) => state.confirmedAt);
  const isOld = useNowSelector((now) => confirmedAt !== null && now - confirmedAt > STALE_AFTER_MS);
  return useIsOffline() || isOld;
}

/** Refreshes while the screen is visible: for a new cell or new filters at once, and otherwise when one is due. */
export function usePulseRefreshSchedule(): void {
  const cell = useLocationStore(selectCurrentCell);
  const { filters } = usePulseSettings();
  const searchKey = usePulseStore((state) => state.searchKey);
  const nextRefreshAt = usePulseStore((state) => state.nextRefreshAt);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (cell === null || !isFocused || !isForeground) return;
    const delayMs = searchKey === createSearchKey(cell, filters) ? Math.max(0, nextRefreshAt - Date.now()) : 0;
    const timer = setTimeout(() => void refreshPulse(cell, filters), delayMs);
    return () => clearTimeout(timer);
  }, [cell, filters, searchKey, nextRefreshAt, isFocused, isForeground]);
}
