import { chatSchema, getOtherUserId, type Chat, type Message } from '@nearlight/common';
import { useIsFocused } from '@react-navigation/native';
import type { FirestoreError } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { isUserAvailable, useAvailabilityStore } from '../../core/availability';
import { subscribeToDocument, type Unsubscribe } from '../../core/subscriptions';
import { chatList } from '../../services/chat/chatList';
import { createMessageList } from '../../services/chat/messageList';
import { markChatRead } from '../../services/chat/readOutbox';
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
  const [messageList] = useState(() => createMessageList(chatId));
  const listedUserId = chatList.useStore(({ items }) => items.find((item) => item.chatId === chatId)?.otherUserId);
  const otherUserId = lastKnownChat ? getOtherUserId(lastKnownChat, userId) : listedUserId;
  const isAvailable = useAvailabilityStore((state) => otherUserId === undefined || isUserAvailable(otherUserId, state));
  const messageError = messageList.useStore((state) => state.error);
  const hasFailed = error !== null;

  // The chat of an unblocked or reinstated user returns to the list, and is readable again.
  const [wasListed, setWasListed] = useState(listedUserId !== undefined);
  if (wasListed !== (listedUserId !== undefined)) {
    setWasListed(!wasListed);
    if (!wasListed) setError(null);
  }

  useEffect(() => {
    if (hasFailed || !isAvailable) return;
    let unsubscribeFromMessages: Unsubscribe | undefined;

    function handleError(listenerError: FirestoreError) {
      if (listenerError.code === 'permission-denied') removeConversation(chatId);
      setError(listenerError);
    }

    function handleChat(chat: Chat | null) {
      if (chat === null) return;
      storeChat(chat);
      setLastKnownChat(chat);
      unsubscribeFromMessages ??= messageList.start();
    }

    const unsubscribeFromChat = subscribeToDocument(`chats/${chatId}`, chatSchema, handleChat, handleError);
    return () => {
      unsubscribeFromChat();
      unsubscribeFromMessages?.();
    };
  }, [chatId, messageList, hasFailed, isAvailable]);

  return {
    chat: lastKnownChat,
    otherUserId,
    messageList,
    messages: conversation?.messages ?? NO_MESSAGES,
    isLoaded: conversation !== undefined && conversation.syncedAt !== null,
    // The rules reject a closed chat.
    isClosed: error?.code === 'permission-denied',
    error: error ?? (conversation?.syncedAt ? null : messageError),
    retry() {
      setError(null);
      messageList.retry();
    },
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
