import { countAdvancedFilters, MAX_DISTANCE_BAND, type PulseFilters } from '@nearlight/common';

export function countActiveFilters(filters: PulseFilters): number {
  const basicFilters = [filters.maxBand < MAX_DISTANCE_BAND, filters.intentions.length > 0];
  return countAdvancedFilters(filters) + basicFilters.filter(Boolean).length;
}
