import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatRow } from '../../components/chat/ChatRow';
import { UndeliverableCard } from '../../components/chat/UndeliverableCard';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import {
  EmptyState,
  LargeHeader,
  Screen,
  ScreenList,
  useTabBarInset,
  ListNotice,
  ListPlaceholder,
} from '../../components/shared';
import { SparksButton } from '../../components/sparks/SparksButton';
import { WaitingSparksStrip } from '../../components/sparks/WaitingSparksStrip';
import { useProfileCards } from '../../hooks/profile/useProfileCards';
import { chatList } from '../../services/chat/chatList';

export function ChatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset();
  const summaries = chatList.useStore(({ items }) => items);
  const cardsById = useProfileCards(summaries.map(({ otherUserId }) => otherUserId));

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

  return (
    <Screen header={header}>
      <ScreenList
        testID="chat-list"
        data={summaries}
        keyExtractor={({ chatId }) => chatId}
        renderItem={({ item }) => <ChatRow summary={item} card={cardsById[item.otherUserId]} />}
        contentContainerStyle={{ paddingBottom }}
        onEndReached={chatList.loadMore}
        ListHeaderComponent={
          <View className="px-5 pt-1">
            <ListNotice list={chatList} className="mb-3" />
            <WaitingSparksStrip className="mb-3" />
            <UndeliverableCard className="mb-3" />
          </View>
        }
        ListEmptyComponent={
          <ListPlaceholder list={chatList}>
            <EmptyState
              illustration="chats"
              title={t('chat.list.emptyTitle')}
              message={t('chat.list.emptyMessage')}
              action={{
                label: t('chat.list.emptyAction'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Pulse' }),
              }}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
