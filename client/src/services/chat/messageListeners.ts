import { MESSAGE_PAGE_SIZE, messageSchema } from '@nearlight/common';
import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type FirestoreError,
} from 'firebase/firestore';
import { parseDocument, subscribeToQuery, type Unsubscribe } from '../../core/subscriptions';
import { getConversation, storeMessages } from '../../stores/chat/conversationStore';
import { getServices } from '../services';

function queryNewestPage(chatId: string) {
  const messages = collection(getServices().firestore, 'chats', chatId, 'messages');
  return query(messages, orderBy('sequence', 'desc'), limit(MESSAGE_PAGE_SIZE));
}

/** Keeps the newest page of a stored conversation current. */
export function subscribeToMessages(chatId: string, onError: (error: FirestoreError) => void): Unsubscribe {
  let previousNewestSequence: number | undefined;

  return subscribeToQuery(
    queryNewestPage(chatId),
    messageSchema,
    (page) => {
      const newestSequence = page.at(0)?.sequence ?? 0;
      const oldestSequence = page.at(-1)?.sequence ?? 0;
      // Saved messages may have changed since, and after a long disconnect a gap can precede the page.
      const keepsOlderMessages = previousNewestSequence !== undefined && oldestSequence <= previousNewestSequence + 1;
      previousNewestSequence = newestSequence;
      // A message newer than the page came with the response to sendMessage.
      storeMessages(chatId, page, ({ sequence }) => keepsOlderMessages || sequence > newestSequence);
    },
    onError,
  );
}

export async function loadOlderMessages(chatId: string): Promise<void> {
  const getOldestSequence = () => getConversation(chatId)?.messages[0]?.sequence;
  const oldestSequence = getOldestSequence();
  if (oldestSequence === undefined) return;

  const { docs } = await getDocsFromServer(query(queryNewestPage(chatId), startAfter(oldestSequence)));
  // The listener has replaced the messages meanwhile, so this page would leave a gap.
  if (getOldestSequence() !== oldestSequence) return;
  const page = docs.flatMap((snapshot) => parseDocument(snapshot, messageSchema) ?? []);
  storeMessages(chatId, page);
}
