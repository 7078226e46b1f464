import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Screen, StackHeader } from '../../components/shared';
import { ProfileDetail } from '../../components/profile/detail/ProfileDetail';
import { ProfileSkeleton } from '../../components/profile/detail/ProfileSkeleton';
import { getErrorText } from '../../core/errorText';
import { useCurrentProfileCard } from '../../hooks/profile/useProfileCards';
import { useIsOffline } from '../../hooks/shared/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { getSavedBand } from '../../services/pulse/pulseList';

export function ProfileDetailScreen({ navigation, route: { params } }: ScreenProps<'ProfileDetail'>) {
  const { t } = useTranslation();
  const { status, card, error, refresh } = useCurrentProfileCard(params.userId);
  const isOffline = useIsOffline();

  if (card !== null) {
    return <ProfileDetail card={card} target={{ ...params, band: params.band ?? getSavedBand(params.userId) }} />;
  }
  if (status === 'loading') return <ProfileSkeleton />;
  return (
    <Screen header={<StackHeader />}>
      {status === 'error' && <ErrorState isOffline={isOffline} message={getErrorText(error)} onRetry={refresh} />}
      {status === 'unavailable' && (
        <EmptyState
          illustration="pulse"
          title={t('errors.userUnavailable')}
          message={t('profileDetail.unavailableMessage')}
          action={{ label: t('shared.goBack'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
