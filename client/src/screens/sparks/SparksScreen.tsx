import type { Spark } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenList,
  SegmentedControl,
  Skeleton,
  SkeletonList,
  StackHeader,
  useBottomInset,
} from '../../components/shared';
import { ReceivedSparkCard } from '../../components/sparks/ReceivedSparkCard';
import { SentSparkCard } from '../../components/sparks/SentSparkCard';
import { SparksLeftLabel } from '../../components/sparks/SparksLeftLabel';
import { UnsentSparkCard } from '../../components/sparks/UnsentSparkCard';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { useSentSparks, useUnsentSparks, useWaitingSparks } from '../../hooks/sparks/useSparks';
import type { ScreenProps } from '../../navigation/routes';
import { retrySparkListeners } from '../../services/sparks/sparkListeners';
import { loadMoreSparks, useSparksStore, type SparkListName } from '../../stores/sparks/sparksStore';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';

type Row = Spark | OutboxEntry<OutgoingSpark>;

const EMPTY_ACTIONS = {
  received: { tab: 'Moments', icon: 'sparkles' },
  sent: { tab: 'Pulse', icon: undefined },
} as const;

function renderRow(row: Row, listName: SparkListName) {
  if ('payload' in row) return <UnsentSparkCard entry={row} />;
  return listName === 'received' ? <ReceivedSparkCard spark={row} /> : <SentSparkCard spark={row} />;
}

export function SparksScreen({ navigation }: ScreenProps<'Sparks'>) {
  const { t } = useTranslation();
  const [listName, setListName] = useState<SparkListName>('received');
  const bottomInset = useBottomInset();
  const isOffline = useIsOffline();
  const waitingSparks = useWaitingSparks();
  const sentSparks = useSentSparks();
  const unsentSparks = useUnsentSparks();
  const isLoaded = useSparksStore((state) => state[listName] !== null);
  const hasLoadError = useSparksStore((state) => state.hasLoadError);
  const savedAt = useSparksStore((state) => state.savedAt);
  const rows: Row[] = listName === 'received' ? waitingSparks : [...unsentSparks, ...sentSparks];

  function renderEmptyList() {
    if (hasLoadError || (!isLoaded && isOffline)) {
      return <ErrorState isOffline={isOffline} message={t('sparks.inbox.loadError')} onRetry={retrySparkListeners} />;
    }
    if (!isLoaded) {
      return (
        <View className="px-5 pt-1">
          <SkeletonList count={3}>
            <Skeleton className="h-10 w-3/5" />
          </SkeletonList>
        </View>
      );
    }
    return (
      <EmptyState
        illustration="sparks"
        title={t(`sparks.inbox.empty.${listName}.title`)}
        message={t(`sparks.inbox.empty.${listName}.message`)}
        action={{
          label: t(`sparks.inbox.empty.${listName}.action`),
          icon: EMPTY_ACTIONS[listName].icon,
          onPress: () => navigation.popTo('Tabs', { screen: EMPTY_ACTIONS[listName].tab }),
        }}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('sparks.title')} actions={<SparksLeftLabel />} />}>
      <View className="gap-3 px-5 pb-2">
        <SegmentedControl
          value={listName}
          onChange={setListName}
          options={[
            { value: 'received', label: t('sparks.inbox.received'), badgeCount: waitingSparks.length },
            {
              value: 'sent',
              label: t('sparks.inbox.sent'),
              badgeCount: unsentSparks.filter(({ rejection }) => rejection !== null).length,
            },
          ]}
        />
        {isOffline && isLoaded && <OfflineBanner savedAt={savedAt} />}
      </View>
      {rows.length === 0 ? (
        renderEmptyList()
      ) : (
        <ScreenList
          key={listName}
          testID="spark-list"
          onEndReached={() => loadMoreSparks(listName)}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View className="px-5 py-1.5">{renderRow(item, listName)}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      )}
    </Screen>
  );
}
