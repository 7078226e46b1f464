import {
  ApiError,
  getOtherUserId,
  type Chat,
  type EvidenceEntry,
  type ModerationTarget,
  type ParsedRequest,
} from '@nearlight/common';
import { getUsers } from '../../account/collections';
import { isInChat } from '../../chat/chatAccess';
import { getChats, getMessages } from '../../chat/collections';
import type { RequestContext } from '../../core/context';
import { getMoments, queryReplyById } from '../../moments/collections';
import { getSparks } from '../../sparks/collections';
import { findSparkReply } from '../sparkReply';
import { createMessageEntries } from './messageEvidence';

const EVIDENCE_MESSAGE_COUNT = 20;
/** Keeps a report below Firestore's 1 MiB per document. It cuts only text of over 20 bytes a character. */
const MAX_CONVERSATION_ENTRY_BYTE_COUNT = 40_000;

type ReportRequest = ParsedRequest<'createReport'>;

/** The entries still name the original media. */
export interface CollectedEvidence {
  target: ModerationTarget;
  entries: EvidenceEntry[];
}

interface ReportedContent extends Pick<ModerationTarget, 'parentId' | 'authorId'> {
  entries: EvidenceEntry[];
}

type ContentReader = (context: RequestContext, request: ReportRequest) => Promise<ReportedContent | 'absent' | null>;

function createTextEntry(text: string | null, createdAt: number): EvidenceEntry {
  return { kind: 'text', text, mediaKey: null, plan: null, quote: null, isLiked: false, isByAuthor: true, createdAt };
}

function truncateEntry(entry: EvidenceEntry): EvidenceEntry {
  return {
    ...entry,
    text: entry.text && Buffer.from(entry.text).toString('utf8', 0, MAX_CONVERSATION_ENTRY_BYTE_COUNT),
  };
}

/** Includes an ended chat, so that a block or a deletion does not prevent a report. */
async function findOwnChat({ database, userId }: RequestContext, chatId: string): Promise<Chat | null> {
  const chat = (await getChats(database).doc(chatId).get()).data();
  return isInChat(chat, userId) ? chat : null;
}

async function readConversation(context: RequestContext, chatId: string): Promise<ReportedContent | null> {
  const chat = await findOwnChat(context, chatId);
  if (chat === null) return null;
  const authorId = getOtherUserId(chat, context.userId);
  const query = getMessages(context.database, chatId).orderBy('sequence', 'desc').limit(EVIDENCE_MESSAGE_COUNT);
  const messages = (await query.get()).docs.map((snapshot) => snapshot.data());
  const entries = await createMessageEntries(context, messages, authorId);
  return { authorId, parentId: chatId, entries: entries.reverse().map(truncateEntry) };
}

/**
 * A reader gives one result for a target that does not exist and for one that the caller has no right to: null for a
 * chat or message, and `absent` for the targets that a deletion removes and a block keeps.
 */
const READERS: Record<ReportRequest['targetType'], ContentReader> = {
  conversation: (context, { targetId }) => readConversation(context, targetId),

  async user(context, { targetId, chatId }) {
    if (chatId !== undefined) {
      const content = await readConversation(context, chatId);
      return content?.authorId === targetId ? content : null;
    }
    const { exists } = await getUsers(context.database).doc(targetId).get();
    return exists ? { authorId: targetId, parentId: null, entries: [] } : 'absent';
  },

  async moment({ database }, { targetId }) {
    const moment = (await getMoments(database).doc(targetId).get()).data();
    if (moment === undefined) return 'absent';
    return { authorId: moment.authorId, parentId: null, entries: [createTextEntry(moment.text, moment.createdAt)] };
  },

  async momentReply({ database, userId }, { targetId }) {
    const reply = (await queryReplyById(database, targetId).get()).docs[0]?.data();
    if (reply?.recipientId !== userId) return 'absent';
    const entries = [createTextEntry(reply.text, reply.createdAt)];
    return { authorId: reply.senderId, parentId: null, entries };
  },

  async spark(context, { targetId }) {
    const { database, userId } = context;
    const spark = (await getSparks(database).doc(targetId).get()).data();
    if (spark?.toId !== userId) return 'absent';
    const reply = await findSparkReply(context, spark);
    const entries = reply === undefined ? [] : [createTextEntry(reply.text, reply.createdAt)];
    if (spark.message !== null || reply === undefined) entries.push(createTextEntry(spark.message, spark.createdAt));
    return { authorId: spark.fromId, parentId: null, entries };
  },

  async message(context, { targetId, chatId }) {
    if (chatId === undefined) {
      throw new ApiError('invalidRequest', 'targetType=message requires chatId.', { field: 'chatId' });
    }
    if ((await findOwnChat(context, chatId)) === null) return null;
    const message = (await getMessages(context.database, chatId).doc(targetId).get()).data();
    if (message === undefined) return null;
    const entries = await createMessageEntries(context, [message], message.senderId);
    return { authorId: message.senderId, parentId: chatId, entries };
  },
};

/**
 * Returns the target of a report and its content, or null when nobody is left to report. A conversation becomes a
 * report of its other user. So does absent content, since an error would tell a deletion from a block.
 */
export async function collectEvidence(
  context: RequestContext,
  request: ReportRequest,
): Promise<CollectedEvidence | null> {
  const { targetType, targetId } = request;
  const content = await READERS[targetType](context, request);
  if (content === 'absent') {
    if (request.authorId === undefined) return null;
    return collectEvidence(context, { targetType: 'user', targetId: request.authorId, reason: request.reason });
  }
  if (content === null) {
    throw new ApiError('reportTargetUnavailable', `The caller cannot report ${targetType} ${targetId}.`);
  }
  const { authorId, parentId, entries } = content;
  if (authorId === context.userId) {
    throw new ApiError('invalidRequest', 'targetId must not belong to the caller.', { field: 'targetId' });
  }
  const key =
    targetType === 'conversation' ? { targetType: 'user' as const, targetId: authorId } : { targetType, targetId };
  return { target: { ...key, parentId, authorId }, entries };
}
