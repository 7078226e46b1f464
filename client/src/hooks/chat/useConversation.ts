import { chatSchema, getOtherUserId, type Chat, type Message } from '@nearlight/common';
import { useIsFocused } from '@react-navigation/native';
import type { FirestoreError } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { subscribeToDocument, type Unsubscribe } from '../../core/subscriptions';
import { subscribeToMessages } from '../../services/chat/messageListeners';
import { markChatRead } from '../../services/chat/readOutbox';
import { useChatListStore } from '../../stores/chat/chatListStore';
import { removeConversation, storeChat, useConversationStore } from '../../stores/chat/conversationStore';
import { useUser } from '../account/useSession';
import { useIsForeground } from '../shared/useDevice';

const NO_MESSAGES: Message[] = [];

/** Listens to a chat and its newest messages, starting from the saved copy. */
export function useConversation(chatId: string) {
  const { id: userId } = useUser();
  const conversation = useConversationStore(({ conversations }) => conversations[chatId]);
  // Outlives the stored conversation, which is removed when the other user becomes unavailable.
  const [lastKnownChat, setLastKnownChat] = useState<Chat | undefined>(conversation?.chat);
  const [error, setError] = useState<FirestoreError | null>(null);
  const listedUserId = useChatListStore(
    ({ summaries }) => summaries.find((summary) => summary.chatId === chatId)?.otherUserId,
  );
  const hasFailed = error !== null;

  useEffect(() => {
    if (hasFailed) return;
    let unsubscribeFromMessages: Unsubscribe | undefined;

    function handleError(listenerError: FirestoreError) {
      if (listenerError.code === 'permission-denied') removeConversation(chatId);
      setError(listenerError);
    }

    function handleChat(chat: Chat | null) {
      if (chat === null) return;
      storeChat(chat);
      setLastKnownChat(chat);
      unsubscribeFromMessages ??= subscribeToMessages(chatId, handleError);
    }

    const unsubscribeFromChat = subscribeToDocument(`chats/${chatId}`, chatSchema, handleChat, handleError);
    return () => {
      unsubscribeFromChat();
      unsubscribeFromMessages?.();
    };
  }, [chatId, hasFailed]);

  return {
    chat: lastKnownChat,
    otherUserId: lastKnownChat ? getOtherUserId(lastKnownChat, userId) : listedUserId,
    messages: conversation?.messages ?? NO_MESSAGES,
    isLoaded: conversation !== undefined && conversation.syncedAt !== null,
    // The rules reject a closed chat.
    isClosed: error?.code === 'permission-denied',
    error,
    retry: () => setError(null),
  };
}

/** Marks the received messages as read while the conversation is on screen in the foreground. */
export function useMarkRead(chatId: string, messages: Message[]): void {
  const { id: userId } = useUser();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const sequence = messages.filter(({ senderId }) => senderId !== userId).at(-1)?.sequence ?? 0;

  useEffect(() => {
    if (isFocused && isForeground) markChatRead(chatId, sequence);
  }, [chatId, sequence, isFocused, isForeground]);
}
