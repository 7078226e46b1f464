import { useTranslation } from 'react-i18next';
import { countActiveFilters } from '../../components/pulse/countActiveFilters';
import { LocationExplainer } from '../../components/pulse/LocationExplainer';
import {
  EmptyState,
  ErrorState,
  Icon,
  LargeHeader,
  OfflineBanner,
  Screen,
  ScrollScreen,
  Text,
} from '../../components/shared';
import { SplitPairSkeleton, SplitPairView } from '../../components/split/SplitPairView';
import { UnlockedList } from '../../components/split/UnlockedList';
import { getErrorText } from '../../core/errorText';
import { usePulseFilters } from '../../hooks/pulse/usePulse';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { useSplitPairs } from '../../hooks/split/useSplitPairs';
import { NO_BREAK_SPACE } from '../../locales/format';
import { splitPairList } from '../../services/split/splitPairs';
import { splitUnlockList } from '../../services/split/splitUnlocks';
import { useLocationStore } from '../../stores/pulse/locationStore';
import { clearPulseFilters } from '../../stores/pulse/pulseStore';

function CurrentPair() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFiltered = countActiveFilters(usePulseFilters()) > 0;
  const { pair, syncedAt, isRefreshing, hasMore, error, loadMoreError } = useSplitPairs();
  const loadError = error ?? loadMoreError;
  const isWaiting = syncedAt === null || isRefreshing || hasMore;
  const isCompact = splitUnlockList.useStore(({ items }) => items.length > 0);

  if (pair !== undefined) {
    return (
      <>
        {isOffline && <OfflineBanner message={t('split.offline')} />}
        <SplitPairView pair={pair} />
      </>
    );
  }
  if (isOffline || loadError !== null) {
    const message = isOffline ? t('core.networkError') : getErrorText(loadError);
    return <ErrorState isCompact={isCompact} isOffline={isOffline} message={message} onRetry={splitPairList.retry} />;
  }
  if (isWaiting) return <SplitPairSkeleton />;
  return (
    <EmptyState
      isCompact={isCompact}
      illustration="split"
      title={t('split.empty.title')}
      message={t(isFiltered ? 'split.empty.filteredMessage' : 'split.empty.message')}
      action={
        isFiltered
          ? { label: t('pulse.emptyFiltered.action'), onPress: clearPulseFilters }
          : { label: t('split.empty.action'), icon: 'refresh', onPress: splitPairList.retry }
      }
    />
  );
}

export function SplitScreen() {
  const { t } = useTranslation();
  const problem = useLocationStore((state) => state.problem);
  const isEmpty = splitPairList.useStore(
    ({ items, syncedAt, hasMore }) => items.length === 0 && syncedAt !== null && !hasMore,
  );
  const filterCount = countActiveFilters(usePulseFilters());
  const subtitle = filterCount > 0 ? t('split.filteredSubtitle') : t('split.subtitle');
  const header = <LargeHeader title={t('core.tabs.Split')} subtitle={subtitle} />;

  if (problem !== null) {
    return (
      <Screen header={header}>
        <LocationExplainer problem={problem} />
      </Screen>
    );
  }
  const currentPair = <CurrentPair key="pair" />;
  const unlockedList = <UnlockedList key="unlocks" />;
  return (
    <ScrollScreen hasTabBar header={header}>
      {/* Without a pair the unlocks come first, since the empty state would push them off a small screen. */}
      {isEmpty ? [unlockedList, currentPair] : [currentPair, unlockedList]}
      <Text variant="footnote" color="textMuted" className="text-center">
        <Icon isInline name="lock-closed" size={12} color="textMuted" />
        {NO_BREAK_SPACE}
        {t('split.privacyNote')}
      </Text>
    </ScrollScreen>
  );
}
