import {
  countSchema,
  DEFAULT_PULSE_FILTERS,
  pulseFiltersSchema,
  type PulseFeed,
  type PulseFilters,
} from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

interface PulseState {
  filters: PulseFilters;
  /** The saved field of `filters.minMatch`, which it overrides. */
  matchThreshold: number;
  /** The newest version of the first page, from a response or from the listener. */
  feed: PulseFeed | null;
  /** The filters of the latest search that succeeded since launch. */
  loadedFilters: PulseFilters | null;
}

export const usePulseStore = createAccountStore<PulseState>({
  name: 'pulse',
  initialState: { filters: DEFAULT_PULSE_FILTERS, matchThreshold: 0, feed: null, loadedFilters: null },
  schema: z.object({ filters: pulseFiltersSchema, matchThreshold: countSchema }),
});

export function updatePulseFilters(filters: PulseFilters): void {
  usePulseStore.setState({ filters, matchThreshold: filters.minMatch });
}

export function clearPulseFilters(): void {
  updatePulseFilters(DEFAULT_PULSE_FILTERS);
}
