import { z } from 'zod';
import { timestampSchema } from '../api/primitives';
import { profileCardSchema } from '../profile/profileCard';
import { distanceBandSchema } from './grid';

/** A card with the band that a discovery result gives it. */
export const nearbyCardSchema = profileCardSchema.extend({ band: distanceBandSchema });

export type NearbyCard = z.infer<typeof nearbyCardSchema>;

/** pulseFeeds/{userId}. Read by its owner. */
export const pulseFeedSchema = z.object({
  cards: z.array(nearbyCardSchema),
  /** The ids in `cards`, for array-contains queries. */
  userIds: z.array(z.string()),
  refreshedAt: timestampSchema,
});

export type PulseFeed = z.infer<typeof pulseFeedSchema>;
