import type { ChatSummary, ColorToken } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { messageOutbox } from '../../services/chat/messageOutbox';
import { getMessagePreview, getQueuedMessagePreview, type MessagePreview } from '../../services/chat/messagePreview';
import { selectDraft, useDraftStore } from '../../stores/chat/draftStore';

interface ChatPreview extends MessagePreview {
  color?: ColorToken;
  /** The other user wrote last, and the signed-in user has read it and not begun a reply. */
  awaitsReply?: boolean;
}

/** Returns the second line of a chat's row: an unread message, else what is unsent, else the last message. */
export function useChatPreview(summary: ChatSummary, hasUnread: boolean): ChatPreview {
  const { t } = useTranslation();
  const { chatId, otherUserId, lastMessage, updatedAt } = summary;
  const draft = useDraftStore((state) => selectDraft(state, otherUserId));
  // A rejected entry counts only until a later message is stored.
  const entry = messageOutbox.useStore(({ entries }) =>
    entries.findLast(
      ({ payload, rejection, createdAt }) =>
        payload.chatId === chatId && (rejection === null || createdAt >= updatedAt),
    ),
  );

  if (!hasUnread && entry?.rejection) return { text: t('chat.list.notSent'), icon: 'alert-circle', color: 'danger' };
  if (!hasUnread && entry) {
    const { text: preview } = getQueuedMessagePreview(entry.payload);
    return { text: t('chat.list.ownPreview', { preview }), icon: 'time-outline' };
  }
  if (!hasUnread && (draft.recording !== null || draft.text.trim() !== '')) {
    const preview = draft.recording ? t('media.voice.name') : draft.text.trim();
    return { text: t('chat.list.draft', { preview }), icon: 'create-outline' };
  }
  if (lastMessage === null) return { text: t('chat.list.sayHello'), icon: 'hand-right', color: 'primary' };

  const { text, icon } = getMessagePreview(lastMessage);
  if (lastMessage.isHidden || lastMessage.kind === 'planResponse') return { text, icon };
  if (lastMessage.senderId === otherUserId) return { text, icon, awaitsReply: !hasUnread };
  return { text: t('chat.list.ownPreview', { preview: text }), icon };
}
