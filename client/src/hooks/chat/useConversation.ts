import { chatSchema, getOtherUserId, type Chat, type Message } from '@nearlight/common';
import type { FirestoreError } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { isUserBlocked, useAvailabilityStore } from '../../core/availability';
import { subscribeToDocument, type Unsubscribe } from '../../core/subscriptions';
import { chatList } from '../../services/chat/chatList';
import { createMessageList } from '../../services/chat/messageList';
import { removeConversation, storeChat, useConversationStore } from '../../stores/chat/conversationStore';
import { useUser } from '../account/useSession';

const NO_MESSAGES: Message[] = [];

/** Listens to a chat and its newest messages, starting from the saved copy. */
export function useConversation(chatId: string) {
  const { id: userId } = useUser();
  const conversation = useConversationStore(({ conversations }) => conversations[chatId]);
  // Outlives the stored conversation, which is removed when the other user becomes unavailable.
  const [lastKnownChat, setLastKnownChat] = useState<Chat | undefined>(conversation?.chat);
  const [error, setError] = useState<FirestoreError | null>(null);
  const [messageList] = useState(() => createMessageList(chatId));
  const summary = chatList.useStore(({ items }) => items.find((item) => item.chatId === chatId));
  const isListed = summary !== undefined;
  const otherUserId = lastKnownChat ? getOtherUserId(lastKnownChat, userId) : summary?.otherUserId;
  const isBlocked = useAvailabilityStore((state) => otherUserId !== undefined && isUserBlocked(otherUserId, state));
  const unavailableSince = useAvailabilityStore(({ marks }) => otherUserId && marks[otherUserId]?.markedAt);
  // An unavailable user's chat is paused while it is open, and only an open chat has a summary.
  const isPaused = (summary ?? lastKnownChat)?.isPaused === true || (isListed && unavailableSince !== undefined);
  const hasEnded = isBlocked || (unavailableSince !== undefined && !isPaused);
  const messageError = messageList.useStore((state) => state.error);
  const hasFailed = error !== null;

  // The chat of an unblocked or reinstated user returns to the list, and is readable again.
  const [wasListed, setWasListed] = useState(isListed);
  if (wasListed !== isListed) {
    setWasListed(!wasListed);
    if (!wasListed) setError(null);
  }

  useEffect(() => {
    if (hasFailed || hasEnded) return;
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
    // A change of unavailableSince can remove the stored conversation, which only a new listener restores.
  }, [chatId, messageList, hasFailed, hasEnded, unavailableSince]);

  return {
    chat: lastKnownChat,
    otherUserId,
    messageList,
    messages: conversation?.messages ?? NO_MESSAGES,
    isLoaded: conversation !== undefined && conversation.syncedAt !== null,
    // The rules reject a closed chat.
    hasEnded: hasEnded || error?.code === 'permission-denied',
    isPaused,
    error: error ?? (conversation?.syncedAt ? null : messageError),
    retry() {
      setError(null);
      messageList.retry();
    },
  };
}
