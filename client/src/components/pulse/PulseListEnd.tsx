import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorText } from '../../core/errorText';
import { useIsSearchLoaded, usePulseFilters, type ScoredCard } from '../../hooks/pulse/usePulse';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { pulseList } from '../../services/pulse/pulseList';
import { clearPulseFilters } from '../../stores/pulse/pulseStore';
import { ListFooter, Skeleton, SkeletonList, Text } from '../shared';
import { countActiveFilters } from './countActiveFilters';
import { QuietPulse } from './QuietPulse';
import { RadarMessage } from './RadarMessage';

/** With fewer cards and no filter, the list continues with QuietPulse. */
const MIN_BUSY_CARD_COUNT = 5;

function CardSkeletons() {
  return (
    <View className="px-5">
      <SkeletonList count={3}>
        <Skeleton className="h-3.5 w-full" />
        <Skeleton className="h-3.5 w-3/5" />
        <View className="flex-row gap-1.5">
          <Skeleton className="h-6 w-16" />
          <Skeleton className="h-6 w-20" />
          <Skeleton className="h-6 w-16" />
        </View>
      </SkeletonList>
    </View>
  );
}

/** The list footer: the loading, error, quiet, empty and paging states. */
export function PulseListEnd({ cards }: { cards: ScoredCard[] }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSearchLoaded = useIsSearchLoaded();
  const isFiltered = countActiveFilters(usePulseFilters()) > 0;
  const { error, hasMore } = pulseList.useStore();
  const hasCards = cards.length > 0;
  const hasFailed = isOffline || error !== null;
  const isQuiet = isSearchLoaded && !isFiltered && !hasMore && cards.length < MIN_BUSY_CARD_COUNT;

  if (isQuiet) return <QuietPulse cards={cards} hasFailed={hasFailed} />;
  if (hasCards && (hasFailed || !isSearchLoaded)) return null;
  if (hasFailed) {
    return (
      <RadarMessage
        title={t(isOffline ? 'shared.offlineTitle' : 'shared.errorTitle')}
        message={isOffline ? t('core.networkError') : getErrorText(error)}
        action={{ label: t('shared.retry'), icon: 'refresh', onPress: pulseList.retry }}
      />
    );
  }
  if (!isSearchLoaded) return <CardSkeletons />;
  if (!hasCards && !hasMore) {
    return (
      <RadarMessage
        title={t('pulse.emptyFiltered.title')}
        message={t('pulse.emptyFiltered.message')}
        action={{ label: t('pulse.emptyFiltered.action'), onPress: clearPulseFilters }}
      />
    );
  }
  return (
    <ListFooter list={pulseList} label={t('pulse.showMore')} className="px-5">
      <Text variant="caption" color="textMuted" className="px-5 py-2 text-center">
        {t(isFiltered ? 'pulse.endOfFilteredList' : 'pulse.endOfList')}
      </Text>
    </ListFooter>
  );
}
