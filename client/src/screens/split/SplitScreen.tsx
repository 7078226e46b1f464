import { HEARTBEAT_INTERVAL_MS } from '@nearlight/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { usePulseQuery } from '../../hooks/pulse/usePulse';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { PREFETCH_PAIR_COUNT, splitPairList } from '../../services/split/splitPairs';
import { splitUnlockList } from '../../services/split/splitUnlocks';
import { useLocationStore } from '../../stores/pulse/locationStore';

function CurrentPair() {
  const { t } = useTranslation();
  usePagedList(splitPairList, usePulseQuery(), { maxAgeMs: HEARTBEAT_INTERVAL_MS });
  const isOffline = useIsOffline();
  const { items: pairs, syncedAt, isRefreshing, hasMore, error, loadMoreError } = splitPairList.useStore();
  const [pair] = pairs;
  const loadError = error ?? loadMoreError;
  const isWaiting = syncedAt === null || isRefreshing || hasMore;
  const isCompact = splitUnlockList.useStore(({ items }) => items.length > 0);

  useEffect(() => {
    if (pairs.length <= PREFETCH_PAIR_COUNT) void splitPairList.loadMore();
  }, [pairs]);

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
      message={t('split.empty.message')}
      action={{ label: t('split.empty.action'), icon: 'refresh', onPress: splitPairList.retry }}
    />
  );
}

export function SplitScreen() {
  const { t } = useTranslation();
  const problem = useLocationStore((state) => state.problem);
  const header = <LargeHeader title={t('core.tabs.Split')} subtitle={t('split.subtitle')} />;

  if (problem !== null) {
    return (
      <Screen header={header}>
        <LocationExplainer problem={problem} />
      </Screen>
    );
  }
  return (
    <ScrollScreen hasTabBar header={header}>
      <CurrentPair />
      <UnlockedList />
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="lock-closed" size={12} color="textMuted" />
        <Text variant="footnote" color="textMuted" className="shrink">
          {t('split.privacyNote')}
        </Text>
      </View>
    </ScrollScreen>
  );
}
