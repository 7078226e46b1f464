import { messageSchema, type Message } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { subscribeToDocument } from '../../core/subscriptions';
import { getMessagePreview, type MessagePreview } from '../../services/chat/messagePreview';
import { hasMediaExpired } from '../../services/media/messageMedia';
import { useConversationStore } from '../../stores/chat/conversationStore';
import { useNowSelector } from '../shared/useNow';

/** Listens to the message only when it is older than the loaded ones. */
function useQuotedMessage(chatId: string, messageId: string): Message | null {
  const loadedMessage = useConversationStore(({ conversations }) =>
    conversations[chatId]?.messages.find(({ id }) => id === messageId),
  );
  const isLoaded = loadedMessage !== undefined;
  const [olderMessage, setOlderMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (!isLoaded) return subscribeToDocument(`chats/${chatId}/messages/${messageId}`, messageSchema, setOlderMessage);
  }, [chatId, messageId, isLoaded]);

  return loadedMessage ?? (olderMessage?.id === messageId ? olderMessage : null);
}

/** Describes a quoted message in its current state. `message` is null until it has loaded. */
export function useQuotePreview(chatId: string, messageId: string): MessagePreview & { message: Message | null } {
  const { t } = useTranslation();
  const message = useQuotedMessage(chatId, messageId);
  const hasExpired = useNowSelector((now) => message !== null && hasMediaExpired(message, now));

  if (message === null) return { message, text: t('chat.quote.notLoaded'), icon: 'time-outline' };
  const isHidden = message.moderationState === 'hidden';
  if (hasExpired && !isHidden) return { message, text: t('media.image.expired'), icon: 'hourglass-outline' };
  const { kind, body, plan } = message;
  return { message, ...getMessagePreview({ kind, preview: body ?? '', planState: plan?.state ?? null, isHidden }) };
}
