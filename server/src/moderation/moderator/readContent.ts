import { formatTargetKey, type HiddenContent, type ModerationState, type ModerationTarget } from '@nearlight/common';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { getChats, getChatSummaries, getMessages } from '../../chat/collections';
import { createLastMessage } from '../../chat/writeMessage';
import type { ServerContext } from '../../core/context';
import { getMoments, getReplies, type Moment, type MomentReply } from '../../moments/collections';
import { getProfiles } from '../../profile/collections';
import { getSparks } from '../../sparks/collections';
import { getHiddenContent } from '../collections';
import { EVIDENCE_RETENTION_MS } from '../retention';

type ContentBody = Pick<HiddenContent, 'text' | 'mediaKey'>;

/** One shape for a profile, a Moment, a reply, a Spark and a message. */
interface Content extends ContentBody, Pick<HiddenContent, 'kind'> {
  moderationState: ModerationState;
  /** The expiry of a Moment or reply. */
  expiresAt?: number;
  /** `body` matters only where users read the document itself. The server filters the other kinds by state. */
  update: (moderationState: ModerationState, body: ContentBody) => void;
}

async function readMomentOrReply<Model extends Moment | MomentReply>(
  transaction: Transaction,
  collection: CollectionReference<Model>,
  id: string,
): Promise<Content | null> {
  const snapshot = await transaction.get(collection.doc(id));
  const document = snapshot.data();
  if (document === undefined) return null;
  return {
    ...document,
    kind: 'text',
    mediaKey: null,
    update: (moderationState) => transaction.update(snapshot.ref, { moderationState }),
  };
}

async function readProfile({ database }: ServerContext, transaction: Transaction, id: string): Promise<Content | null> {
  const snapshot = await transaction.get(getProfiles(database).doc(id));
  const profile = snapshot.data();
  if (profile === undefined) return null;
  return {
    kind: 'text',
    text: `${profile.displayName}\n${profile.bio}`,
    mediaKey: null,
    moderationState: profile.moderationState,
    update: (moderationState) => transaction.update(snapshot.ref, { moderationState, isRewritePending: false }),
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
      return readMomentOrReply(transaction, getMoments(context.database), targetId);
    case 'momentReply':
      return readMomentOrReply(transaction, getReplies(context.database), targetId);
    case 'spark':
      return readSpark(context, transaction, targetId);
    case 'message':
      return parentId === null ? null : readMessage(context, transaction, parentId, targetId);
  }
}

/** Moves the body of `content` to hiddenContent, from where it can be restored. Writes only. */
export function writeHiddenState(
  { database, now }: ServerContext,
  transaction: Transaction,
  { targetType, targetId, parentId, authorId }: ModerationTarget,
  content: Content | null,
): void {
  if (content === null || content.moderationState === 'hidden') return;
  const { kind, text, mediaKey, expiresAt = Infinity } = content;
  content.update('hidden', { text: null, mediaKey: null });
  transaction.set(getHiddenContent(database).doc(formatTargetKey({ targetType, targetId })), {
    targetType,
    targetId,
    parentId,
    authorId,
    kind,
    text,
    mediaKey,
    createdAt: now,
    expiresAt: Math.min(expiresAt, now + EVIDENCE_RETENTION_MS),
  });
}
