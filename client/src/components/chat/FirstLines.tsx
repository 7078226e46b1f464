import { getSharedIds, type Chat } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useProfile } from '../../hooks/account/useSession';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import { messageOutbox } from '../../services/chat/messageOutbox';
import { useConversationStore } from '../../stores/chat/conversationStore';
import { Chip, Text } from '../shared';

const LINE_COUNT = 3;

/** Until either user has written, offers a question for each shared interest, then for the other user's own. */
export function FirstLines({ chat, onSelect }: { chat: Chat; onSelect: (line: string) => void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { card } = useProfileCard(useConversationScope().address.recipientId);
  const hasQueuedMessage = messageOutbox.useStore(({ entries }) =>
    entries.some(({ payload }) => payload.chatId === chat.id),
  );
  const hasMessages = useConversationStore(({ conversations }) =>
    conversations[chat.id]?.messages.some(({ momentId }) => momentId === null),
  );
  if (!card || hasQueuedMessage || hasMessages) return null;

  const interests = [...new Set([...getSharedIds(profile.interests, card.interests), ...card.interests])];
  const lines = interests.slice(0, LINE_COUNT).map((interest) => t(`chat.firstLines.byInterest.${interest}`));
  return (
    <View className="gap-2">
      <Text variant="caption" weight="semibold" color="textMuted" maxFontSizeMultiplier={1.3} className="px-4">
        {t('chat.firstLines.title')}
      </Text>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-4">
          {lines.map((line) => (
            <Chip key={line} role="button" label={line} onPress={() => onSelect(line)} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
