import {
  HEARTBEAT_INTERVAL_MS,
  matchesFilters,
  MINUTE_MS,
  removeAdvancedFilters,
  type NearbyCard,
} from '@nearlight/common';
import { useMemo } from 'react';
import { pulseList, type PulseQuery } from '../../services/pulse/pulseList';
import { scoreMatch } from '../../services/pulse/scoreMatch';
import { selectCurrentCell, useLocationStore } from '../../stores/pulse/locationStore';
import { usePulseStore, type PulseSettings } from '../../stores/pulse/pulseStore';
import { useHasFeature, useProfile } from '../account/useSession';
import { useIsOffline } from '../shared/useDevice';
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
  const items = pulseList.useStore((state) => state.items);
  const { filters, matchThreshold } = usePulseSettings();
  const profile = useProfile();
  const hasGoldFrame = useHasFeature('goldFrame');

  return useMemo(
    () =>
      items
        .filter((card) => matchesFilters(card, filters))
        .map((card) => ({ card, ...scoreMatch(profile, card, hasGoldFrame) }))
        .filter(({ score }) => score >= matchThreshold)
        .sort((a, b) => a.card.pageIndex - b.card.pageIndex || a.card.band - b.card.band || b.score - a.score),
    [items, filters, matchThreshold, profile, hasGoldFrame],
  );
}

/** True when the list is too old, or cut off from the server, to say who is nearby or online now. */
export function useIsPulseStale(): boolean {
  const syncedAt = pulseList.useStore((state) => state.syncedAt);
  const isOld = useNowSelector((now) => syncedAt !== null && now - syncedAt > STALE_AFTER_MS);
  return useIsOffline() || isOld;
}

/** The search of Pulse and Split. Undefined until the latest fix has confirmed the cell. */
export function usePulseQuery(): PulseQuery | undefined {
  const cell = useLocationStore(selectCurrentCell);
  const { filters } = usePulseSettings();
  return cell === null ? undefined : { cell, filters };
}
