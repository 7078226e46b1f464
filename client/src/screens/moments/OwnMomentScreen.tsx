import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteMomentSheet } from '../../components/moments/DeleteMomentSheet';
import { MomentSkeletons } from '../../components/moments/MomentSkeletons';
import { OwnMomentCard } from '../../components/moments/OwnMomentCard';
import { ReplyList } from '../../components/moments/ReplyList';
import { EmptyState, ErrorState, ListNotice, ScrollScreen, SheetPresence, StackHeader } from '../../components/shared';
import { useMomentPreview } from '../../hooks/moments/useMomentPreview';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { usePagedList } from '../../hooks/shared/usePagedList';
import type { ScreenProps } from '../../navigation/routes';
import { ownMomentList } from '../../services/moments/ownMoments';

export function OwnMomentScreen({ navigation, route }: ScreenProps<'OwnMoment'>) {
  const { t } = useTranslation();
  const { momentId } = route.params;
  const isOffline = useIsOffline();
  const [isDeleting, setIsDeleting] = useState(false);
  usePagedList(ownMomentList, null);
  const listedMoment = ownMomentList.useStore(({ items }) => items.find(({ id }) => id === momentId));
  // A notification can open a Moment beyond the loaded pages.
  const preview = useMomentPreview(momentId);
  const moment = listedMoment ?? preview.moment;

  function renderContent() {
    if (moment !== null) {
      return (
        <>
          <ListNotice list={ownMomentList} />
          <OwnMomentCard moment={moment} hasRepliesSummary={false} onDelete={() => setIsDeleting(true)} />
          <ReplyList moment={moment} />
        </>
      );
    }
    if (preview.status === 'loading') return <MomentSkeletons count={2} />;
    if (preview.status === 'error')
      return <ErrorState isOffline={isOffline} message={t('moments.quote.error')} onRetry={preview.refresh} />;
    return (
      <EmptyState
        illustration="hourglass"
        title={t('moments.own.unavailableTitle')}
        message={t('moments.own.unavailableMessage')}
        action={{ label: t('shared.goBack'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('moments.own.title')} />}>
      {renderContent()}
      <SheetPresence>
        {isDeleting && (
          <DeleteMomentSheet momentId={momentId} onClose={() => setIsDeleting(false)} onDeleted={navigation.goBack} />
        )}
      </SheetPresence>
    </ScrollScreen>
  );
}
