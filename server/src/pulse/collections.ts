import {
  cellIdSchema,
  countSchema,
  distanceBandSchema,
  idSchema,
  profileSchema,
  pulseFeedSchema,
  pulseFiltersSchema,
  timestampSchema,
} from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';

/** A point in the order in which a viewer's search meets other users. */
const searchPositionSchema = z.object({ band: distanceBandSchema, userId: idSchema });

export type SearchPosition = z.infer<typeof searchPositionSchema>;

export const pulseSearchSchema = z.object({
  cell: cellIdSchema,
  filters: pulseFiltersSchema,
  /** The last position that the search has examined. Null when it has no such limit. */
  position: searchPositionSchema.nullable(),
});

export type PulseSearch = z.infer<typeof pulseSearchSchema>;

/**
 * presence/{userId}. Server-only. The traits and invisibleUntil are copies that narrow a search, and can be one
 * heartbeat old; `users` and `profiles` decide what is shown.
 */
const presenceSchema = profileSchema.pick({ userId: true, interests: true, intentions: true, languages: true }).extend({
  /** Null without location access: the user is online, and in no discovery result. */
  cell: cellIdSchema.nullable(),
  areaId: z.string().nullable(),
  updatedAt: timestampSchema,
  age: countSchema,
  verified: z.boolean(),
  /** The end of the subscription while the user is invisible, else 0. */
  invisibleUntil: timestampSchema,
  /** True once announceArrival has run for this stay in this cell. */
  isAnnounced: z.boolean(),
  /** A copy of the notifyNearby preference, made at the first heartbeat and kept current by a trigger. */
  acceptsNearbyAlerts: z.boolean().optional(),
  /** The users that the latest search has returned. */
  servedIds: z.array(idSchema).optional(),
  /** The search behind the user's feed. It is here so that no client receives a cell. */
  feedSearch: pulseSearchSchema.extend({ refreshedAt: timestampSchema }).optional(),
});

export type Presence = z.infer<typeof presenceSchema>;

export function getPresences(database: Firestore) {
  return openCollection(database, 'presence', presenceSchema);
}

export function getPulseFeeds(database: Firestore) {
  return openCollection(database, 'pulseFeeds', pulseFeedSchema);
}
