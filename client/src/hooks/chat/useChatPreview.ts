import type { ChatSummary, ColorToken } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { messageOutbox } from '../../services/chat/messageOutbox';
import { selectDraft, useDraftStore } from '../../stores/chat/draftStore';

const KIND_ICONS = { text: undefined, image: 'image-outline', voice: 'mic-outline' } as const;

interface ChatPreview {
  text: string;
  icon?: IconName;
  color?: ColorToken;
}

/** Returns the second line of a chat's row. What needs the user's attention comes before the last message. */
export function useChatPreview({ chatId, otherUserId, lastMessage }: ChatSummary, hasUnread: boolean): ChatPreview {
  const { t } = useTranslation();
  const draft = useDraftStore((state) => selectDraft(state, otherUserId));
  const entry = messageOutbox.useStore(({ entries }) => {
    const chatEntries = entries.filter(({ payload }) => payload.chatId === chatId);
    return chatEntries.find(({ rejection }) => rejection !== null) ?? chatEntries.at(-1);
  });

  if (!hasUnread && entry?.rejection) return { text: t('chat.list.notSent'), icon: 'alert-circle', color: 'danger' };
  if (!hasUnread && entry) {
    const preview = entry.payload.kind === 'text' ? entry.payload.body : t(`media.${entry.payload.kind}.name`);
    return { text: t('chat.list.ownPreview', { preview }), icon: 'time-outline' };
  }
  if (!hasUnread && (draft.recording !== null || draft.text.trim() !== '')) {
    const preview = draft.recording ? t('media.voice.name') : draft.text.trim();
    return { text: t('chat.list.draft', { preview }), icon: 'create-outline' };
  }
  if (lastMessage === null) return { text: t('chat.list.sayHello'), icon: 'flash', color: 'primary' };

  const { senderId } = lastMessage;
  const kind = lastMessage.kind === 'image' || lastMessage.kind === 'voice' ? lastMessage.kind : 'text';
  // A moderator empties the preview of a hidden text.
  const preview = kind === 'text' ? lastMessage.preview || t('chat.message.removed') : t(`media.${kind}.name`);
  return { text: senderId === otherUserId ? preview : t('chat.list.ownPreview', { preview }), icon: KIND_ICONS[kind] };
}
