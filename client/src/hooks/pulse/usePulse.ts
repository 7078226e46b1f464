import {
  HEARTBEAT_INTERVAL_MS,
  matchesFilters,
  MINUTE_MS,
  removeAdvancedFilters,
  type NearbyCard,
  type PulseFilters,
} from '@nearlight/common';
import { useMemo } from 'react';
import { isSameJson } from '../../core/pagedList';
import { pulseList, type PulseQuery } from '../../services/pulse/pulseList';
import { scoreMatch } from '../../services/pulse/scoreMatch';
import { selectCurrentCell, useLocationStore } from '../../stores/pulse/locationStore';
import { usePulseStore } from '../../stores/pulse/pulseStore';
import { useHasFeature, useProfile } from '../account/useSession';
import { useIsOffline } from '../shared/useDevice';
import { useNowSelector } from '../shared/useNow';
import { usePendingDismissalIds } from './usePendingDismissalIds';
import { isHandledRelation, useRelations, type Relation } from './useRelations';

const STALE_AFTER_MS = HEARTBEAT_INTERVAL_MS + MINUTE_MS;

export interface ScoredCard {
  card: NearbyCard;
  score: number;
  isGold: boolean;
  relation: Relation | null;
}

/** The filters that apply now: the advanced ones expire with the subscription. */
export function usePulseFilters(): PulseFilters {
  const filters = usePulseStore((state) => state.filters);
  const minMatch = usePulseStore((state) => state.matchThreshold);
  const hasAdvancedFilters = useHasFeature('advancedFilters');
  return useMemo(
    () => (hasAdvancedFilters ? { ...filters, minMatch } : removeAdvancedFilters(filters)),
    [filters, minMatch, hasAdvancedFilters],
  );
}

/** False from launch, and from a change of filters or area, until that search has succeeded. */
export function useIsSearchLoaded(): boolean {
  const filters = usePulseFilters();
  const hasSynced = pulseList.useStore(({ syncedAt }) => syncedAt !== null);
  return usePulseStore(({ loadedFilters }) => isSameJson(loadedFilters, filters)) && hasSynced;
}

/** Each page is sorted on its own, so that a new page moves no row above it: by score, with handled users last. */
export function usePulseCards(): ScoredCard[] {
  const items = pulseList.useStore((state) => state.items);
  const relations = useRelations(items.map(({ userId }) => userId));
  const dismissedIds = usePendingDismissalIds();
  const filters = usePulseFilters();
  const profile = useProfile();
  const hasGoldFrame = useHasFeature('goldFrame');

  return useMemo(
    () =>
      items
        .map((card, index) => ({
          card,
          relation: relations[index] ?? null,
          ...scoreMatch(profile, card, hasGoldFrame),
        }))
        .filter(({ card }) => !dismissedIds.includes(card.userId))
        .filter(({ card, score }) => matchesFilters(card, filters) && score >= filters.minMatch)
        .sort(
          (first, second) =>
            first.card.pageIndex - second.card.pageIndex ||
            Number(isHandledRelation(first.relation)) - Number(isHandledRelation(second.relation)) ||
            second.score - first.score,
        ),
    [items, relations, dismissedIds, filters, profile, hasGoldFrame],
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
  const filters = usePulseFilters();
  return cell === null ? undefined : { cell, filters };
}
