import { useTranslation } from 'react-i18next';
import { useIsPulseStale, useIsSearchLoaded, usePulseFilters, type ScoredCard } from '../../hooks/pulse/usePulse';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { pulseList } from '../../services/pulse/pulseList';
import { usePulseStore } from '../../stores/pulse/pulseStore';
import { countActiveFilters } from './countActiveFilters';
import { PulseHero } from './PulseHero';
import { Radar } from './Radar';

function useSubtitle(cardCount: number): string {
  const { t } = useTranslation();
  const isStale = useIsPulseStale();
  const isOffline = useIsOffline();
  const isSearchLoaded = useIsSearchLoaded();
  const filters = usePulseFilters();
  const hasFailed = pulseList.useStore(({ error }) => error !== null);
  const roundedCount = usePulseStore(({ feed }) => feed?.roundedCount ?? null);
  const band = filters.maxBand;

  if (cardCount > 0 && (isStale || (hasFailed && !isSearchLoaded))) return t('pulse.subtitle.saved');
  if (isOffline || (hasFailed && cardCount === 0)) return t('pulse.subtitle.default');
  if (!isSearchLoaded) return t('pulse.subtitle.searching');
  if (roundedCount !== null) return t('pulse.subtitle.roundedCount', { count: roundedCount, band });
  if (cardCount > 0) return t('pulse.subtitle.count', { count: cardCount, band });
  return t(countActiveFilters(filters) > 0 ? 'pulse.subtitle.default' : 'pulse.subtitle.none');
}

/** The header, with the number of users in range, above the radar. */
export function RadarHero({ cards }: { cards: ScoredCard[] }) {
  const { isVeryShort } = useWindowSize();
  const isEmpty = useIsSearchLoaded() && cards.length === 0;
  // An empty radar is only an illustration, which would push the next step off a very short screen.
  const hasRadar = !(isEmpty && isVeryShort);

  return <PulseHero subtitle={useSubtitle(cards.length)}>{hasRadar && <Radar cards={cards} />}</PulseHero>;
}
