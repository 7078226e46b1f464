import * as z from 'zod';
import { intentionSchema, languageSchema } from '../profile/catalog';
import { distanceBandSchema, MAX_DISTANCE_BAND } from './grid';
import { getSharedIds } from './matchScore';
import type { NearbyCard } from './pulseFeed';

export const AGE_FILTER_LIMITS = { minimum: 18, maximum: 80 };

const ageLimitSchema = z.number().int().min(AGE_FILTER_LIMITS.minimum).max(AGE_FILTER_LIMITS.maximum).nullable();

/** An empty list or a null limit matches everyone. */
export const pulseFiltersSchema = z
  .object({
    maxBand: distanceBandSchema.default(MAX_DISTANCE_BAND),
    intentions: z.array(intentionSchema).max(intentionSchema.options.length).default([]),
    minAge: ageLimitSchema.default(null),
    maxAge: ageLimitSchema.default(null),
    languages: z.array(languageSchema).max(languageSchema.options.length).default([]),
    verifiedOnly: z.boolean().default(false),
    /** The lowest match to show, in percent. */
    minMatch: z.number().int().min(0).max(100).default(0),
  })
  .refine(({ minAge, maxAge }) => minAge === null || maxAge === null || minAge <= maxAge, 'minAge exceeds maxAge.');

export type PulseFilters = z.infer<typeof pulseFiltersSchema>;

export type FilterTraits = Pick<NearbyCard, 'band' | 'intentions' | 'age' | 'languages' | 'verified'>;

export const DEFAULT_PULSE_FILTERS: PulseFilters = pulseFiltersSchema.parse({});

/** The filters that need the advancedFilters feature. */
export function countAdvancedFilters({ minAge, maxAge, languages, verifiedOnly, minMatch }: PulseFilters): number {
  return [minAge !== null || maxAge !== null, languages.length > 0, verifiedOnly, minMatch > 0].filter(Boolean).length;
}

export function removeAdvancedFilters({ maxBand, intentions }: PulseFilters): PulseFilters {
  return { ...DEFAULT_PULSE_FILTERS, maxBand, intentions };
}

function matchesAnyId(ids: readonly string[], filterIds: readonly string[]): boolean {
  return filterIds.length === 0 || getSharedIds(ids, filterIds).length > 0;
}

/** Applies every filter but minMatch, which depends on the viewer. */
export function matchesFilters(traits: FilterTraits, filters: PulseFilters): boolean {
  return (
    traits.band <= filters.maxBand &&
    matchesAnyId(traits.intentions, filters.intentions) &&
    traits.age >= (filters.minAge ?? 0) &&
    traits.age <= (filters.maxAge ?? Infinity) &&
    matchesAnyId(traits.languages, filters.languages) &&
    (traits.verified || !filters.verifiedOnly)
  );
}
