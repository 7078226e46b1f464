import type { Firestore, Query } from 'firebase-admin/firestore';
import { getPasskeyChallenges, getPasskeys } from '../../auth/passkeys/collections';
import { getPurchases } from '../../billing/collections';
import { deleteInBatches } from '../../core/batches';
import type { ServerContext } from '../../core/context';
import { getRateLimits } from '../../core/rateLimit';
import { purgeUnusedUploads } from '../../media/deleteMedia';
import { getBlocks } from '../../moderation/collections';
import { eraseBlockedNames } from '../../moderation/eraseBlockedNames';
import { deleteHiddenUserEntries } from '../../moderation/hiddenUsers';
import { getInheritedBlocks } from '../../moderation/inheritedBlocks';
import { eraseModerationRecords } from '../../moderation/reports/purgeEvidence';
import { getPairBackups } from '../../moderation/suspension/pairBackups';
import { getMoments, getReplies } from '../../moments/collections';
import { getAllNotifications, getNearbyAlerts, getPushTokens } from '../../notifications/collections';
import { eraseDismissals } from '../../pulse/dismissals';
import { eraseFromSearches, removeFromDiscovery } from '../../pulse/removeFromDiscovery';
import { getPairs, getSparks } from '../../sparks/collections';
import { getSplitPicks } from '../../split/collections';
import { removeUserFromSplitStates } from '../../split/splitState';
import { reducePairsToCooldowns } from '../inheritance';
import {
  closeOpenChats,
  deleteAuthUser,
  deleteOwnDocuments,
  deleteReceivedReplies,
  deleteUserSubcollections,
  purgeUserChats,
} from './stepFunctions';

/** Safe to repeat, and to interrupt at any point. */
type DeletionStep = (context: ServerContext, userId: string) => Promise<unknown>;

function deleteMatches<Model>(
  getQuery: (database: Firestore) => Query<Model>,
  field: keyof Model & string,
  operator: '==' | 'array-contains' = '==',
): DeletionStep {
  return ({ database }, userId) => deleteInBatches(getQuery(database).where(field, operator, userId));
}

/** Run when the account is deleted. What other users can see comes first. */
export const IMMEDIATE_STEPS: DeletionStep[] = [
  deleteOwnDocuments,
  removeFromDiscovery,
  closeOpenChats,
  deleteMatches(getSparks, 'fromId'),
  deleteMatches(getSparks, 'toId'),
  deleteMatches(getAllNotifications, 'actorId'),
  deleteMatches(getPushTokens, 'userId'),
  deleteMatches(getMoments, 'authorId'),
  deleteMatches(getReplies, 'senderId'),
  deleteReceivedReplies,
  reducePairsToCooldowns,
  deleteMatches(getPairBackups, 'userIds', 'array-contains'),
  deleteMatches(getNearbyAlerts, 'userIds', 'array-contains'),
  deleteMatches(getSplitPicks, 'pickerId'),
  deleteMatches(getSplitPicks, 'pickedId'),
  removeUserFromSplitStates,
  eraseDismissals,
  eraseFromSearches,
  deleteMatches(getBlocks, 'blockerId'),
  deleteMatches(getInheritedBlocks, 'blockerId'),
  eraseBlockedNames,
  deleteHiddenUserEntries,
  deleteMatches(getPurchases, 'userId'),
  deleteMatches(getPasskeys, 'userId'),
  deleteMatches(getPasskeyChallenges, 'userId'),
  deleteMatches(getRateLimits, 'subject'),
  purgeUnusedUploads,
  deleteUserSubcollections,
  deleteAuthUser,
];

/** Run after REPORTING_PERIOD_MS, so that deleting an account neither prevents a report nor ends a cooldown. */
export const DEFERRED_STEPS: DeletionStep[] = [
  deleteMatches(getPairs, 'userIds', 'array-contains'),
  deleteMatches(getInheritedBlocks, 'successorId'),
  purgeUserChats,
  eraseModerationRecords,
];
