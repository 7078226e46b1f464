import { useTranslation } from 'react-i18next';
import { LocationExplainer } from '../../components/pulse/LocationExplainer';
import { PulseHero } from '../../components/pulse/PulseHero';
import { PulseList } from '../../components/pulse/PulseList';
import { LightStatusBar, Screen } from '../../components/shared';
import { useLocationProblem } from '../../hooks/pulse/useLocationProblem';
import { usePulseCards, usePulseRefreshSchedule } from '../../hooks/pulse/usePulse';

export function PulseScreen() {
  const { t } = useTranslation();
  const cards = usePulseCards();
  const problem = useLocationProblem(cards.length > 0);
  usePulseRefreshSchedule();

  return (
    <Screen hasTopInset={false}>
      <LightStatusBar />
      {problem === null ? (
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
