import { getEffectiveSettings, type ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { logError } from '../core/errors';
import { sendNearbyAlerts } from '../notifications/sendNearbyAlerts';
import { addCardToFeeds } from './addCardToFeeds';
import { prepareVisit, writeVisit, type Visit } from './prepareVisit';
import { moveCardInAllFeeds } from './removeCard';
import { mergeAfterWrite } from './searchIndex/mergeBlocks';

/** Only a move and the first heartbeat of a stay reach other users. A search never pays for that fan-out. */
async function notifyOtherUsers(context: RequestContext, { profile, presence }: Visit): Promise<void> {
  const { user, now } = context;
  const { cell, hasMoved, isAnnounced, withdrawsAt } = presence;
  if (hasMoved) await moveCardInAllFeeds(context, user.id, cell);
  if (cell === null || isAnnounced || withdrawsAt !== null) return;

  const settings = getEffectiveSettings(profile, user, now);
  // A live card or an alert shows that its user is active, which appearOffline hides.
  if (settings.invisible || settings.appearOffline || profile.moderationState === 'hidden') return;
  const account = { user, profile, settings };
  await addCardToFeeds(context, account, cell);
  await sendNearbyAlerts(context, account, cell);
}

async function recordHeartbeat(context: RequestContext, cell: string | null, isSignedOut: boolean): Promise<void> {
  const { visit, regions } = await context.database.runTransaction(async (transaction) => {
    const visit = await prepareVisit(context, transaction, cell, isSignedOut);
    const changes = { isAnnounced: visit.presence.invisibleUntil === 0, hasMoved: false };
    return { visit, regions: writeVisit(context, transaction, visit, changes) };
  });
  await Promise.all([
    ...regions.map((region) => mergeAfterWrite(context, region)),
    // The presence is stored, so a viewer who misses this update receives it with their next refresh.
    notifyOtherUsers(context, visit).catch((error: unknown) => logError('notifyOtherUsers', error)),
  ]);
}

export function sendHeartbeat(context: RequestContext, { cell }: ParsedRequest<'sendHeartbeat'>): Promise<void> {
  return recordHeartbeat(context, cell, false);
}

export function endPresence(context: RequestContext): Promise<void> {
  return recordHeartbeat(context, null, true);
}
