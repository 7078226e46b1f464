import type { SplitPair } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recordPick, skipPair } from '../../services/split/splitPicks';
import { Button, Card, Entrance, Skeleton, SkeletonGroup, Text } from '../shared';
import { SplitCard } from './SplitCard';
import { useSplitLayout, type SplitLayout } from './useSplitLayout';

const DIVIDER_SIZE = 44;
const CARD_GAP = 10;
const GROW_STYLE = { flexGrow: 1 };

/** The gap between the two cards, with "or" over it. */
function PairDivider({ layout: { isStacked, coverHeight } }: { layout: SplitLayout }) {
  const { t } = useTranslation();
  const gapStyle = isStacked ? { height: CARD_GAP } : { width: CARD_GAP, height: coverHeight };

  return (
    <View aria-hidden className="pointer-events-none z-10 items-center justify-center" style={gapStyle}>
      <View
        className="items-center justify-center rounded-full border-[3px] border-background bg-inverseSurface"
        style={{ width: DIVIDER_SIZE, height: DIVIDER_SIZE }}
      >
        <Text variant="caption" weight="serif" color="onHero" allowFontScaling={false}>
          {t('split.or')}
        </Text>
      </View>
    </View>
  );
}

export function SplitPairView({ pair }: { pair: SplitPair }) {
  const { t } = useTranslation();
  const layout = useSplitLayout();
  const [firstCard, secondCard] = pair.cards.map((card, index) => (
    <SplitCard
      key={card.userId}
      card={card}
      layout={layout}
      outerEdge={index === 0 && !layout.isStacked ? 'left' : 'right'}
      onPick={() => recordPick(pair.id, card.userId)}
    />
  ));

  return (
    <View className="-mx-1.5 -mb-3 grow">
      <Entrance key={pair.id} style={GROW_STYLE}>
        <View className={`grow ${layout.isStacked ? '' : 'flex-row'}`} style={{ minHeight: layout.minHeight }}>
          {firstCard}
          <PairDivider layout={layout} />
          {secondCard}
        </View>
      </Entrance>
      <Button
        size="small"
        variant="ghost"
        label={t('split.skip')}
        onPress={() => skipPair(pair.id)}
        className="mt-1.5 self-center"
      />
    </View>
  );
}

export function SplitPairSkeleton() {
  const { coverHeight, avatarSize, minHeight } = useSplitLayout();
  return (
    <SkeletonGroup className="-mx-1.5 flex-row gap-2.5">
      {['left', 'right'].map((side) => (
        <Card key={side} hasPadding={false} className="flex-1">
          <View className="-mx-0.5 -mt-0.5 rounded-t-card bg-border/70" style={{ height: coverHeight }} />
          <View className="gap-3 px-3 pb-3" style={{ minHeight: minHeight - coverHeight, paddingTop: avatarSize / 2 }}>
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="mt-2 h-3.5 w-full" />
            <Skeleton className="h-3.5 w-5/6" />
            <Skeleton className="h-3.5 w-2/3" />
            <View className="grow" />
            <Skeleton className="h-11 w-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
