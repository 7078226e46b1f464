import { DAY_MS, NOTIFICATION_LIFETIME_MS } from '@nearlight/common';
import { deleteInBatches } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getAllNotifications, getNearbyAlerts, getPushReceipts, getPushTokens } from './collections';

// FCM itself expires a token after 270 days without a connection.
export const PUSH_TOKEN_LIFETIME_MS = 270 * DAY_MS;

export async function purgeNotifications({ database, now }: ServerContext): Promise<void> {
  await Promise.all([
    deleteInBatches(getAllNotifications(database).where('createdAt', '<=', now - NOTIFICATION_LIFETIME_MS)),
    deleteInBatches(getPushTokens(database).where('updatedAt', '<=', now - PUSH_TOKEN_LIFETIME_MS)),
    deleteInBatches(getPushReceipts(database).where('expiresAt', '<=', now)),
    deleteInBatches(getNearbyAlerts(database).where('expiresAt', '<=', now)),
  ]);
}
