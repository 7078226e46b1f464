import type { Message } from '@nearlight/common';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../core/haptics';
import { showToast } from '../../core/toastStore';
import { i18n } from '../../locales/i18n';
import { likeOutbox } from '../../services/chat/likeOutbox';
import { updateDraft } from '../../stores/chat/draftStore';
import { openSafetySheet } from '../../stores/moderation/safetySheetStore';
import { useConversationScope, type MenuAction } from './useConversationScope';

export function createCopyAction(text: string): MenuAction {
  async function copyText() {
    if (await setStringAsync(text)) showToast(i18n.t('chat.message.copied'), { icon: 'copy' });
  }
  return { label: i18n.t('chat.message.copy'), icon: 'copy-outline', onPress: () => void copyText() };
}

/** Returns what a long press and a screen reader offer for a stored message. */
export function useMessageActions(message: Message, isOwn: boolean, isLiked: boolean): MenuAction[] {
  const { t } = useTranslation();
  const { address, otherUserName, isPaused } = useConversationScope();
  const { id, chatId, body, senderId } = message;

  const like: MenuAction = {
    label: t(isLiked ? 'chat.message.unlike' : 'chat.message.like'),
    icon: isLiked ? 'heart-dislike-outline' : 'heart-outline',
    onPress() {
      playHaptic('selection');
      likeOutbox.enqueue({ chatId, messageId: id, isLiked: !isLiked });
    },
  };
  const reply: MenuAction = {
    label: t('chat.message.reply'),
    icon: 'arrow-undo-outline',
    onPress: () => updateDraft(address.recipientId, { quotedMessageId: id }),
  };
  const report: MenuAction = {
    label: t('chat.message.report'),
    icon: 'flag-outline',
    onPress: () =>
      openSafetySheet(
        { userId: senderId, chatId, content: { type: 'message', id } },
        isPaused ? undefined : otherUserName,
      ),
  };

  return [
    ...(isOwn || isPaused ? [] : [like]),
    ...(isPaused ? [] : [reply]),
    ...(body === null ? [] : [createCopyAction(body)]),
    ...(isOwn ? [] : [report]),
  ];
}
