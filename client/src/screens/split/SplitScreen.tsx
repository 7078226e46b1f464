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
import { useAvailabilityCheck } from '../../hooks/moderation/useAvailabilityCheck';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { useSplitRefresh } from '../../hooks/split/useSplitRefresh';
import { useLocationStore } from '../../stores/pulse/locationStore';
import { useSplitStore } from '../../stores/split/splitStore';

function getCurrentPairUserIds(): string[] {
  return useSplitStore.getState().pairs[0]?.cards.map(({ userId }) => userId) ?? [];
}

function CurrentPair() {
  const { t } = useTranslation();
  const loadPairs = useSplitRefresh();
  useAvailabilityCheck(getCurrentPairUserIds);
  const isOffline = useIsOffline();
  const pair = useSplitStore((state) => state.pairs[0]);
  const isWaiting = useSplitStore((state) => state.loadingCell !== null || state.lastBatch === null);
  const loadError = useSplitStore((state) => state.loadError);
  const isCompact = useSplitStore((state) => state.unlockedCards.length > 0);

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
    return <ErrorState isCompact={isCompact} isOffline={isOffline} message={message} onRetry={loadPairs} />;
  }
  if (isWaiting) return <SplitPairSkeleton />;
  return (
    <EmptyState
      isCompact={isCompact}
      illustration="split"
      title={t('split.empty.title')}
      message={t('split.empty.message')}
      action={{ label: t('split.empty.action'), icon: 'refresh', onPress: loadPairs }}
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
