import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Composer } from '../../components/chat/Composer';
import { ConversationBanner } from '../../components/chat/ConversationBanner';
import { PausedNotice } from '../../components/chat/ConversationFooter';
import { ConversationHeader } from '../../components/chat/ConversationHeader';
import { ConversationProvider } from '../../components/chat/ConversationProvider';
import { ConversationSkeleton } from '../../components/chat/ConversationSkeleton';
import { MessageList } from '../../components/chat/MessageList';
import { UndeliverableCard } from '../../components/chat/UndeliverableCard';
import { EmptyState, ErrorState, useBottomInset } from '../../components/shared';
import { getErrorText } from '../../core/errorText';
import { useConversation } from '../../hooks/chat/useConversation';
import { useIsOwnProfileHidden } from '../../hooks/chat/useIsOwnProfileHidden';
import { useCurrentProfileCard } from '../../hooks/profile/useProfileCards';
import { useIsOffline } from '../../hooks/shared/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { stopPlayback } from '../../services/media/voicePlayer';

/** The composer's distance from the keyboard, which replaces the bottom inset while that is open. */
const KEYBOARD_GAP = 10;

function EndedConversation({ otherUserId }: { otherUserId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Conversation'>['navigation']>();
  const paddingBottom = useBottomInset();
  const action = { label: t('chat.endedAction'), onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }) };
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      {otherUserId !== undefined && <UndeliverableCard recipientId={otherUserId} className="mx-5 mt-4" />}
      <EmptyState illustration="chats" title={t('chat.endedTitle')} message={t('chat.endedMessage')} action={action} />
    </ScrollView>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { chatId } = route.params;
  const bottomInset = useBottomInset();
  const isOffline = useIsOffline();
  const isOwnProfileHidden = useIsOwnProfileHidden();
  const conversation = useConversation(chatId);
  const { chat, otherUserId, messages, messageList, isLoaded, hasEnded, error } = conversation;
  const { card: cachedCard, error: cardError, refresh: refreshCard } = useCurrentProfileCard(otherUserId);
  const isPaused = !hasEnded && (conversation.isPaused || isOwnProfileHidden);
  // The cached card can be older than the pause.
  const card = hasEnded || (isPaused && !isOwnProfileHidden) ? null : cachedCard;
  // Once shown, the composer stays mounted while the chat loads after a reconnect, which keeps its input and sheets.
  const [wasShown, setWasShown] = useState(false);
  if (!wasShown && (isOffline || (isLoaded && (card !== null || isPaused)))) setWasShown(true);
  const isReady = wasShown && !hasEnded && error === null;

  useFocusEffect(useCallback(() => stopPlayback, []));

  function retryLoading() {
    conversation.retry();
    refreshCard();
  }

  function renderPlaceholder(): ReactNode {
    if (hasEnded) return <EndedConversation otherUserId={otherUserId} />;
    if (isOffline) return <ErrorState isOffline message={t('chat.conversationOffline')} onRetry={retryLoading} />;
    if (error ?? cardError) return <ErrorState message={getErrorText(error ?? cardError)} onRetry={retryLoading} />;
    return <ConversationSkeleton />;
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={KEYBOARD_GAP - bottomInset} style={{ flex: 1 }}>
      <View className="flex-1 bg-background">
        <ConversationHeader
          chatId={chatId}
          otherUserId={hasEnded ? undefined : otherUserId}
          card={card}
          isPaused={isPaused}
        />
        {isReady && otherUserId !== undefined ? (
          <ConversationProvider
            chatId={chatId}
            recipientId={otherUserId}
            otherUserName={card?.displayName ?? t('moderation.unknownName')}
            isPaused={isPaused}
          >
            <ConversationBanner chat={chat} />
            {/* The key makes a list that was opened offline scroll to its first unread message once it has loaded. */}
            <MessageList
              key={String(isLoaded)}
              chat={chat}
              card={card}
              messages={messages}
              list={messageList}
              isLoaded={isLoaded}
            />
            {isPaused ? <PausedNotice /> : <Composer chat={chat} />}
          </ConversationProvider>
        ) : (
          renderPlaceholder()
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
