import {
  REPORTING_PERIOD_MS,
  SAFETY_LIST_PAGE_SIZE,
  type ApiResponse,
  type EndedConversation,
  type ParsedRequest,
} from '@nearlight/common';
import { FieldPath } from 'firebase-admin/firestore';
import { getChats, getMessages } from '../../chat/collections';
import { createLastMessage } from '../../chat/writeMessage';
import type { RequestContext } from '../../core/context';
import { getFiledReports } from './filedReports';

type Request = ParsedRequest<'listEndedConversations'>;

type EndedChat = Omit<EndedConversation, 'isReported' | 'lastOwnMessage'>;

/** Returns the chats after `cursor`, newest first: a page, and at least one more if another page exists. */
async function findEndedChats({ database, userId, now }: RequestContext, { cursor }: Request): Promise<EndedChat[]> {
  const snapshots = await Promise.all(
    ['userA', 'userB'].map((field) => {
      const query = getChats(database)
        .where(field, '==', userId)
        .where('closedAt', '>', now - REPORTING_PERIOD_MS)
        .orderBy('closedAt', 'desc')
        .orderBy(FieldPath.documentId(), 'desc')
        .limit(SAFETY_LIST_PAGE_SIZE + 1);
      return (cursor === null ? query : query.startAfter(cursor.endedAt, cursor.chatId)).get();
    }),
  );
  return snapshots
    .flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()))
    .map(({ id, createdAt, closedAt }) => ({ chatId: id, startedAt: createdAt, endedAt: closedAt ?? now }))
    .sort((first, second) => second.endedAt - first.endedAt || (first.chatId < second.chatId ? 1 : -1));
}

async function readLastOwnMessage(
  { database, userId }: RequestContext,
  chatId: string,
): Promise<EndedConversation['lastOwnMessage']> {
  const query = getMessages(database, chatId).where('senderId', '==', userId).orderBy('sequence', 'desc').limit(1);
  const message = (await query.get()).docs[0]?.data();
  if (message === undefined) return null;
  const { kind, preview } = createLastMessage(message);
  return { kind, preview };
}

async function addDetails(context: RequestContext, chats: EndedChat[]): Promise<EndedConversation[]> {
  if (chats.length === 0) return [];
  const { database, userId } = context;
  const chatIds = chats.map(({ chatId }) => chatId);
  const { docs } = await getFiledReports(database)
    .where('reporterId', '==', userId)
    .where('chatId', 'in', chatIds)
    .get();
  const reports = docs.map((snapshot) => snapshot.data());
  return Promise.all(
    chats.map(async (chat) => ({
      ...chat,
      lastOwnMessage: await readLastOwnMessage(context, chat.chatId),
      // An earlier report lacks the messages that followed it, which must stay reportable.
      isReported: reports.some(({ chatId, createdAt }) => chatId === chat.chatId && createdAt >= chat.endedAt),
    })),
  );
}

export async function listEndedConversations(
  context: RequestContext,
  request: Request,
): Promise<ApiResponse<'listEndedConversations'>> {
  const chats = await findEndedChats(context, request);
  const page = chats.slice(0, SAFETY_LIST_PAGE_SIZE);
  const lastChat = chats.length > page.length ? page.at(-1) : undefined;
  return {
    conversations: await addDetails(context, page),
    nextCursor: lastChat === undefined ? null : { endedAt: lastChat.endedAt, chatId: lastChat.chatId },
  };
}
