import type { FeedMoment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOMENT_ICON } from '../../constants/icons';
import { useNowSelector } from '../../hooks/shared/useNow';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { formatRelativeTime } from '../../locales/format';
import { momentFeed, pulseMomentList, userMomentList } from '../../services/moments/momentFeed';
import { selectCurrentCell, useLocationStore } from '../../stores/pulse/locationStore';
import { Card, ListFooter, QuoteLabel } from '../shared';
import { MomentText, ReplyButton } from './MomentBody';
import { TimeLeftLabel } from './TimeLeftLabel';

function ProfileMomentCard({ moment, isOpened }: { moment: FeedMoment; isOpened: boolean }) {
  const { t } = useTranslation();
  const age = useNowSelector((now) => formatRelativeTime(moment.createdAt, now));
  return (
    <Card className="gap-2">
      <QuoteLabel
        icon={MOMENT_ICON}
        color="secondary"
        label={isOpened ? t('profileDetail.openedMoment') : t('moments.profile.label', { age })}
      />
      <MomentText moment={moment} />
      <View className="min-h-10 flex-row items-center justify-between gap-1.5">
        <TimeLeftLabel expiresAt={moment.expiresAt} />
        <ReplyButton moment={moment} />
      </View>
    </Card>
  );
}

interface ProfileMomentsProps {
  userId: string;
  /** The Moment of the feed from which the profile was opened. It comes first. */
  openedMomentId?: string | null;
  /** A Moment that the profile shows elsewhere. */
  exceptMomentId?: string | null;
}

/** Another user's live Moments within range. Those in the feed show at once, offline too. */
export function ProfileMoments({ userId, openedMomentId, exceptMomentId }: ProfileMomentsProps) {
  const { t } = useTranslation();
  const cell = useLocationStore(selectCurrentCell);
  usePagedList(userMomentList, cell === null ? undefined : { userId, cell }, { maxAgeMs: 0 });
  const { items, query, syncedAt, hasMore } = userMomentList.useStore();
  const feedMoments = momentFeed.useStore((state) => state.items).filter(({ authorId }) => authorId === userId);
  const pulseMoments = pulseMomentList.useStore((state) => state.items);
  const isLoaded = query?.userId === userId && syncedAt !== null;
  const moments = isLoaded ? items : feedMoments;
  // The opened Moment can be beyond the loaded pages.
  const openedMoment = [...moments, ...(isLoaded && !hasMore ? [] : [...feedMoments, ...pulseMoments])].find(
    ({ id }) => id === openedMomentId,
  );

  return (
    <>
      {openedMoment && <ProfileMomentCard moment={openedMoment} isOpened />}
      {moments
        .filter(({ id }) => id !== openedMomentId && id !== exceptMomentId)
        .map((moment) => (
          <ProfileMomentCard key={moment.id} moment={moment} isOpened={false} />
        ))}
      {isLoaded && <ListFooter list={userMomentList} label={t('moments.profile.more')} />}
    </>
  );
}
