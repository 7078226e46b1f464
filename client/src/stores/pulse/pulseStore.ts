import {
  countSchema,
  DEFAULT_PULSE_FILTERS,
  pulseFeedSchema,
  pulseFiltersSchema,
  timestampSchema,
  type DistanceBand,
  type NearbyCard,
  type PulseFeed,
  type PulseFilters,
  type PulsePage,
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
  feed: PulseFeed | null;
  laterPages: PulsePage[];
  /** When the last refresh succeeded, by the device's clock. */
  confirmedAt: number | null;
  /** Identifies the cell and filters of the latest refresh. */
  searchKey: string | null;
  /** False until a refresh with that searchKey has succeeded. */
  isSearchLoaded: boolean;
  nextRefreshAt: number;
  refreshError: unknown;
  isLoadingPage: boolean;
  pageError: unknown;
}

function removeCard<Page extends PulsePage>(page: Page, userId: string): Page {
  return { ...page, cards: page.cards.filter((card) => card.userId !== userId) };
}

export const usePulseStore = createAccountStore<PulseState>({
  name: 'pulse',
  initialState: {
    ...DEFAULT_PULSE_SETTINGS,
    feed: null,
    laterPages: [],
    confirmedAt: null,
    searchKey: null,
    isSearchLoaded: false,
    nextRefreshAt: 0,
    refreshError: null,
    isLoadingPage: false,
    pageError: null,
  },
  schema: z.object({
    filters: pulseFiltersSchema,
    matchThreshold: countSchema,
    feed: pulseFeedSchema.nullable(),
    confirmedAt: timestampSchema.nullable(),
  }),
  removeUser: ({ feed, laterPages }, userId) => ({
    feed: feed && { ...removeCard(feed, userId), userIds: feed.userIds.filter((id) => id !== userId) },
    laterPages: laterPages.map((page) => removeCard(page, userId)),
  }),
});

export function selectNextCursor({ feed, laterPages }: PulseState): string | null {
  return (laterPages.at(-1) ?? feed)?.nextCursor ?? null;
}

export function findPulseCard(userId: string): NearbyCard | undefined {
  const { feed, laterPages } = usePulseStore.getState();
  return [feed, ...laterPages].flatMap((page) => page?.cards ?? []).find((card) => card.userId === userId);
}

/** The band in the saved Pulse list, for a screen that was opened without one. */
export function getSavedBand(userId: string): DistanceBand | null {
  return findPulseCard(userId)?.band ?? null;
}

export function updatePulseSettings(settings: PulseSettings): void {
  usePulseStore.setState(settings);
}
