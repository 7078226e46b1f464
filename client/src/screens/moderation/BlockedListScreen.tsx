import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockedUserRow } from '../../components/moderation/BlockedUserRow';
import { UnblockSheet } from '../../components/moderation/UnblockSheet';
import {
  EmptyState,
  ListFooter,
  ListNotice,
  ListPlaceholder,
  Screen,
  ScreenList,
  SheetPresence,
  StackHeader,
  Text,
  useBottomInset,
} from '../../components/shared';
import { useBlockedUsers, type BlockedUser } from '../../hooks/moderation/useBlockedUsers';
import { blockedList } from '../../services/moderation/blockedList';

export function BlockedListScreen() {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  const [selectedUser, setSelectedUser] = useState<BlockedUser | null>(null);
  const paddingBottom = useBottomInset();

  return (
    <Screen header={<StackHeader title={t('moderation.blockedList.title')} />}>
      <ScreenList
        testID="blocked-list"
        data={blockedUsers}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <BlockedUserRow blockedUser={item} onUnblock={setSelectedUser} />}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-4 pt-1">
            <ListNotice list={blockedList} />
            {blockedUsers.length > 0 && <Text color="textMuted">{t('moderation.blockedList.explanation')}</Text>}
          </View>
        }
        ListEmptyComponent={
          <ListPlaceholder list={blockedList}>
            <EmptyState
              illustration="shield"
              title={t('moderation.blockedList.emptyTitle')}
              message={t('moderation.blockedList.emptyMessage')}
            />
          </ListPlaceholder>
        }
        ListFooterComponent={<ListFooter list={blockedList} label={t('moderation.showOlder')} className="px-5" />}
      />
      <SheetPresence>
        {selectedUser !== null && <UnblockSheet blockedUser={selectedUser} onClose={() => setSelectedUser(null)} />}
      </SheetPresence>
    </Screen>
  );
}
