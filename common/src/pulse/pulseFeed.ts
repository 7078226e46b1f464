import * as z from 'zod';
import { countSchema, timestampSchema } from '../api/primitives';
import { profileCardSchema } from '../profile/profileCard';
import { MINUTE_MS } from '../time/durations';
import { distanceBandSchema } from './grid';

export const PULSE_PAGE_SIZE = 30;
export const PULSE_FEED_LIFETIME_MS = 15 * MINUTE_MS;
export const HEARTBEAT_INTERVAL_MS = 4 * MINUTE_MS;

/** A card with the band that a discovery result gives it. */
export const nearbyCardSchema = profileCardSchema.extend({ band: distanceBandSchema });

export type NearbyCard = z.infer<typeof nearbyCardSchema>;

export const pulsePageSchema = z.object({
  cards: z.array(nearbyCardSchema),
  /** Opaque; null after the last page. The last page can be empty. */
  nextCursor: z.string().nullable(),
});

export type PulsePage = z.infer<typeof pulsePageSchema>;

/** pulseFeeds/{userId}: the first page, kept current by the server. Read by its owner. */
export const pulseFeedSchema = pulsePageSchema.extend({
  /** The ids in `cards`, for array-contains queries. */
  userIds: z.array(z.string()),
  /** The number of users found, rounded down ("200+"). Null when `cards` holds them all. */
  roundedCount: countSchema.nullable().default(null),
  refreshedAt: timestampSchema,
});

export type PulseFeed = z.infer<typeof pulseFeedSchema>;
