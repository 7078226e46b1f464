import type { Spark } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  Screen,
  ScreenList,
  SegmentedControl,
  Skeleton,
  SkeletonList,
  StackHeader,
  useBottomInset,
  ListNotice,
  ListPlaceholder,
} from '../../components/shared';
import { ReceivedSparkCard } from '../../components/sparks/ReceivedSparkCard';
import { SentSparkCard } from '../../components/sparks/SentSparkCard';
import { SparkExplainer } from '../../components/sparks/SparkExplainer';
import { SparksLeftLabel } from '../../components/sparks/SparksLeftLabel';
import { UnsentSparkCard } from '../../components/sparks/UnsentSparkCard';
import { MOMENT_ICON } from '../../constants/icons';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { useUnsentSparks, useWaitingSparks } from '../../hooks/sparks/useSparks';
import type { ScreenProps } from '../../navigation/routes';
import { receivedSparkList, sentSparkList } from '../../services/sparks/sparkLists';
import { openMomentComposer } from '../../stores/moments/momentSheetStore';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';

type SparkListName = 'received' | 'sent';
type Row = Spark | OutboxEntry<OutgoingSpark>;

function renderRow(row: Row, listName: SparkListName) {
  if ('payload' in row) return <UnsentSparkCard entry={row} />;
  return listName === 'received' ? <ReceivedSparkCard spark={row} /> : <SentSparkCard spark={row} />;
}

export function SparksScreen({ navigation }: ScreenProps<'Sparks'>) {
  const { t } = useTranslation();
  const [listName, setListName] = useState<SparkListName>('received');
  const bottomInset = useBottomInset();
  const waitingSparks = useWaitingSparks();
  const sentSparks = sentSparkList.useStore(({ items }) => items);
  const list = listName === 'received' ? receivedSparkList : sentSparkList;
  const unsentSparks = useUnsentSparks();
  const rows: Row[] = listName === 'received' ? waitingSparks : [...unsentSparks, ...sentSparks];

  return (
    <Screen header={<StackHeader title={t('sparks.title')} actions={<SparksLeftLabel />} />}>
      <View className="gap-3 px-5 pb-2">
        <SegmentedControl
          value={listName}
          onChange={setListName}
          options={[
            { value: 'received', label: t('sparks.inbox.received', { count: waitingSparks.length }) },
            {
              value: 'sent',
              label: t('sparks.inbox.sent'),
              badgeCount: unsentSparks.filter(({ rejection }) => rejection !== null).length,
            },
          ]}
        />
        <ListNotice key={listName} list={list} />
      </View>
      <ScreenList
        key={listName}
        testID="spark-list"
        onEndReached={list.loadMore}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View className="px-5 py-1.5">{renderRow(item, listName)}</View>}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={<SparkExplainer isInitiallyVisible className="mx-5 my-1.5" />}
        ListEmptyComponent={
          <ListPlaceholder
            list={list}
            skeleton={
              <SkeletonList count={3}>
                <Skeleton className="h-10 w-3/5" />
              </SkeletonList>
            }
          >
            <EmptyState
              illustration="sparks"
              title={t(`sparks.inbox.empty.${listName}.title`)}
              message={t(`sparks.inbox.empty.${listName}.message`)}
              action={{
                label: t(`sparks.inbox.empty.${listName}.action`),
                ...(listName === 'received'
                  ? { icon: MOMENT_ICON, onPress: openMomentComposer }
                  : { onPress: () => navigation.popTo('Tabs', { screen: 'Pulse' }) }),
              }}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
