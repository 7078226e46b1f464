import {
  countSchema,
  DEFAULT_PULSE_FILTERS,
  pulseFiltersSchema,
  type PulseFeed,
  type PulseFilters,
} from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

export interface PulseSettings {
  filters: PulseFilters;
  /** The lowest match to show, in percent. It is applied on the device and never sent. */
  matchThreshold: number;
}

export const DEFAULT_PULSE_SETTINGS: PulseSettings = { filters: DEFAULT_PULSE_FILTERS, matchThreshold: 0 };

interface PulseState extends PulseSettings {
  /** The newest version of the first page, from a response or from the listener. */
  feed: PulseFeed | null;
}

export const usePulseStore = createAccountStore<PulseState>({
  name: 'pulse',
  initialState: { ...DEFAULT_PULSE_SETTINGS, feed: null },
  schema: z.object({ filters: pulseFiltersSchema, matchThreshold: countSchema }),
});

export function updatePulseSettings(settings: PulseSettings): void {
  usePulseStore.setState(settings);
}
