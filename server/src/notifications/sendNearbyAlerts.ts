import {
  canDiscoverEachOther,
  DAY_MS,
  DEFAULT_PULSE_FILTERS,
  getVisibleIntentions,
  NEARBY_ALERTS_PER_DAY,
  qualifiesForNearbyAlert,
  type DistanceBand,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import {
  isRateLimitReached,
  readRateLimitUsage,
  recordRateLimitUse,
  type RateLimit,
  type RateLimitUsage,
} from '../core/rateLimit';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import { getActiveAccounts, type Account } from '../profile/availableAccounts';
import { createViewer, type Viewer } from '../profile/viewer';
import { readDismissedIds } from '../pulse/dismissals';
import { findCandidates, rankCandidates, type Candidate } from '../pulse/ranking';
import { readIndex } from '../pulse/searchIndex/readIndex';
import { formatPairId, getPairReference, isInContact } from '../sparks/collections';
import { getSparkCooldownEnd } from '../sparks/cooldowns';
import { getNearbyAlerts } from './collections';
import { readAcceptsNearbyAlerts } from './nearbySubscription';
import { writeNotification } from './writeNotification';

const ALERT_BAND = 5;
const MAX_SUBSCRIBERS_EXAMINED = 40;
export const MAX_ALERTS_PER_ARRIVAL = 10;
export const PAIR_ALERT_INTERVAL_MS = 30 * DAY_MS;

/** The arrivals of a crowd contend for the same recipients, who receive only three alerts a day in any case. */
const MAX_ATTEMPT_COUNT = 2;

const DAILY_ALERT_LIMIT: RateLimit = { name: 'nearbyAlerts', limit: NEARBY_ALERTS_PER_DAY, windowMs: DAY_MS };

type AlertTraits = Omit<Viewer, 'verified'>;

function isAlertMatch(recipient: AlertTraits, actor: AlertTraits): boolean {
  const actorTraits = { interests: actor.interests, intentions: getVisibleIntentions(recipient, actor) };
  return canDiscoverEachOther(recipient, actor) && qualifiesForNearbyAlert(recipient, actorTraits);
}

/** Returns the best matches among the subscribers whose last visit was within ALERT_BAND of `cell`. */
async function findSubscribers(
  context: RequestContext,
  { user, profile }: Account,
  cell: string,
): Promise<Candidate[]> {
  const { entries, mergeBlocks } = await readIndex(context, 'subscribed', cell, ALERT_BAND);
  await mergeBlocks();
  const matches = entries.filter((entry) => isAlertMatch(entry, profile));
  const filters = { ...DEFAULT_PULSE_FILTERS, maxBand: ALERT_BAND } as const;
  const criteria = { viewerId: user.id, viewer: createViewer(user, profile), cell, filters };
  const candidates = findCandidates(matches, criteria, new Set([user.id]), context.now);
  return rankCandidates(candidates, MAX_SUBSCRIBERS_EXAMINED, user.id, context.now);
}

function getAlertId({ userId }: RequestContext, recipientId: string): string {
  return formatPairId(userId, recipientId);
}

async function excludeAlertedPairs(context: RequestContext, transaction: Transaction, candidates: Candidate[]) {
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
  { userId: recipientId, band }: Candidate,
): Promise<Alert | null> {
  const { database, userId, now } = context;
  const rateLimitUsage = await readRateLimitUsage(context, transaction, DAILY_ALERT_LIMIT, recipientId);
  if (isRateLimitReached(rateLimitUsage)) return null;

  const [accounts, acceptsAlerts, pairSnapshot, dismissedIds] = await Promise.all([
    getActiveAccounts(context, transaction, [recipientId]),
    readAcceptsNearbyAlerts(context, transaction, recipientId),
    transaction.get(getPairReference(database, userId, recipientId)),
    readDismissedIds(context, transaction, recipientId),
  ]);
  const recipient = accounts.get(recipientId);
  const pair = pairSnapshot.data();
  // Between two users who are in contact, an alert would let one track the other's movements.
  if (isInContact(pair)) return null;
  const hasCooldown = [userId, recipientId].some((senderId) => getSparkCooldownEnd(pair, senderId, now) > now);

  if (recipient === undefined || !acceptsAlerts || hasCooldown || dismissedIds.has(userId)) return null;
  return isAlertMatch(recipient.profile, actor.profile) ? { recipientId, band, rateLimitUsage } : null;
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
export async function sendNearbyAlerts(context: RequestContext, account: Account, cell: string): Promise<void> {
  const { database, userId } = context;
  const subscribers = await findSubscribers(context, account, cell);
  if (subscribers.length === 0) return;

  async function writeAlerts(transaction: Transaction): Promise<void> {
    // Read again in the transaction, so that no alert follows a concurrent block or change of visibility.
    const [accounts, hiddenUserIds] = await Promise.all([
      getActiveAccounts(context, transaction, [userId]),
      getHiddenUserIds(context, transaction, userId),
    ]);
    const actor = accounts.get(userId);
    if (actor === undefined || actor.settings.invisible || actor.settings.appearOffline) return;

    const available = subscribers.filter((subscriber) => !hiddenUserIds.has(subscriber.userId));
    const recipients = (await excludeAlertedPairs(context, transaction, available)).slice(0, MAX_ALERTS_PER_ARRIVAL);
    const alerts = await Promise.all(
      recipients.map((recipient) => readDueAlert(context, transaction, actor, recipient)),
    );
    for (const alert of alerts) if (alert !== null) writeAlert(context, transaction, alert);
  }
  await database.runTransaction(writeAlerts, { maxAttempts: MAX_ATTEMPT_COUNT });
}
