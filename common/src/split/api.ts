import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';
import { profileCardSchema } from '../profile/profileCard';
import { cellIdSchema, distanceBandSchema } from '../pulse/grid';
import { nearbyCardSchema } from '../pulse/pulseFeed';
import { pulseFiltersSchema } from '../pulse/pulseFilters';

export const SPLIT_BATCH_PAIR_COUNT = 4;

export const splitPairSchema = z.object({ id: idSchema, cards: z.tuple([nearbyCardSchema, nearbyCardSchema]) });

export type SplitPair = z.infer<typeof splitPairSchema>;

/** `band` is the one that Split first showed. It is null for a pick stored without one. */
export const unlockedCardSchema = profileCardSchema.extend({ band: distanceBandSchema.nullable().default(null) });

export const splitEndpoints = {
  /** Returns no pair when fewer than two users are nearby. pickCounts has the caller's count for each card. */
  getSplitPairs: {
    request: z.object({ cell: cellIdSchema, filters: pulseFiltersSchema.prefault({}) }),
    response: z.object({ pairs: z.array(splitPairSchema), pickCounts: z.record(z.string(), countSchema) }),
  },
  /** Counts at most one pick for each pair served. */
  recordSplitPick: {
    request: z.object({ pairId: idSchema, pickedId: idSchema }),
    /** isUnlocked is false at three picks when the picked user accepts only verified senders. */
    response: z.object({ count: countSchema, isUnlocked: z.boolean() }),
  },
  /** The most recently unlocked users first. It omits those who accept only verified senders, unless the caller is one. */
  listSplitUnlocks: {
    /** A cursor is the time of the last pick that was scanned. An id could name a user whom the page omits. */
    request: z.object({ cursor: timestampSchema.nullable().default(null) }),
    response: z.object({ cards: z.array(unlockedCardSchema), nextCursor: timestampSchema.nullable() }),
  },
};

export const splitErrorReasons = ['splitPairExpired'] as const;
