import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useIsPulseStale, type ScoredCard } from '../../hooks/pulse/usePulse';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { pulseList } from '../../services/pulse/pulseList';
import { RadarRings, ListNotice } from '../shared';
import { BandSheet } from './BandSheet';
import { PulseHero } from './PulseHero';
import { InvisibleNotice } from './PulseNotices';
import { PulseToolbar } from './PulseToolbar';
import { Radar } from './Radar';

/** Below this height in scaled points, the full radar would push an empty state's button behind the tab bar. */
const MIN_FULL_RADAR_HEIGHT = 640;
const MIN_RADAR_SIZE = 104;
// A reduced radar gets the height that the bars and the empty state leave. Only the latter grows with the text.
const CHROME_HEIGHT = 170;
const EMPTY_STATE_HEIGHT = 300;

function useSubtitle(count: number): string {
  const { t } = useTranslation();
  const isStale = useIsPulseStale();
  const isOffline = useIsOffline();
  const { error, syncedAt, isRefreshing, hasMore } = pulseList.useStore();

  if (count > 0 && isStale) return t('pulse.subtitle.saved');
  if (count > 0) return hasMore ? t('pulse.subtitle.moreThan', { count }) : t('pulse.subtitle.count', { count });
  if (isOffline || error !== null) return t('pulse.subtitle.default');
  return t(syncedAt !== null && !isRefreshing && !hasMore ? 'pulse.subtitle.none' : 'pulse.subtitle.searching');
}

export function PulseListHeader({ cards }: { cards: ScoredCard[] }) {
  const isOffline = useIsOffline();
  const subtitle = useSubtitle(cards.length);
  const { height, fontScale } = useWindowDimensions();
  const isRadarReduced = cards.length === 0 && height / fontScale < MIN_FULL_RADAR_HEIGHT;
  const reducedRadarSize = Math.max(MIN_RADAR_SIZE, height - CHROME_HEIGHT - EMPTY_STATE_HEIGHT * fontScale);
  const [isExplainingBands, setIsExplainingBands] = useState(false);

  return (
    <>
      <PulseHero subtitle={subtitle}>
        {isRadarReduced ? (
          <View className="items-center pb-3">
            <RadarRings size={reducedRadarSize} isSweeping={false} />
          </View>
        ) : (
          <Radar cards={cards} isSweeping={!isOffline} onExplainBands={() => setIsExplainingBands(true)} />
        )}
      </PulseHero>
      <PulseToolbar />
      <InvisibleNotice />
      {cards.length > 0 && <ListNotice list={pulseList} className="mx-5 mb-3" />}
      <BandSheet isVisible={isExplainingBands} onClose={() => setIsExplainingBands(false)} />
    </>
  );
}
