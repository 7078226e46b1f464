import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentFeed } from '../../components/moments/MomentFeed';
import { OwnMomentsLink } from '../../components/moments/OwnMomentsLink';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { LocationExplainer } from '../../components/pulse/LocationExplainer';
import { LargeHeader, Screen } from '../../components/shared';
import { SparksButton } from '../../components/sparks/SparksButton';
import { useLocationProblem } from '../../hooks/pulse/useLocationProblem';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { momentFeed } from '../../services/moments/momentFeed';
import { ownMomentList } from '../../services/moments/ownMoments';

export function MomentsScreen() {
  const { t } = useTranslation();
  const hasSavedFeed = momentFeed.useStore(({ items }) => items.length > 0);
  const locationProblem = useLocationProblem(hasSavedFeed);
  usePagedList(ownMomentList, null);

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
