import { HOUR_MS, MINUTE_MS, NEARBY_SUBSCRIPTION_LIFETIME_MS, SECOND_MS } from '@nearlight/common';
import type { Viewer } from '../../profile/viewer';
import type { Presence } from '../collections';

export const PRESENCE_LIFETIME_MS = 2 * HOUR_MS;

/** `present` serves Pulse and Split. `subscribed` holds the recipients of nearby alerts, and is shown to nobody. */
export const INDEX_NAMES = ['present', 'subscribed'] as const;

export type IndexName = (typeof INDEX_NAMES)[number];

/** Its times are whole seconds. */
export interface IndexEntry extends Viewer {
  userId: string;
  /** Of several entries for one user, the one with the highest version applies. */
  version: number;
  cell: string;
  age: number;
  activeAt: number;
  invisibleUntil: number;
  /** 0 marks a departure. */
  expiresAt: number;
}

function roundDown(time: number, unitMs: number): number {
  return Math.floor(time / unitMs) * unitMs;
}

/** The rounding makes the requests of one minute, or of one hour, produce equal entries, which are written once. */
function getEntryTimes(indexName: IndexName, presence: Presence) {
  if (indexName === 'subscribed') {
    if (!presence.acceptsNearbyAlerts || presence.withdrawsAt !== null) return null;
    const activeAt = roundDown(presence.updatedAt, HOUR_MS);
    return { activeAt, invisibleUntil: 0, expiresAt: activeAt + NEARBY_SUBSCRIPTION_LIFETIME_MS };
  }
  const activeAt = roundDown(presence.updatedAt, MINUTE_MS);
  const expiresAt = roundDown(presence.withdrawsAt ?? activeAt + PRESENCE_LIFETIME_MS, SECOND_MS);
  return { activeAt, invisibleUntil: roundDown(Math.min(presence.invisibleUntil, expiresAt), SECOND_MS), expiresAt };
}

/** Returns the entry that `presence` has in the index, or null if it has none. */
export function createIndexEntry(indexName: IndexName, presence: Presence, version: number): IndexEntry | null {
  const { userId, cell, age, verified, interests, intentions, languages, gender, datingGenders } = presence;
  const times = getEntryTimes(indexName, presence);
  if (cell === null || times === null) return null;
  return { userId, version, cell, age, verified, interests, intentions, languages, gender, datingGenders, ...times };
}

export function selectLatestEntries(entryLists: IndexEntry[][]): IndexEntry[] {
  const entriesByUserId = new Map<string, IndexEntry>();
  for (const entries of entryLists) {
    for (const entry of entries) {
      if (entry.version > (entriesByUserId.get(entry.userId)?.version ?? -1)) entriesByUserId.set(entry.userId, entry);
    }
  }
  return [...entriesByUserId.values()];
}
