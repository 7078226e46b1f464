import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Composer } from '../../components/chat/Composer';
import { ConversationBanner } from '../../components/chat/ConversationBanner';
import { ConversationHeader } from '../../components/chat/ConversationHeader';
import { ConversationSkeleton } from '../../components/chat/ConversationSkeleton';
import { MessageList } from '../../components/chat/MessageList';
import { UndeliverableCard } from '../../components/chat/UndeliverableCard';
import { EmptyState, ErrorState, useBottomInset } from '../../components/shared';
import { getErrorText } from '../../core/errorText';
import { useConversation, useMarkRead } from '../../hooks/chat/useConversation';
import { useCurrentProfileCard } from '../../hooks/profile/useProfileCards';
import { useIsOffline } from '../../hooks/shared/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { stopPlayback } from '../../services/media/voicePlayer';

/** The composer's distance from the keyboard, which replaces the bottom inset while that is open. */
const KEYBOARD_GAP = 10;

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { chatId } = route.params;
  const bottomInset = useBottomInset();
  const isOffline = useIsOffline();
  const { chat, otherUserId, messages, messageList, isLoaded, isClosed, error, retry } = useConversation(chatId);
  const { card, status: cardStatus, error: cardError, refresh: refreshCard } = useCurrentProfileCard(otherUserId);
  const hasEnded = isClosed || cardStatus === 'unavailable';

  useMarkRead(chatId, card && !hasEnded ? messages : []);
  useFocusEffect(useCallback(() => stopPlayback, []));

  function retryLoading() {
    retry();
    refreshCard();
  }

  function renderContent(): ReactNode {
    if (hasEnded) {
      const action = { label: t('chat.endedAction'), onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }) };
      return (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}>
          {otherUserId !== undefined && <UndeliverableCard recipientId={otherUserId} className="mx-5 mt-4" />}
          <EmptyState
            illustration="chats"
            title={t('chat.endedTitle')}
            message={t('chat.endedMessage')}
            action={action}
          />
        </ScrollView>
      );
    }
    if (error === null && chat && card && (isLoaded || isOffline)) {
      return (
        <>
          <ConversationBanner chat={chat} card={card} />
          <MessageList chat={chat} card={card} messages={messages} list={messageList} />
          <Composer chat={chat} card={card} />
        </>
      );
    }
    if (isOffline) return <ErrorState isOffline message={t('chat.conversationOffline')} onRetry={retryLoading} />;
    if (error ?? cardError) return <ErrorState message={getErrorText(error ?? cardError)} onRetry={retryLoading} />;
    return <ConversationSkeleton />;
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={KEYBOARD_GAP - bottomInset} style={{ flex: 1 }}>
      <View className="flex-1 bg-background">
        <ConversationHeader chatId={chatId} card={hasEnded ? null : card} />
        {renderContent()}
      </View>
    </KeyboardAvoidingView>
  );
}
