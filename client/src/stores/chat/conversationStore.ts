import {
  chatSchema,
  MESSAGE_PAGE_SIZE,
  messageSchema,
  timestampSchema,
  type Chat,
  type Message,
} from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';
import { getNow } from '../../core/clock';
import { updateCacheEntries } from '../media/mediaCacheStore';

const MAX_SAVED_CONVERSATION_COUNT = 20;

const conversationSchema = z.object({
  chat: chatSchema,
  /** Ordered by sequence. */
  messages: z.array(messageSchema),
  /** When the server last confirmed `messages`. Null until it has. */
  syncedAt: timestampSchema.nullable(),
});

export type Conversation = z.infer<typeof conversationSchema>;

type Conversations = Record<string, Conversation>;

function filterConversations(conversations: Conversations, shouldKeep: (chat: Chat) => boolean): Conversations {
  return Object.fromEntries(Object.entries(conversations).filter(([, { chat }]) => shouldKeep(chat)));
}

/** Keeps the newest page of the most recently opened conversations. */
function trimConversations(conversations: Conversations): Conversations {
  const recentConversations = Object.values(conversations)
    .sort((a, b) => (b.syncedAt ?? 0) - (a.syncedAt ?? 0))
    .slice(0, MAX_SAVED_CONVERSATION_COUNT)
    .map((conversation) => ({ ...conversation, messages: conversation.messages.slice(-MESSAGE_PAGE_SIZE) }));
  return Object.fromEntries(recentConversations.map((conversation) => [conversation.chat.id, conversation]));
}

export const useConversationStore = createAccountStore<{ conversations: Conversations }>({
  name: 'conversations',
  initialState: { conversations: {} },
  schema: z.object({ conversations: z.record(z.string(), conversationSchema) }),
  selectSavedState: ({ conversations }) => ({ conversations: trimConversations(conversations) }),
  // The messages of a paused chat stay readable.
  removeUser: ({ conversations }, userId, isBlocked) => ({
    conversations: filterConversations(
      conversations,
      ({ userA, userB, isPaused }) => (userA !== userId && userB !== userId) || (isPaused && !isBlocked),
    ),
  }),
});

export function getConversation(chatId: string): Conversation | undefined {
  return useConversationStore.getState().conversations[chatId];
}

function setConversation(conversation: Conversation): void {
  useConversationStore.setState(({ conversations }) => ({
    conversations: { ...conversations, [conversation.chat.id]: conversation },
  }));
}

export function storeChat(chat: Chat): void {
  setConversation({ messages: [], syncedAt: null, ...getConversation(chat.id), chat });
}

/** Adds `messages` to a stored conversation, or replaces them. Of the others, it keeps those that `shouldKeep` accepts. */
export function storeMessages(
  chatId: string,
  messages: Message[],
  shouldKeep: (storedMessage: Message) => boolean = () => true,
): void {
  const conversation = getConversation(chatId);
  if (conversation === undefined) return;
  const messagesById = new Map(
    [...conversation.messages.filter(shouldKeep), ...messages].map((message) => [message.id, message]),
  );
  const sortedMessages = [...messagesById.values()].sort((a, b) => a.sequence - b.sequence);
  setConversation({ ...conversation, messages: sortedMessages, syncedAt: getNow() });
  updateCacheEntries(messages);
}

/** Applies a change that the server has confirmed to a loaded message, before the listener reports it. */
export function updateMessage({ id, chatId }: Message, change: Partial<Message>): void {
  const storedMessage = getConversation(chatId)?.messages.find((message) => message.id === id);
  if (storedMessage !== undefined) storeMessages(chatId, [{ ...storedMessage, ...change }]);
}

export function removeConversation(chatId: string): void {
  useConversationStore.setState(({ conversations }) => ({
    conversations: filterConversations(conversations, ({ id }) => id !== chatId),
  }));
}
