import { useTranslation } from 'react-i18next';
import { LocationExplainer } from '../../components/pulse/LocationExplainer';
import { PulseHero } from '../../components/pulse/PulseHero';
import { PulseList } from '../../components/pulse/PulseList';
import { LightStatusBar, Screen } from '../../components/shared';
import { useIsOffline } from '../../hooks/useDevice';
import { usePulseCards, usePulseRefreshSchedule } from '../../hooks/usePulse';
import { useLocationStore } from '../../stores/locationStore';

export function PulseScreen() {
  const { t } = useTranslation();
  const cards = usePulseCards();
  const problem = useLocationStore((state) => state.problem);
  // Without a network a phone often gets no fix either, and the saved list is the more useful answer.
  const showsSavedList = useIsOffline() && problem === 'noFix' && cards.length > 0;
  usePulseRefreshSchedule();

  return (
    <Screen hasTopInset={false}>
      <LightStatusBar />
      {problem === null || showsSavedList ? (
        <PulseList cards={cards} />
      ) : (
        <>
          <PulseHero subtitle={t('pulse.subtitle.default')} />
          <LocationExplainer problem={problem} />
        </>
      )}
    </Screen>
  );
}
