import {
  getAreaId,
  getEffectiveSettings,
  getPlanEndTime,
  HOUR_MS,
  PULSE_FEED_LIFETIME_MS,
  type PaidSettings,
  type Profile,
  type User,
} from '@nearlight/common';
import { FieldValue, GrpcStatus, type PartialWithFieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { getAge } from '../account/getAge';
import type { RequestContext } from '../core/context';
import { enforceRateLimit } from '../core/rateLimit';
import { readAcceptsNearbyAlerts } from '../notifications/nearbySubscription';
import { getProfiles } from '../profile/collections';
import { getPresences, type Presence } from './collections';
import { CELL_CHANGE_RATE_LIMIT } from './rateLimits';

export const PRESENCE_LIFETIME_MS = 2 * HOUR_MS;

const notFoundErrorSchema = z.object({ code: z.literal(GrpcStatus.NOT_FOUND) });

export function isPresenceFresh({ updatedAt }: Presence, now: number): boolean {
  return updatedAt >= now - PRESENCE_LIFETIME_MS;
}

export function getInvisibleUntil(user: User, settings: PaidSettings, now: number): number {
  return getEffectiveSettings(settings, user, now).invisible ? getPlanEndTime(user) : 0;
}

export function buildPresence(user: User, profile: Profile, cell: string | null, now: number): Presence {
  return {
    userId: user.id,
    cell,
    areaId: cell === null ? null : getAreaId(cell),
    updatedAt: now,
    interests: profile.interests,
    intentions: profile.intentions,
    languages: profile.languages,
    age: getAge(user, now) ?? 0,
    verified: user.verified,
    invisibleUntil: getInvisibleUntil(user, profile, now),
    isAnnounced: false,
  };
}

/** Returns the caller's presence in `cell`, and the fields that store it by a merge. Counts a change of cell. */
export async function preparePresence(
  context: RequestContext,
  cell: string | null,
): Promise<{ presence: Presence; fields: PartialWithFieldValue<Presence> }> {
  const { database, user, now } = context;
  const [presenceSnapshot, profileSnapshot] = await Promise.all([
    getPresences(database).doc(user.id).get(),
    getProfiles(database).doc(user.id).get(),
  ]);
  const previousPresence = presenceSnapshot.data();
  const profile = profileSnapshot.data();
  if (profile === undefined) throw new Error(`Active user ${user.id} has no profile.`);

  if (cell !== null && previousPresence !== undefined && previousPresence.cell !== cell) {
    await enforceRateLimit(context, CELL_CHANGE_RATE_LIMIT, user.id);
  }

  const isSameStay = previousPresence?.cell === cell && isPresenceFresh(previousPresence, now);
  const presence = {
    ...buildPresence(user, profile, cell, now),
    isAnnounced: isSameStay && previousPresence.isAnnounced,
    ...(previousPresence?.acceptsNearbyAlerts === undefined && {
      acceptsNearbyAlerts: await readAcceptsNearbyAlerts(context, user.id),
    }),
  };
  const isSearchExpired = (previousPresence?.feedSearch?.refreshedAt ?? now) <= now - PULSE_FEED_LIFETIME_MS;
  return { presence, fields: isSearchExpired ? { ...presence, feedSearch: FieldValue.delete() } : presence };
}

/** Stores that the caller is in `cell` now. Every search does so, and a viewer is therefore seen where they look. */
export async function recordPresence(context: RequestContext, cell: string | null): Promise<Presence> {
  const { presence, fields } = await preparePresence(context, cell);
  await getPresences(context.database).doc(context.userId).set(fields, { merge: true });
  return presence;
}

/** Does nothing if a suspension or a deletion has removed the presence. */
export async function markPresenceAnnounced({ database, userId }: RequestContext): Promise<void> {
  try {
    await getPresences(database).doc(userId).update({ isAnnounced: true });
  } catch (error) {
    if (!notFoundErrorSchema.safeParse(error).success) throw error;
  }
}
