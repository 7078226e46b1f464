import { countAdvancedFilters, MAX_DISTANCE_BAND } from '@nearlight/common';
import type { PulseSettings } from '../../stores/pulse/pulseStore';

export function countActiveFilters({ filters, matchThreshold }: PulseSettings): number {
  const otherFilters = [filters.maxBand < MAX_DISTANCE_BAND, filters.intentions.length > 0, matchThreshold > 0];
  return countAdvancedFilters(filters) + otherFilters.filter(Boolean).length;
}
