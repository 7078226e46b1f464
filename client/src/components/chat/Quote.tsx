import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useQuotePreview } from '../../hooks/chat/useQuotePreview';
import { Icon, IconButton, Text } from '../shared';

export interface QuoteSource {
  messageId: string;
  /** Receives the sequence of the quoted message. */
  onPress: (sequence: number) => void;
}

interface QuoteProps extends QuoteSource {
  isOnPrimary?: boolean;
  onLongPress?: () => void;
  className?: string;
}

/** The message that a sent message replies to. */
export function Quote({ messageId, onPress, isOnPrimary = false, onLongPress, className = '' }: QuoteProps) {
  const { t } = useTranslation();
  const { address } = useConversationScope();
  const { message, text, icon } = useQuotePreview(address.chatId, messageId);
  const color = isOnPrimary ? 'onPrimary' : 'text';

  return (
    <Pressable
      role="button"
      aria-label={t('chat.quote.label', { preview: text })}
      onPress={() => message && onPress(message.sequence)}
      onLongPress={onLongPress}
      className={`flex-row overflow-hidden rounded-input active:opacity-70 ${isOnPrimary ? 'bg-scrim/15' : 'bg-surfaceMuted'} ${className}`}
    >
      <View className={`w-[3px] ${isOnPrimary ? 'bg-onPrimary/60' : 'bg-primary'}`} />
      <View className="shrink flex-row items-center gap-1.5 px-2.5 py-1.5">
        {icon !== undefined && <Icon isInline name={icon} size={14} color={color} />}
        <Text variant="caption" color={color} numberOfLines={2} className="shrink">
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

/** The message that the draft replies to. */
export function DraftQuote({ messageId, onRemove }: { messageId: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const { address, otherUserName: name } = useConversationScope();
  const { message, text } = useQuotePreview(address.chatId, messageId);
  const isOwn = message !== null && message.senderId !== address.recipientId;

  return (
    <View aria-live="polite" className="mx-4 flex-row items-center gap-2.5">
      <View className="w-[3px] self-stretch rounded-full bg-primary" />
      <View className="flex-1">
        <Text variant="caption" weight="bold" color="primary" numberOfLines={1}>
          {isOwn ? t('chat.quote.replyingToSelf') : t('chat.quote.replyingTo', { name })}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {text}
        </Text>
      </View>
      <IconButton icon="close" variant="plain" label={t('chat.quote.remove')} onPress={onRemove} />
    </View>
  );
}
