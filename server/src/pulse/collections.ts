import {
  cellIdSchema,
  countSchema,
  idSchema,
  pulseFeedSchema,
  pulseFiltersSchema,
  timestampSchema,
} from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';
import { viewerSchema } from '../profile/viewer';

/** The traits, age and invisibleUntil are copies for the search index. `users` and `profiles` decide what is shown. */
const presenceSchema = viewerSchema.extend({
  userId: idSchema,
  /** Null without location access or after sign-out: the user is in no discovery result. */
  cell: cellIdSchema.nullable(),
  areaId: z.string().nullable(),
  updatedAt: timestampSchema,
  age: countSchema,
  /** The end of the subscription while the user is invisible, else 0. */
  invisibleUntil: timestampSchema,
  /** Set while a withdrawal from discovery is delayed by a recent search: the time at which it takes effect. */
  withdrawsAt: timestampSchema.nullable().default(null),
  isSignedOut: z.boolean().default(false),
  lastSearch: z.object({ cell: cellIdSchema, searchedAt: timestampSchema }).nullable().default(null),
  /** True once a heartbeat has announced this stay in this cell. */
  isAnnounced: z.boolean(),
  /** True from a change of cell until a heartbeat has updated the user's card in other users' feeds. */
  hasMoved: z.boolean().default(false),
  /** A copy of the notifyNearby preference, which a trigger keeps current. */
  acceptsNearbyAlerts: z.boolean().default(false),
  /** The version of the user's latest index entries. It is 0 in a presence that was stored before the index existed. */
  indexVersion: countSchema.default(0),
});

export type Presence = z.infer<typeof presenceSchema>;

/** presence/{userId}. Server-only. Change it only through writePresence, which keeps the search index in step. */
export function getPresences(database: Firestore) {
  return openCollection(database, 'presence', presenceSchema);
}

export function getPulseFeeds(database: Firestore) {
  return openCollection(database, 'pulseFeeds', pulseFeedSchema);
}

const pulseSearchSchema = z.object({
  /** Part of each cursor. */
  id: idSchema,
  viewerId: idSchema,
  viewer: viewerSchema,
  cell: cellIdSchema,
  filters: pulseFiltersSchema,
  refreshedAt: timestampSchema,
  /** Best match first. A cursor is an offset into it, so a deleted user's id is replaced with null. */
  rankedIds: z.array(idSchema.nullable()),
  /** True when the search found more users than rankedIds holds. */
  hasUnrankedUsers: z.boolean(),
  /** The users whose cards the viewer has received from this search. */
  servedIds: z.array(idSchema),
  /** The users whose cards the feed holds now. */
  feedUserIds: z.array(idSchema),
  /** The areas whose arrivals are added to the feed. Empty when the feed is full. */
  openAreaIds: z.array(z.string()),
  /** The users whose arrival must not be added to the feed. */
  excludedIds: z.array(idSchema),
});

export type PulseSearch = z.infer<typeof pulseSearchSchema>;

/** pulseSearches/{viewerId}: the search behind the viewer's feed. Server-only, since it holds a cell and unserved ids. */
export function getPulseSearches(database: Firestore) {
  return openCollection(database, 'pulseSearches', pulseSearchSchema);
}
