import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';
import { profileCardSchema } from '../profile/profileCard';
import { cellIdSchema } from '../pulse/grid';
import { nearbyCardSchema } from '../pulse/pulseFeed';

export const SPLIT_BATCH_PAIR_COUNT = 4;

export const splitPairSchema = z.object({ id: idSchema, cards: z.tuple([nearbyCardSchema, nearbyCardSchema]) });

export type SplitPair = z.infer<typeof splitPairSchema>;

export const splitEndpoints = {
  /** Returns no pair when fewer than two users are nearby. pickCounts has the caller's count for each card. */
  getSplitPairs: {
    request: z.object({ cell: cellIdSchema }),
    response: z.object({ pairs: z.array(splitPairSchema), pickCounts: z.record(z.string(), countSchema) }),
  },
  /** Counts at most one pick for each pair served. */
  recordSplitPick: {
    request: z.object({ pairId: idSchema, pickedId: idSchema }),
    response: z.object({ count: countSchema }),
  },
  /** The most recently unlocked users first. Their cards have no band, since they may no longer be nearby. */
  listSplitUnlocks: {
    /** A cursor is the time of the last pick that was scanned. An id could name a user whom the page omits. */
    request: z.object({ cursor: timestampSchema.nullable().default(null) }),
    response: z.object({ cards: z.array(profileCardSchema), nextCursor: timestampSchema.nullable() }),
  },
};

export const splitErrorReasons = ['splitPairExpired'] as const;
