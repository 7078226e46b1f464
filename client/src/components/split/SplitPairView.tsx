import type { SplitPair } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { recordPick, skipPair } from '../../services/split/splitPicks';
import { Button, Card, Entrance, Skeleton, SkeletonGroup, Text, TEXT_STYLES } from '../shared';
import { SplitCard, type SplitCardSize } from './SplitCard';

const DIVIDER_SIZE = 50;
/** `Text` stops scaling the bio here. */
const MAX_BIO_SCALE = 2;

type PairSize = SplitCardSize & { minHeight: number };

const REGULAR_SIZE = {
  coverHeight: 86,
  avatarSize: 72,
  bioLineCount: 5,
  interestCount: 3,
  minHeight: 440,
};
const COMPACT_SIZE = {
  coverHeight: 62,
  avatarSize: 48,
  bioLineCount: 3,
  interestCount: 2,
  minHeight: 280,
};

function useCardSize(): PairSize {
  const { fontScale } = useWindowDimensions();
  const size = useWindowSize().isShort ? COMPACT_SIZE : REGULAR_SIZE;
  const bioScale = Math.min(fontScale, MAX_BIO_SCALE);
  // Large text fits fewer words on a line, so the bio gets more lines.
  const bioLineCount = Math.round(size.bioLineCount * Math.max(1, bioScale));
  return { ...size, bioLineCount, bioMinHeight: bioLineCount * TEXT_STYLES.label.lineHeight * bioScale };
}

export function SplitPairView({ pair }: { pair: SplitPair }) {
  const { t } = useTranslation();
  const size = useCardSize();

  return (
    <View className="gap-1">
      <Entrance key={pair.id}>
        <View className="flex-row gap-2.5" style={{ minHeight: size.minHeight }}>
          {pair.cards.map((card) => (
            <SplitCard key={card.userId} card={card} size={size} onPick={() => recordPick(pair.id, card.userId)} />
          ))}
          <View
            aria-hidden
            className="pointer-events-none absolute left-1/2 items-center justify-center rounded-full border-4 border-background bg-inverseSurface"
            style={{
              width: DIVIDER_SIZE,
              height: DIVIDER_SIZE,
              marginLeft: -DIVIDER_SIZE / 2,
              top: size.coverHeight - DIVIDER_SIZE / 2,
            }}
          >
            <Text variant="label" weight="serif" color="onHero" allowFontScaling={false}>
              {t('split.or')}
            </Text>
          </View>
        </View>
      </Entrance>
      <Button
        size="small"
        variant="ghost"
        label={t('split.skip')}
        onPress={() => skipPair(pair.id)}
        className="mt-1 self-center"
      />
    </View>
  );
}

export function SplitPairSkeleton() {
  const { minHeight } = useCardSize();
  return (
    <SkeletonGroup className="flex-row gap-2.5">
      {['left', 'right'].map((side) => (
        <Card key={side} hasPadding={false} className="flex-1">
          <View className="items-center gap-3 px-4 pb-4 pt-12" style={{ minHeight }}>
            <Skeleton className="h-[72px] w-[72px]" />
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="mt-2 h-3 w-full" />
            <Skeleton className="h-3 w-5/6" />
            <View className="grow" />
            <Skeleton className="h-4 w-2/3" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
