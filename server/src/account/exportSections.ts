import type { Message } from '@nearlight/common';
import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';
import { getPasskeys } from '../auth/passkeys/collections';
import { getPurchases } from '../billing/collections';
import { getChatSummaries } from '../chat/collections';
import { getMedia } from '../media/collections';
import { getBlocks } from '../moderation/collections';
import { getFiledReports } from '../moderation/reports/filedReports';
import { getMoments, getReplies } from '../moments/collections';
import { getNotifications, getPushTokens } from '../notifications/collections';
import { getProfiles } from '../profile/collections';
import { getPresences } from '../pulse/collections';
import { dismissalsSchema, getDismissals } from '../pulse/dismissals';
import { getSparks, getWallets } from '../sparks/collections';
import { getSplitPicks } from '../split/collections';
import { getVerifications } from '../verification/collections';
import { getPreferencesReference, getUsers } from './collections';

export interface ExportSection {
  name: string;
  getQuery: (database: Firestore, userId: string) => Query;
  isCollectionGroup?: boolean;
  /** Sorts by createdAt instead of by document id, which needs a composite index. */
  isChronological?: boolean;
  /** For a document that holds several records. */
  listRecords?: (document: DocumentData) => DocumentData[];
  /** A record is exported only while the user in this field is available to the caller. */
  otherUserField?: string;
}

/** `fields` is an allow-list, so that a new field is never exported by accident. */
function defineSection<Model>(
  name: string,
  getCollection: (database: Firestore, userId: string) => Query<Model>,
  ownerField: (keyof Model & string) | null,
  fields: (keyof Model & string)[],
  otherUserField?: keyof Model & string,
): ExportSection {
  return {
    name,
    otherUserField,
    getQuery(database, userId) {
      const query = getCollection(database, userId)
        .withConverter(null)
        .select(...fields);
      return ownerField === null ? query : query.where(ownerField, '==', userId);
    },
  };
}

const MESSAGE_FIELDS: (keyof Message)[] = ['id', 'chatId', 'kind', 'body', 'plan', 'quotedMessageId', 'createdAt'];

/** Omits the entries that only mirror a Spark cooldown, which the other user caused. */
function listDismissals(document: DocumentData): DocumentData[] {
  const { entries } = dismissalsSchema.pick({ entries: true }).parse(document);
  return entries
    .filter(({ dismissedUntil }) => dismissedUntil > 0)
    .map(({ userId, dismissedUntil }) => ({ userId, dismissedUntil }));
}

/** What the user wrote or did. Nothing here shows another user's text, cell, picks, reports or blocks. */
// prettier-ignore
export const EXPORT_SECTIONS: ExportSection[] = [
  defineSection('account', getUsers, 'id', [
    'id', 'status', 'birthDate', 'timeZone', 'tier', 'tierExpiresAt', 'tierWillRenew', 'fallbackPlan', 'verified',
    'verificationState', 'suspensionReason', 'termsAcceptedAt', 'createdAt',
  ]),
  defineSection('profile', getProfiles, 'userId', [
    'displayName', 'bio', 'interests', 'intentions', 'languages', 'gender', 'datingGenders', 'colour', 'invisible',
    'appearOffline', 'verifiedOnlySparks',
  ]),
  defineSection('preferences', (database, userId) => getPreferencesReference(database, userId).parent, null, [
    'locale', 'notifySparkReceived', 'notifySparkAccepted', 'notifyMessage', 'notifyMomentReply', 'notifyNearby',
  ]),
  defineSection('verification', getVerifications, 'userId', ['failure', 'hasDepthCheckFailed', 'retryTimes']),
  defineSection('location', getPresences, 'userId', ['cell', 'updatedAt']),
  defineSection('wallet', getWallets, 'userId', ['dailyUsed', 'dailyResetAt', 'packBalance', 'ultraBalance']),
  defineSection('purchases', getPurchases, 'userId', ['productId', 'nextProductId', 'store', 'storeTxId', 'grantedAt', 'expiresAt', 'isRevoked', 'isTest']),
  // Without `state`: a cancelled Spark would reveal a block.
  defineSection('sentSparks', getSparks, 'fromId', ['toId', 'ultra', 'message', 'createdAt'], 'toId'),
  defineSection('receivedSparks', getSparks, 'toId', ['fromId', 'ultra', 'createdAt'], 'fromId'),
  defineSection('moments', getMoments, 'authorId', ['id', 'text', 'cell', 'createdAt', 'expiresAt']),
  defineSection('momentReplies', getReplies, 'senderId', ['momentId', 'recipientId', 'text', 'createdAt'], 'recipientId'),
  defineSection('splitPicks', getSplitPicks, 'pickerId', ['pickedId', 'count', 'pickedAt'], 'pickedId'),
  { ...defineSection('dismissals', getDismissals, 'viewerId', ['entries']), listRecords: listDismissals, otherUserField: 'userId' },
  defineSection('chats', getChatSummaries, null, ['chatId', 'otherUserId', 'updatedAt']),
  {
    name: 'sentMessages',
    isChronological: true,
    isCollectionGroup: true,
    getQuery: (database, userId) =>
      database.collectionGroup('messages').where('senderId', '==', userId).select(...MESSAGE_FIELDS),
  },
  {
    name: 'likedMessages',
    isCollectionGroup: true,
    getQuery: (database, userId) =>
      database.collectionGroup('messages').where('likedById', '==', userId).select('id', 'chatId'),
  },
  defineSection('media', getMedia, 'uploaderId', ['id', 'kind', 'measurements', 'chatId', 'messageId', 'createdAt', 'expiresAt']),
  defineSection('notifications', getNotifications, null, ['kind', 'actorId', 'seen', 'createdAt']),
  defineSection('devices', getPushTokens, 'userId', ['platform', 'updatedAt']),
  defineSection('reports', getFiledReports, 'reporterId', ['reason', 'note', 'createdAt']),
  defineSection('passkeys', getPasskeys, 'userId', ['providerName', 'createdAt', 'lastUsedAt']),
  defineSection('blocks', getBlocks, 'blockerId', ['blockedId', 'createdAt']),
];
