import type { FeedMoment } from '@nearlight/common';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, useWindowDimensions, View } from 'react-native';
import { useUser } from '../../hooks/account/useSession';
import { useAuthorAvailabilityCheck } from '../../hooks/moments/useAuthorAvailabilityCheck';
import { useMomentFeed } from '../../hooks/moments/useMomentFeed';
import { useColors } from '../../hooks/shared/useColors';
import { loadOlderMoments } from '../../services/moments/momentFeed';
import { EmptyState, ScreenList, useTabBarInset } from '../shared';
import { ComposerBar } from './ComposerBar';
import { ComposerSheet } from './ComposerSheet';
import { DeleteMomentSheet } from './DeleteMomentSheet';
import { FeedFooter } from './FeedFooter';
import { FirstLoadState } from './FirstLoadState';
import { MomentCard } from './MomentCard';
import { OwnMomentCard } from './OwnMomentCard';
import { OwnMomentsLink } from './OwnMomentsLink';
import { RefreshBanner } from './RefreshBanner';
import { ReplySheet } from './ReplySheet';

// The feed changes at its top only while the user is there, and then the new Moments must show.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** The window height that the bars and the empty state fill together. */
const FULL_EMPTY_STATE_HEIGHT = 650;

export function MomentFeed() {
  const { t } = useTranslation();
  const colors = useColors();
  // A list does not stretch its empty state, so this moves it toward the centre. It is negative on the smallest phones.
  const emptyStateStyle = { marginTop: (useWindowDimensions().height - FULL_EMPTY_STATE_HEIGHT) / 4 };
  const tabBarInset = useTabBarInset();
  const userId = useUser().id;
  const { moments, refreshedAt, error, pull, trackScroll } = useMomentFeed();
  const [isComposing, setIsComposing] = useState(false);
  const [replyMoment, setReplyMoment] = useState<FeedMoment | null>(null);
  const [deletionMomentId, setDeletionMomentId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<FeedMoment>>(null);
  useScrollToTop(listRef);
  useAuthorAvailabilityCheck(listRef, userId);

  const renderMoment = useCallback(
    ({ item }: { item: FeedMoment }) => (
      <View className="px-5 pb-3">
        {item.authorId === userId ? (
          <OwnMomentCard moment={item} onDelete={setDeletionMomentId} />
        ) : (
          <MomentCard moment={item} onReply={setReplyMoment} />
        )}
      </View>
    ),
    [userId],
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        testID="moment-feed"
        data={moments}
        keyExtractor={(moment) => moment.id}
        getItemType={(moment) => (moment.authorId === userId ? 'own' : 'other')}
        renderItem={renderMoment}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
        onScroll={trackScroll}
        onEndReached={() => void loadOlderMoments()}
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
            <ComposerBar onPress={() => setIsComposing(true)} />
            <OwnMomentsLink />
            <RefreshBanner refreshedAt={refreshedAt} error={error} onRetry={pull.run} />
          </View>
        }
        ListEmptyComponent={
          refreshedAt === null ? (
            <View className="px-5" style={error === null ? undefined : emptyStateStyle}>
              <FirstLoadState error={error} onRetry={pull.run} />
            </View>
          ) : (
            <View style={emptyStateStyle}>
              <EmptyState
                illustration="moments"
                title={t('moments.feed.emptyTitle')}
                message={t('moments.feed.emptyMessage')}
                action={{ label: t('moments.feed.emptyAction'), icon: 'sparkles', onPress: () => setIsComposing(true) }}
              />
            </View>
          )
        }
        ListFooterComponent={
          <View className="px-5">
            <FeedFooter />
          </View>
        }
      />
      {isComposing && <ComposerSheet onClose={() => setIsComposing(false)} />}
      {replyMoment !== null && <ReplySheet moment={replyMoment} onClose={() => setReplyMoment(null)} />}
      {deletionMomentId !== null && (
        <DeleteMomentSheet momentId={deletionMomentId} onClose={() => setDeletionMomentId(null)} />
      )}
    </>
  );
}
