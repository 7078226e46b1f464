import type { ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { announceArrival } from './announceArrival';
import { getPresences } from './collections';
import { markPresenceAnnounced, recordPresence } from './presence';
import { removeCardFromAllFeeds } from './removeCard';

/** Only the first visible heartbeat of a stay in a cell reaches other users. A search never pays for that fan-out. */
export async function sendHeartbeat(context: RequestContext, { cell }: ParsedRequest<'sendHeartbeat'>): Promise<void> {
  const { isAnnounced, invisibleUntil } = await recordPresence(context, cell);
  if (cell === null || isAnnounced || invisibleUntil > context.now) return;

  await announceArrival(context, cell);
  await markPresenceAnnounced(context);
}

export async function endPresence(context: RequestContext): Promise<void> {
  await getPresences(context.database).doc(context.userId).delete();
  await removeCardFromAllFeeds(context, context.userId);
}
