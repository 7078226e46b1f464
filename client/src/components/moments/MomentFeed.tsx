import type { FeedMoment } from '@nearlight/common';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { MOMENT_ICON } from '../../constants/icons';
import { useUser } from '../../hooks/account/useSession';
import { useAction } from '../../hooks/shared/useAction';
import { useColors } from '../../hooks/shared/useColors';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { momentFeed } from '../../services/moments/momentFeed';
import { ownMomentList } from '../../services/moments/ownMoments';
import { openMomentComposer } from '../../stores/moments/momentSheetStore';
import { selectCurrentCell, useLocationStore } from '../../stores/pulse/locationStore';
import {
  EmptyState,
  ScreenList,
  useTabBarInset,
  ListFooter,
  ListNotice,
  ListPlaceholder,
  SheetPresence,
  Text,
} from '../shared';
import { ComposerBar } from './ComposerBar';
import { DeleteMomentSheet } from './DeleteMomentSheet';
import { MomentCard } from './MomentCard';
import { MomentSkeletons } from './MomentSkeletons';
import { OwnMomentCard } from './OwnMomentCard';
import { OwnMomentsLink } from './OwnMomentsLink';

/** Below this scroll offset, new Moments may appear by themselves. */
const MAX_AUTO_REFRESH_OFFSET = 80;

export function MomentFeed() {
  const { t } = useTranslation();
  const colors = useColors();
  const tabBarInset = useTabBarInset();
  const userId = useUser().id;
  const moments = momentFeed.useStore(({ items }) => items);
  const cell = useLocationStore(selectCurrentCell) ?? undefined;
  const pull = useAction(() => Promise.all([cell && momentFeed.refresh(cell), ownMomentList.refresh(null)]));
  const [deletionMomentId, setDeletionMomentId] = useState<string | null>(null);
  const scrollOffsetRef = useRef(0);
  // At the top, a refresh costs about as many reads as verifying the items.
  usePagedList(momentFeed, cell, {
    maxAgeMs: 0,
    shouldKeepItems: () => scrollOffsetRef.current > MAX_AUTO_REFRESH_OFFSET,
  });

  const renderMoment = useCallback(
    ({ item }: { item: FeedMoment }) => (
      <View testID="moment-card" className="px-5 pb-3">
        {item.authorId === userId ? (
          <OwnMomentCard moment={item} onDelete={setDeletionMomentId} />
        ) : (
          <MomentCard moment={item} />
        )}
      </View>
    ),
    [userId],
  );

  return (
    <>
      <ScreenList
        testID="moment-feed"
        data={moments}
        keyExtractor={(moment) => moment.id}
        renderItem={renderMoment}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
        onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
        onEndReached={momentFeed.loadMore}
        onEndReachedThreshold={1}
        refreshControl={
          <RefreshControl
            refreshing={pull.isPending}
            onRefresh={pull.run}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-3">
            <ComposerBar onPress={openMomentComposer} />
            <OwnMomentsLink />
            <ListNotice list={momentFeed} />
          </View>
        }
        ListEmptyComponent={
          <ListPlaceholder list={momentFeed} skeleton={<MomentSkeletons count={3} />}>
            <EmptyState
              illustration="moments"
              title={t('moments.feed.emptyTitle')}
              message={t('moments.feed.emptyMessage')}
              action={{ label: t('moments.feed.emptyAction'), icon: MOMENT_ICON, onPress: openMomentComposer }}
            />
          </ListPlaceholder>
        }
        ListFooterComponent={
          <ListFooter list={momentFeed} label={t('moments.feed.loadOlder')} className="px-5">
            {moments.length > 0 && (
              <Text variant="caption" color="textMuted" className="px-5 py-3 text-center">
                {t('moments.feed.end')}
              </Text>
            )}
          </ListFooter>
        }
      />
      <SheetPresence>
        {deletionMomentId !== null && (
          <DeleteMomentSheet momentId={deletionMomentId} onClose={() => setDeletionMomentId(null)} />
        )}
      </SheetPresence>
    </>
  );
}
