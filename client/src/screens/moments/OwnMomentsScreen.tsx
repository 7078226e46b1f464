import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteMomentSheet } from '../../components/moments/DeleteMomentSheet';
import { OwnMomentCard } from '../../components/moments/OwnMomentCard';
import {
  EmptyState,
  Screen,
  ScreenList,
  StackHeader,
  useBottomInset,
  ListFooter,
  ListNotice,
  ListPlaceholder,
  SheetPresence,
} from '../../components/shared';
import { MOMENT_ICON } from '../../constants/icons';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { ownMomentList } from '../../services/moments/ownMoments';
import { openMomentComposer } from '../../stores/moments/momentSheetStore';

export function OwnMomentsScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  usePagedList(ownMomentList, null);
  const moments = ownMomentList.useStore(({ items }) => items);
  const [deletionMomentId, setDeletionMomentId] = useState<string | null>(null);

  return (
    <Screen header={<StackHeader title={t('moments.own.listTitle')} />}>
      <ScreenList
        data={moments}
        keyExtractor={(moment) => moment.id}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        renderItem={({ item }) => (
          <View className="px-5 pb-3 pt-1">
            <OwnMomentCard moment={item} onDelete={setDeletionMomentId} />
          </View>
        )}
        onEndReached={ownMomentList.loadMore}
        ListHeaderComponent={<ListNotice list={ownMomentList} className="mx-5 mb-2" />}
        ListEmptyComponent={
          <ListPlaceholder list={ownMomentList}>
            <EmptyState
              illustration="moments"
              title={t('moments.own.emptyTitle')}
              message={t('moments.own.emptyMessage')}
              action={{ label: t('moments.feed.emptyAction'), icon: MOMENT_ICON, onPress: openMomentComposer }}
            />
          </ListPlaceholder>
        }
        ListFooterComponent={<ListFooter list={ownMomentList} label={t('moments.feed.loadOlder')} className="px-5" />}
      />
      <SheetPresence>
        {deletionMomentId !== null && (
          <DeleteMomentSheet momentId={deletionMomentId} onClose={() => setDeletionMomentId(null)} />
        )}
      </SheetPresence>
    </Screen>
  );
}
