import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteMomentSheet } from '../../components/moments/DeleteMomentSheet';
import { OwnMomentCard } from '../../components/moments/OwnMomentCard';
import { RefreshBanner } from '../../components/moments/RefreshBanner';
import { EmptyState, Screen, ScreenList, StackHeader, useBottomInset } from '../../components/shared';
import { useRefreshOnFocus } from '../../hooks/shared/useRefreshOnFocus';
import type { ScreenProps } from '../../navigation/routes';
import { refreshStaleOwnMoments } from '../../services/moments/ownMoments';
import { useOwnMomentsStore } from '../../stores/moments/momentsStore';

export function OwnMomentsScreen({ navigation }: ScreenProps<'OwnMoments'>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { moments, refreshedAt, refreshRequest } = useOwnMomentsStore();
  const [deletionMomentId, setDeletionMomentId] = useState<string | null>(null);
  useRefreshOnFocus(refreshStaleOwnMoments);

  return (
    <Screen header={<StackHeader title={t('moments.own.listTitle')} />}>
      {moments.length === 0 ? (
        <EmptyState
          illustration="moments"
          title={t('moments.own.emptyTitle')}
          message={t('moments.own.emptyMessage')}
          action={{ label: t('moments.own.backToFeed'), onPress: navigation.goBack }}
        />
      ) : (
        <ScreenList
          data={moments}
          keyExtractor={(moment) => moment.id}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          ListHeaderComponent={
            <View className="px-5 pb-2">
              <RefreshBanner refreshedAt={refreshedAt} error={refreshRequest.error} onRetry={refreshStaleOwnMoments} />
            </View>
          }
          renderItem={({ item }) => (
            <View className="px-5 pb-3">
              <OwnMomentCard moment={item} onDelete={setDeletionMomentId} />
            </View>
          )}
        />
      )}
      {deletionMomentId !== null && (
        <DeleteMomentSheet momentId={deletionMomentId} onClose={() => setDeletionMomentId(null)} />
      )}
    </Screen>
  );
}
