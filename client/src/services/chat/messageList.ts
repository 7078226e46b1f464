import { MESSAGE_PAGE_SIZE, messageSchema } from '@nearlight/common';
import { collection, orderBy, query } from 'firebase/firestore';
import { getBackend } from '../../core/backend';
import { createLiveList } from '../../core/liveList';
import { storeMessages } from '../../stores/chat/conversationStore';

/** The loaded messages of a chat, newest first. The conversation store mirrors and saves them. */
export function createMessageList(chatId: string) {
  return createLiveList({
    itemSchema: messageSchema,
    pageSize: MESSAGE_PAGE_SIZE,
    createQuery: () =>
      query(collection(getBackend().firestore, 'chats', chatId, 'messages'), orderBy('sequence', 'desc')),
    // A stored message that is newer than the snapshot came with the response to sendMessage.
    onSnapshot: (messages) =>
      storeMessages(chatId, messages, ({ sequence }) => sequence > (messages[0]?.sequence ?? 0)),
  });
}
