import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockedUserRow } from '../../components/moderation/BlockedUserRow';
import { UnblockSheet } from '../../components/moderation/UnblockSheet';
import {
  EmptyState,
  ErrorState,
  NextPageButton,
  OfflineBanner,
  Screen,
  ScreenList,
  SkeletonList,
  StackHeader,
  Text,
  useBottomInset,
} from '../../components/shared';
import { getErrorText } from '../../core/errorText';
import { useBlockedUsers, type BlockedUser } from '../../hooks/moderation/useBlockedUsers';
import { useIsOffline } from '../../hooks/shared/useDevice';

export function BlockedListScreen() {
  const { t } = useTranslation();
  const { blockedUsers, savedAt, error, retry, hasNextPage, nextPage, removeUser } = useBlockedUsers();
  const [selectedUser, setSelectedUser] = useState<BlockedUser | null>(null);
  const isOffline = useIsOffline();
  const paddingBottom = useBottomInset();

  function renderContent() {
    if (error !== null) return <ErrorState message={getErrorText(error)} onRetry={retry} />;
    if (blockedUsers === null && isOffline) {
      return (
        <EmptyState
          illustration="offline"
          title={t('shared.offlineTitle')}
          message={t('moderation.blockedList.offline')}
        />
      );
    }
    if (blockedUsers === null) {
      return (
        <View className="px-5 pt-2">
          <SkeletonList count={3} />
        </View>
      );
    }
    if (blockedUsers.length === 0) {
      return (
        <EmptyState
          illustration="shield"
          title={t('moderation.blockedList.emptyTitle')}
          message={t('moderation.blockedList.emptyMessage')}
        />
      );
    }
    return (
      <ScreenList
        data={blockedUsers}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <BlockedUserRow blockedUser={item} onUnblock={setSelectedUser} />}
        contentContainerStyle={{ paddingBottom }}
        ListFooterComponent={
          hasNextPage && !isOffline ? (
            <NextPageButton label={t('moderation.showOlder')} action={nextPage} className="px-5" />
          ) : null
        }
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-4 pt-1">
            {isOffline && <OfflineBanner savedAt={savedAt} />}
            <Text color="textMuted">{t('moderation.blockedList.explanation')}</Text>
          </View>
        }
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('moderation.blockedList.title')} />}>
      {renderContent()}
      {selectedUser !== null && (
        <UnblockSheet blockedUser={selectedUser} onUnblocked={removeUser} onClose={() => setSelectedUser(null)} />
      )}
    </Screen>
  );
}
