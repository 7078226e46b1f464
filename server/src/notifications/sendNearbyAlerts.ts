import {
  DAY_MS,
  getCellIdsByBand,
  NEARBY_ALERTS_PER_DAY,
  qualifiesForNearbyAlert,
  type DistanceBand,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getPreferencesReference } from '../account/collections';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import {
  isRateLimitReached,
  readRateLimitUsage,
  recordRateLimitUse,
  type RateLimit,
  type RateLimitUsage,
} from '../core/rateLimit';
import { getActiveAccounts, type Account } from '../profile/availableAccounts';
import { getPresences, type Presence } from '../pulse/collections';
import { PRESENCE_LIFETIME_MS } from '../pulse/presence';
import { readArrival } from '../pulse/readArrival';
import { getPairReference } from '../sparks/collections';
import { getNearbyAlerts } from './collections';
import { writeNotification } from './writeNotification';

export const MAX_SUBSCRIBERS_EXAMINED = 40;
export const MAX_ALERTS_PER_ARRIVAL = 10;
export const PAIR_ALERT_INTERVAL_MS = 30 * DAY_MS;

const DAILY_ALERT_LIMIT: RateLimit = { name: 'nearbyAlerts', limit: NEARBY_ALERTS_PER_DAY, windowMs: DAY_MS };

/** Returns the most recently active users within 5 km who have opted in. */
async function findSubscribers({ database, userId, now }: RequestContext, cell: string): Promise<Presence[]> {
  const cellsByBand = getCellIdsByBand(cell);
  const { docs } = await getPresences(database)
    .where('acceptsNearbyAlerts', '==', true)
    .where('cell', 'in', [...cellsByBand[1], ...cellsByBand[5]])
    .where('updatedAt', '>=', now - PRESENCE_LIFETIME_MS)
    .orderBy('updatedAt', 'desc')
    .limit(MAX_SUBSCRIBERS_EXAMINED)
    .get();
  return docs.map((snapshot) => snapshot.data()).filter((presence) => presence.userId !== userId);
}

function getAlertId({ database, userId }: RequestContext, recipientId: string): string {
  return getPairReference(database, userId, recipientId).id;
}

async function excludeAlertedPairs(context: RequestContext, transaction: Transaction, candidates: Presence[]) {
  const alertIds = candidates.map(({ userId }) => getAlertId(context, userId));
  const alerts = await getDocumentsById(transaction, getNearbyAlerts(context.database), alertIds);
  return candidates.filter(({ userId }) => (alerts.get(getAlertId(context, userId))?.expiresAt ?? 0) <= context.now);
}

interface Alert {
  recipientId: string;
  band: DistanceBand;
  rateLimitUsage: RateLimitUsage;
}

/** Reads the recipient's state, and returns the alert if it is due. */
async function readDueAlert(
  context: RequestContext,
  transaction: Transaction,
  actor: Account,
  { recipientId, band }: Pick<Alert, 'recipientId' | 'band'>,
): Promise<Alert | null> {
  const { database, userId, now } = context;
  const [accounts, preferences, pairSnapshot, rateLimitUsage] = await Promise.all([
    getActiveAccounts(context, transaction, [recipientId]),
    transaction.get(getPreferencesReference(database, recipientId)),
    transaction.get(getPairReference(database, userId, recipientId)),
    readRateLimitUsage(context, transaction, DAILY_ALERT_LIMIT, recipientId),
  ]);
  const recipient = accounts.get(recipientId);
  const pair = pairSnapshot.data();
  // Between two users who are in contact, an alert would let one track the other's movements.
  const isInContact = Boolean(pair?.chatId ?? pair?.pendingSparkId);
  const hasCooldown = Object.values(pair?.cooldownEndsAt ?? {}).some((endsAt) => endsAt > now);

  if (recipient === undefined || preferences.data()?.notifyNearby !== true || isInContact || hasCooldown) return null;
  if (!qualifiesForNearbyAlert(actor.profile, recipient.profile) || isRateLimitReached(rateLimitUsage)) return null;
  return { recipientId, band, rateLimitUsage };
}

function writeAlert(context: RequestContext, transaction: Transaction, alert: Alert): void {
  const { database, userId, now } = context;
  const { recipientId, band, rateLimitUsage } = alert;
  recordRateLimitUse(context, transaction, rateLimitUsage);
  transaction.set(getNearbyAlerts(database).doc(getAlertId(context, recipientId)), {
    userIds: [userId, recipientId],
    expiresAt: now + PAIR_ALERT_INTERVAL_MS,
  });
  writeNotification(context, transaction, recipientId, { kind: 'nearby', actorId: userId, band });
}

/** Alerts a bounded number of users that the caller has arrived in `cell`. */
export async function sendNearbyAlerts(context: RequestContext, cell: string): Promise<void> {
  const subscribers = await findSubscribers(context, cell);
  if (subscribers.length === 0) return;

  await context.database.runTransaction(async (transaction) => {
    const arrival = await readArrival(context, transaction);
    if (arrival === null) return;
    const { account, hiddenUserIds } = arrival;

    const matches = subscribers.filter(
      (presence) => !hiddenUserIds.has(presence.userId) && qualifiesForNearbyAlert(account.profile, presence),
    );
    const recipients = (await excludeAlertedPairs(context, transaction, matches)).slice(0, MAX_ALERTS_PER_ARRIVAL);
    const alerts = await Promise.all(
      recipients.map((presence) =>
        readDueAlert(context, transaction, account, {
          recipientId: presence.userId,
          band: presence.cell === cell ? 1 : 5,
        }),
      ),
    );
    for (const alert of alerts) if (alert !== null) writeAlert(context, transaction, alert);
  });
}
