import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteMomentSheet } from '../../components/moments/DeleteMomentSheet';
import { FirstLoadState } from '../../components/moments/FirstLoadState';
import { OwnMomentCard } from '../../components/moments/OwnMomentCard';
import { RefreshBanner } from '../../components/moments/RefreshBanner';
import { ReplyList } from '../../components/moments/ReplyList';
import { EmptyState, ScrollScreen, StackHeader } from '../../components/shared';
import { subscribeToResume } from '../../core/deviceStore';
import type { ScreenProps } from '../../navigation/routes';
import { refreshOwnMoments, refreshStaleOwnMoments } from '../../services/moments/ownMoments';
import { useOwnMomentsStore } from '../../stores/moments/momentsStore';

function refreshReplies(): void {
  void refreshOwnMoments();
}

export function OwnMomentScreen({ navigation, route }: ScreenProps<'OwnMoment'>) {
  const { t } = useTranslation();
  const { momentId } = route.params;
  const { moments, refreshedAt, refreshRequest } = useOwnMomentsStore();
  const [openedAt] = useState(Date.now);
  const [isDeleting, setIsDeleting] = useState(false);
  const moment = moments.find(({ id }) => id === momentId);
  // A notification can open a Moment that the saved copy does not hold yet.
  const isConfirmedGone = moment === undefined && refreshedAt !== null && refreshedAt >= openedAt;

  useEffect(refreshReplies, [momentId]);
  // Not on focus, which would discard the older replies on return from a sender's profile.
  useEffect(() => subscribeToResume(refreshStaleOwnMoments), []);

  return (
    <ScrollScreen header={<StackHeader title={t('moments.own.title')} />}>
      {moment !== undefined && (
        <>
          <RefreshBanner refreshedAt={refreshedAt} error={refreshRequest.error} onRetry={refreshReplies} />
          <OwnMomentCard moment={moment} hasRepliesSummary={false} onDelete={() => setIsDeleting(true)} />
          <ReplyList moment={moment} />
        </>
      )}
      {moment === undefined && !isConfirmedGone && (
        <FirstLoadState error={refreshRequest.error} onRetry={refreshReplies} />
      )}
      {isConfirmedGone && (
        <EmptyState
          illustration="hourglass"
          title={t('moments.own.goneTitle')}
          message={t('moments.own.goneMessage')}
          action={{ label: t('sparks.profile.goBack'), onPress: navigation.goBack }}
        />
      )}
      {isDeleting && (
        <DeleteMomentSheet momentId={momentId} onClose={() => setIsDeleting(false)} onDeleted={navigation.goBack} />
      )}
    </ScrollScreen>
  );
}
