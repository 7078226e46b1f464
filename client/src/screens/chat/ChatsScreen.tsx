import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatRow } from '../../components/chat/ChatRow';
import { UndeliverableCard } from '../../components/chat/UndeliverableCard';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import {
  Banner,
  EmptyState,
  ErrorState,
  LargeHeader,
  OfflineBanner,
  Screen,
  ScreenList,
  ScrollScreen,
  SkeletonList,
  useTabBarInset,
} from '../../components/shared';
import { SparksButton } from '../../components/sparks/SparksButton';
import { WaitingSparksStrip } from '../../components/sparks/WaitingSparksStrip';
import { getErrorText } from '../../core/errorText';
import { useProfileCards } from '../../hooks/profile/useProfileCards';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { loadMoreChats, retryChatList } from '../../services/chat/chatListListeners';
import { useChatListStore } from '../../stores/chat/chatListStore';

function EmptyChatList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isLoaded = useChatListStore(({ syncedAt }) => syncedAt !== null);
  const error = useChatListStore((state) => state.error);

  if (error !== null) return <ErrorState message={getErrorText(error)} onRetry={retryChatList} />;
  if (!isLoaded && isOffline) {
    return (
      <EmptyState illustration="offline" title={t('shared.offlineTitle')} message={t('chat.list.offlineMessage')} />
    );
  }
  if (!isLoaded) {
    return (
      <View className="px-5">
        <SkeletonList count={5} />
      </View>
    );
  }
  return (
    <EmptyState
      illustration="chats"
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
      action={{ label: t('chat.list.emptyAction'), onPress: () => navigation.navigate('Tabs', { screen: 'Pulse' }) }}
    />
  );
}

function ChatListHeader({ hasChats }: { hasChats: boolean }) {
  const { t } = useTranslation();
  const error = useChatListStore((state) => state.error);
  const isOffline = useIsOffline();
  const syncedAt = useChatListStore((state) => state.syncedAt);
  return (
    <View className="px-5 pt-1">
      {isOffline && syncedAt !== null && <OfflineBanner savedAt={syncedAt} className="mb-3" />}
      {hasChats && error !== null && (
        <Banner
          variant="error"
          title={t('pulse.refreshFailed')}
          message={getErrorText(error)}
          action={{ label: t('shared.retry'), onPress: retryChatList }}
          className="mb-3"
        />
      )}
      <WaitingSparksStrip className="mb-3" />
      <UndeliverableCard className="mb-3" />
    </View>
  );
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const summaries = useChatListStore((state) => state.summaries);
  const cardsById = useProfileCards(summaries.map(({ otherUserId }) => otherUserId));
  const availableSummaries = summaries.filter(({ otherUserId }) => cardsById[otherUserId] !== null);

  const header = (
    <LargeHeader
      title={t('chat.list.title')}
      subtitle={t('chat.list.subtitle')}
      actions={
        <>
          <SparksButton variant="muted" />
          <NotificationsButton variant="muted" />
        </>
      }
    />
  );

  if (availableSummaries.length === 0) {
    return (
      <ScrollScreen hasTabBar header={header} contentClassName="">
        <ChatListHeader hasChats={false} />
        <EmptyChatList />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenList
        testID="chat-list"
        data={availableSummaries}
        keyExtractor={({ chatId }) => chatId}
        renderItem={({ item }) => <ChatRow summary={item} card={cardsById[item.otherUserId] ?? undefined} />}
        ListHeaderComponent={<ChatListHeader hasChats />}
        contentContainerStyle={{ paddingBottom }}
        // Anchoring would scroll a chat that moves to the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMoreChats}
      />
    </Screen>
  );
}
