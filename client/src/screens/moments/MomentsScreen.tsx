import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentFeed } from '../../components/moments/MomentFeed';
import { OwnMomentsLink } from '../../components/moments/OwnMomentsLink';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { LocationExplainer } from '../../components/pulse/LocationExplainer';
import { LargeHeader, Screen } from '../../components/shared';
import { SparksButton } from '../../components/sparks/SparksButton';
import { useLocationProblem } from '../../hooks/pulse/useLocationProblem';
import { useRefreshOnFocus } from '../../hooks/shared/useRefreshOnFocus';
import { refreshStaleOwnMoments } from '../../services/moments/ownMoments';
import { useMomentFeedStore } from '../../stores/moments/momentsStore';

export function MomentsScreen() {
  const { t } = useTranslation();
  const hasSavedFeed = useMomentFeedStore(({ moments }) => moments.length > 0);
  const locationProblem = useLocationProblem(hasSavedFeed);
  useRefreshOnFocus(refreshStaleOwnMoments);

  const actions = (
    <>
      <SparksButton />
      <NotificationsButton />
    </>
  );

  return (
    <Screen header={<LargeHeader title={t('moments.title')} subtitle={t('moments.subtitle')} actions={actions} />}>
      {locationProblem === null ? (
        <MomentFeed />
      ) : (
        <>
          <View className="px-5 py-2">
            <OwnMomentsLink />
          </View>
          <LocationExplainer problem={locationProblem} />
        </>
      )}
    </Screen>
  );
}
