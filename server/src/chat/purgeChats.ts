import { REPORTING_PERIOD_MS, type Chat } from '@nearlight/common';
import type { Query } from 'firebase-admin/firestore';
import { deleteInBatches, processEachDocument, writeInBatches } from '../core/batches';
import type { ServerContext } from '../core/context';
import { purgeMediaOfChat } from '../media/deleteMedia';
import { getHiddenContent } from '../moderation/collections';
import { getPendingContent } from '../moderation/pendingContent';
import { getPairs } from '../sparks/collections';
import { getChats, getMessages } from './collections';

/** The chat document goes last, so that an interrupted run finds the chat again. */
async function purgeChat(context: ServerContext, chatId: string): Promise<void> {
  const { database } = context;
  // A suspension leaves the pair pointing at the closed chat, so that it can be reopened.
  await writeInBatches(getPairs(database).where('chatId', '==', chatId), (batch, { ref }) =>
    batch.update(ref, { chatId: null }),
  );
  await deleteInBatches(getHiddenContent(database).where('parentId', '==', chatId));
  await purgeMediaOfChat(context, chatId);
  await deleteInBatches(getPendingContent(database).where('parentId', '==', chatId));
  await deleteInBatches(getMessages(database, chatId));
  await getChats(database).doc(chatId).delete();
}

/** Deletes every result of `query`, with its messages and media. */
export function purgeChats(context: ServerContext, query: Query<Chat>): Promise<void> {
  return processEachDocument(query, ({ id }) => purgeChat(context, id));
}

export function purgeEndedChats(context: ServerContext): Promise<void> {
  return purgeChats(context, getChats(context.database).where('closedAt', '<=', context.now - REPORTING_PERIOD_MS));
}
