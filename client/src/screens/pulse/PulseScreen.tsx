import { HEARTBEAT_INTERVAL_MS } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationExplainer } from '../../components/pulse/LocationExplainer';
import { PulseHero } from '../../components/pulse/PulseHero';
import { PulseList } from '../../components/pulse/PulseList';
import { LightStatusBar, Screen } from '../../components/shared';
import { useLocationProblem } from '../../hooks/pulse/useLocationProblem';
import { usePulseCards, usePulseQuery } from '../../hooks/pulse/usePulse';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { pulseList } from '../../services/pulse/pulseList';

export function PulseScreen() {
  const { t } = useTranslation();
  const statusBarHeight = useSafeAreaInsets().top;
  const cards = usePulseCards();
  const problem = useLocationProblem(cards.length > 0);
  usePagedList(pulseList, usePulseQuery(), { maxAgeMs: HEARTBEAT_INTERVAL_MS });

  return (
    <Screen hasTopInset={false}>
      <LightStatusBar />
      {/* The list starts below the status bar, so that its sticky toolbar stops there. */}
      <View className="bg-heroTop" style={{ height: statusBarHeight }} />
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
