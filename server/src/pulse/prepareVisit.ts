import { ApiError, getDistanceBand, MINUTE_MS, type Profile } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import {
  isRateLimitReached,
  readRateLimitUsage,
  recordRateLimitUse,
  requireWithinRateLimit,
  type RateLimitUsage,
} from '../core/rateLimit';
import { readAcceptsNearbyAlerts } from '../notifications/nearbySubscription';
import { readOwnProfile } from '../profile/viewer';
import { getPresences, type Presence } from './collections';
import { buildPresence, isPresenceFresh } from './presence';
import { CELL_CHANGE_RATE_LIMIT, EARLY_DEPARTURE_RATE_LIMIT } from './rateLimits';
import type { RegionBlocks } from './searchIndex/indexBlocks';
import { writePresence } from './writePresence';

/** Browsing unseen is a Pro feature, so a user stays visible for this long where they have searched. */
export const MIN_VISIBILITY_AFTER_SEARCH_MS = 5 * MINUTE_MS;

/** A request that changes the caller's presence, and that has not been written yet. */
export interface Visit {
  profile: Profile;
  previous: Presence | undefined;
  presence: Presence;
  /** The rate limits that the visit counts toward. */
  usages: RateLimitUsage[];
}

/** Returns the time until which a recent search forbids a move to `cell`, or null. */
function getVisibilityDeadline(previous: Presence | undefined, cell: string | null, now: number): number | null {
  if (!previous?.lastSearch || previous.cell === null || previous.invisibleUntil > now) return null;
  const deadline = previous.lastSearch.searchedAt + MIN_VISIBILITY_AFTER_SEARCH_MS;
  const isInRange = cell !== null && getDistanceBand(previous.lastSearch.cell, cell) !== null;
  return isInRange || deadline <= now ? null : deadline;
}

function continuePresence(
  { user, now }: RequestContext,
  profile: Profile,
  previous: Presence,
  cell: string | null,
): Presence {
  const isSameStay = previous.cell === cell && isPresenceFresh(previous, now);
  return {
    ...buildPresence(user, profile, cell, now),
    lastSearch: cell === null ? null : previous.lastSearch,
    isAnnounced: isSameStay && previous.isAnnounced,
    hasMoved: previous.hasMoved || (previous.cell !== null && previous.cell !== cell),
    acceptsNearbyAlerts: previous.acceptsNearbyAlerts,
  };
}

/** A null cell is delayed until the deadline. A sign-out is delayed only past EARLY_DEPARTURE_RATE_LIMIT. */
async function prepareWithdrawal(
  context: RequestContext,
  transaction: Transaction,
  profile: Profile,
  previous: Presence,
  isSignedOut: boolean,
): Promise<Visit> {
  const { userId, now } = context;
  const visit = { profile, previous, presence: { ...continuePresence(context, profile, previous, null), isSignedOut } };
  const withdrawsAt = getVisibilityDeadline(previous, null, now);
  if (withdrawsAt === null) return { ...visit, usages: [] };

  if (isSignedOut) {
    const usage = await readRateLimitUsage(context, transaction, EARLY_DEPARTURE_RATE_LIMIT, userId);
    if (!isRateLimitReached(usage)) return { ...visit, usages: [usage] };
  }
  const presence = { ...continuePresence(context, profile, previous, previous.cell), isSignedOut, withdrawsAt };
  return { ...visit, presence, usages: [] };
}

/** Returns the rate limits that a change of cell counts toward, or throws `rateLimited`. */
async function readMoveUsages(
  context: RequestContext,
  transaction: Transaction,
  previous: Presence,
  cell: string,
): Promise<RateLimitUsage[]> {
  const { userId, now } = context;
  const changeUsage = await readRateLimitUsage(context, transaction, CELL_CHANGE_RATE_LIMIT, userId);
  requireWithinRateLimit(context, changeUsage);
  const deadline = getVisibilityDeadline(previous, cell, now);
  if (deadline === null) return [changeUsage];

  const departureUsage = await readRateLimitUsage(context, transaction, EARLY_DEPARTURE_RATE_LIMIT, userId);
  if (isRateLimitReached(departureUsage)) {
    throw new ApiError('rateLimited', 'cell is out of range of a recent search.', {
      limit: EARLY_DEPARTURE_RATE_LIMIT.limit,
      retryAfterMs: deadline - now,
    });
  }
  return [changeUsage, departureUsage];
}

/** Reads what it takes to store that the caller is in `cell` now. Only reads, so a retried transaction counts once. */
export async function prepareVisit(
  context: RequestContext,
  transaction: Transaction,
  cell: string | null,
  isSignedOut = false,
): Promise<Visit> {
  const { database, user, now } = context;
  const previous = (await transaction.get(getPresences(database).doc(user.id))).data();
  if (previous === undefined) {
    const [profile, acceptsNearbyAlerts] = await Promise.all([
      readOwnProfile(context, transaction),
      readAcceptsNearbyAlerts(context, transaction, user.id),
    ]);
    const presence = { ...buildPresence(user, profile, cell, now), acceptsNearbyAlerts, isSignedOut };
    return { profile, previous, presence, usages: [] };
  }
  if (cell === null) {
    return prepareWithdrawal(context, transaction, await readOwnProfile(context, transaction), previous, isSignedOut);
  }

  const [profile, usages] = await Promise.all([
    readOwnProfile(context, transaction),
    previous.cell === cell ? [] : readMoveUsages(context, transaction, previous, cell),
  ]);
  const presence = continuePresence(context, profile, previous, cell);
  if (previous.cell === cell) return { profile, previous, presence, usages };
  // A departure from the range of the last search has been counted, and must not be counted at the next move again.
  const hasLeftRange = getVisibilityDeadline(previous, cell, now) !== null;
  return { profile, previous, presence: hasLeftRange ? { ...presence, lastSearch: null } : presence, usages };
}

/** Stores `visit` with `changes` to its presence, and returns the regions that received a block. */
export function writeVisit(
  context: RequestContext,
  transaction: Transaction,
  { previous, presence, usages }: Visit,
  changes: Partial<Presence>,
): RegionBlocks[] {
  for (const usage of usages) recordRateLimitUse(context, transaction, usage);
  return writePresence(context, transaction, { previous, next: { ...presence, ...changes } });
}
