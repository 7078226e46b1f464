import { countCharacters, getUserGradient, SPLIT_UNLOCK_PICK_COUNT, type NearbyCard } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasFeature, useProfile } from '../../hooks/account/useSession';
import { scoreMatch } from '../../services/pulse/scoreMatch';
import { useSplitStore } from '../../stores/split/splitStore';
import { SafetyButton } from '../moderation/SafetyButton';
import { NameLine } from '../pulse/NameLine';
import { Avatar, Card, GradientFill, Text, TopInterests } from '../shared';
import { PickCounter } from './PickCounter';

const MAX_FULL_SIZE_NAME_LENGTH = 6;
/** Keeps the variant's line height, so that the rows of both cards stay aligned. */
const LONG_NAME_STYLE = { fontSize: 15 };

export interface SplitCardSize {
  coverHeight: number;
  avatarSize: number;
  bioLineCount: number;
  /** Aligns the interests of two cards whose bios differ in length. */
  bioMinHeight: number;
  interestCount: number;
}

interface SplitCardProps {
  card: NearbyCard;
  size: SplitCardSize;
  onPick: () => void;
}

export function SplitCard({ card, size, onPick }: SplitCardProps) {
  const { t } = useTranslation();
  const { coverHeight, avatarSize, bioLineCount, bioMinHeight, interestCount } = size;
  const { score, isGold } = scoreMatch(useProfile(), card, useHasFeature('goldFrame'));
  const count = useSplitStore((state) => state.pickCounts[card.userId] ?? 0);
  const isPicked = useSplitStore((state) => state.pickedId === card.userId);
  const { userId, displayName: name, age } = card;
  const band = t('pulse.band', { band: card.band });
  const restingVariant = isGold ? 'gold' : 'raised';
  const label = t('split.pick', { name, age, band, score, count, total: SPLIT_UNLOCK_PICK_COUNT });

  return (
    <View className="flex-1">
      <Card
        variant={isPicked ? 'selected' : restingVariant}
        hasPadding={false}
        accessibilityLabel={`${label} ${card.bio}`}
        onPress={onPick}
        className="grow"
      >
        <View
          className={`overflow-hidden ${isPicked || isGold ? 'rounded-t-[22px]' : '-mx-0.5 -mt-0.5 rounded-t-card'}`}
          style={{ height: isPicked || isGold ? coverHeight - 2 : coverHeight }}
        >
          <GradientFill gradient={getUserGradient(userId, card.colour)} />
        </View>
        <View className="grow items-center gap-1 px-2 pb-3" style={{ marginTop: -avatarSize / 2 - 6 }}>
          <Avatar user={card} size={avatarSize} ring="surface" />
          <NameLine
            card={card}
            variant="quote"
            textStyle={countCharacters(name) > MAX_FULL_SIZE_NAME_LENGTH ? LONG_NAME_STYLE : undefined}
            className="justify-center"
          />
          <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={1.3} className="text-center">
            {t('split.details', { band, score })}
          </Text>
          <View className="mt-1 max-w-full" style={{ minHeight: bioMinHeight }}>
            <Text variant="label" weight="medium" numberOfLines={bioLineCount} className="text-center">
              {card.bio}
            </Text>
          </View>
          <TopInterests interests={card.interests} count={interestCount} className="my-1.5 max-w-full justify-center" />
          <View className="grow" />
          <PickCounter count={count} />
        </View>
      </Card>
      <View className="absolute right-0 top-0">
        <SafetyButton target={{ userId }} name={name} variant="onCover" />
      </View>
    </View>
  );
}
