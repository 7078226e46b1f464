import {
  formatProfileText,
  parseProfileText,
  type HiddenContent,
  type ModerationState,
  type ModerationTarget,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getChats, getChatSummaries, getMessages } from '../../chat/collections';
import { createLastMessage } from '../../chat/writeMessage';
import type { ServerContext } from '../../core/context';
import { getMoments, queryReplyById } from '../../moments/collections';
import { getNotifications } from '../../notifications/collections';
import { getNotificationId, writeNotification } from '../../notifications/writeNotification';
import { getAvailableAccounts } from '../../profile/availableAccounts';
import { getProfiles } from '../../profile/collections';
import { getSparks } from '../../sparks/collections';

type ContentBody = Pick<HiddenContent, 'text' | 'mediaKey'> & Partial<Pick<HiddenContent, 'isNotificationSeen'>>;

/** One shape for a profile, a Moment, a reply, a Spark and a message. */
interface Content extends ContentBody, Pick<HiddenContent, 'kind'> {
  moderationState: ModerationState;
  /** The expiry of a Moment or reply. */
  expiresAt?: number;
  /** A Spark and a message store `body`, since users read their documents. A profile takes it when it is published. */
  update: (moderationState: ModerationState, body: ContentBody) => void;
}

async function readMoment(context: ServerContext, transaction: Transaction, id: string): Promise<Content | null> {
  const snapshot = await transaction.get(getMoments(context.database).doc(id));
  const moment = snapshot.data();
  if (moment === undefined) return null;
  const { authorId } = moment;
  const notification = { kind: 'momentHidden', actorId: authorId, momentId: id } as const;
  return {
    ...moment,
    kind: 'text',
    mediaKey: null,
    update(moderationState) {
      transaction.update(snapshot.ref, { moderationState });
      if (moderationState === 'hidden') writeNotification(context, transaction, authorId, notification);
      else transaction.delete(getNotifications(context.database, authorId).doc(getNotificationId(notification)));
    },
  };
}

async function readReply(context: ServerContext, transaction: Transaction, id: string): Promise<Content | null> {
  const [snapshot] = (await transaction.get(queryReplyById(context.database, id))).docs;
  if (snapshot === undefined) return null;
  const reply = snapshot.data();
  const { senderId, recipientId, momentId, band, createdAt } = reply;
  const notification = { kind: 'momentReply', actorId: senderId, momentId, band } as const;
  const [notificationSnapshot, availableSenders] = await Promise.all([
    transaction.get(getNotifications(context.database, recipientId).doc(getNotificationId(notification))),
    getAvailableAccounts(context, transaction, recipientId, [senderId]),
  ]);
  return {
    ...reply,
    kind: 'text',
    mediaKey: null,
    isNotificationSeen: notificationSnapshot.data()?.seen ?? null,
    update(moderationState, { isNotificationSeen: seen = null }) {
      transaction.update(snapshot.ref, { moderationState });
      if (moderationState === 'hidden') transaction.delete(notificationSnapshot.ref);
      if (reply.moderationState !== 'hidden' || seen === null || !availableSenders.has(senderId)) return;
      writeNotification({ ...context, now: createdAt }, transaction, recipientId, notification);
      transaction.update(notificationSnapshot.ref, { seen });
    },
  };
}

async function readProfile({ database }: ServerContext, transaction: Transaction, id: string): Promise<Content | null> {
  const snapshot = await transaction.get(getProfiles(database).doc(id));
  const profile = snapshot.data();
  if (profile === undefined) return null;
  return {
    kind: 'text',
    text: formatProfileText(profile),
    mediaKey: null,
    moderationState: profile.moderationState,
    update(moderationState, { text }) {
      const publishedFields = text === null ? {} : { ...parseProfileText(text), isRewritePending: false };
      transaction.update(snapshot.ref, { moderationState, ...publishedFields });
    },
  };
}

async function readSpark({ database }: ServerContext, transaction: Transaction, id: string): Promise<Content | null> {
  const snapshot = await transaction.get(getSparks(database).doc(id));
  const spark = snapshot.data();
  if (spark === undefined) return null;
  return {
    kind: 'text',
    text: spark.message,
    mediaKey: null,
    moderationState: spark.moderationState,
    update: (moderationState, { text }) => transaction.update(snapshot.ref, { moderationState, message: text }),
  };
}

async function readMessage(
  { database }: ServerContext,
  transaction: Transaction,
  chatId: string,
  id: string,
): Promise<Content | null> {
  const [chatSnapshot, snapshot] = await Promise.all([
    transaction.get(getChats(database).doc(chatId)),
    transaction.get(getMessages(database, chatId).doc(id)),
  ]);
  const chat = chatSnapshot.data();
  const message = snapshot.data();
  if (chat === undefined || message === undefined) return null;
  return {
    ...message,
    text: message.body,
    update(moderationState, { text, mediaKey }) {
      transaction.update(snapshot.ref, { moderationState, body: text, mediaKey });
      if (chat.state !== 'open' || chat.lastSequence !== message.sequence) return;
      const lastMessage = createLastMessage({ ...message, moderationState, body: text });
      for (const userId of [chat.userA, chat.userB]) {
        const summaryReference = getChatSummaries(database, userId).doc(chatId);
        transaction.update(summaryReference, { lastMessage });
      }
    },
  };
}

/** Returns null when the content no longer exists. */
export async function readContent(
  context: ServerContext,
  transaction: Transaction,
  { targetType, targetId, parentId }: ModerationTarget,
): Promise<Content | null> {
  switch (targetType) {
    case 'user':
      return readProfile(context, transaction, targetId);
    case 'moment':
      return readMoment(context, transaction, targetId);
    case 'momentReply':
      return readReply(context, transaction, targetId);
    case 'spark':
      return readSpark(context, transaction, targetId);
    case 'message':
      return parentId === null ? null : readMessage(context, transaction, parentId, targetId);
  }
}
