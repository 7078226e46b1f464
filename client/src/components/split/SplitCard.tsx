import { countCharacters, SPLIT_UNLOCK_PICK_COUNT, type NearbyCard } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIntentionLabel } from '../../hooks/pulse/useIntentionLabel';
import { useMatchScore } from '../../hooks/pulse/useMatchScore';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useSplitStore } from '../../stores/split/splitStore';
import { SafetyButton } from '../moderation/SafetyButton';
import { Avatar, Card, DetailLine, ProfileCover, ScoreDisc, Tag, Text, TopInterests, UserName } from '../shared';
import { PickPill } from './PickPill';
import type { SplitLayout } from './useSplitLayout';

interface SplitCardProps {
  card: NearbyCard;
  layout: SplitLayout;
  /** The corner of the safety button, away from the divider. */
  outerEdge: 'left' | 'right';
  onPick: () => void;
}

export function SplitCard({ card, layout, outerEdge, onPick }: SplitCardProps) {
  const { t } = useTranslation();
  const { isStacked, coverHeight, avatarSize, bioLineCount, interestCount, maxLargeNameLength } = layout;
  const { score, isGold } = useMatchScore(card, card.band);
  const count = useSplitStore((state) => state.pickCounts[card.userId] ?? 0);
  const isPicked = useSplitStore((state) => state.pickedId === card.userId);
  const { userId, displayName: name, age } = card;
  const band = t('pulse.band', { band: card.band });
  const intentions = card.intentions.map((id) => t(`profile.intentions.${id}`)).join(', ');
  const { isShort } = useWindowSize();
  const mainIntention = useIntentionLabel(card.intentions);
  const restriction = card.requiresVerification ? t('split.verifiedOnly') : null;
  const restingVariant = isGold ? 'gold' : 'raised';
  const hasFrame = isPicked || isGold;
  const label = t('split.pick', { name, age, band, score, count, total: SPLIT_UNLOCK_PICK_COUNT });

  return (
    <View className={isStacked ? '' : 'flex-1'}>
      <Card
        variant={isPicked ? 'selected' : restingVariant}
        tint={card.colour}
        hasPadding={false}
        accessibilityLabel={`${label} ${[intentions, restriction, card.bio].filter(Boolean).join('. ')}`}
        onPress={onPick}
        className="grow"
      >
        {/* Without a frame, the cover extends over the card's transparent border. */}
        <ProfileCover
          user={card}
          height={hasFrame ? coverHeight - 2 : coverHeight}
          widthRatio={isStacked ? 1 : 0.5}
          className={hasFrame ? 'rounded-t-[22px]' : '-mx-0.5 -mt-0.5 rounded-t-card'}
        />
        <View className="grow px-3 pb-3" style={{ marginTop: -avatarSize / 2 - 4 }}>
          <View className="-mx-1 mb-1 flex-row items-end justify-between">
            <Avatar user={card} size={avatarSize} ring="surface" />
            <View className="rounded-full bg-surface p-0.5">
              <ScoreDisc score={score} isGold={isGold} />
            </View>
          </View>
          <UserName user={card} variant={countCharacters(name) > maxLargeNameLength ? 'excerpt' : 'heading'} />
          {isShort ? (
            <DetailLine phrases={[band, mainIntention]} />
          ) : (
            <Text variant="caption" color="textMuted">
              {`${band}\n${intentions}`}
            </Text>
          )}
          {card.bio !== '' && (
            <Text variant="excerpt" numberOfLines={bioLineCount} className="mt-2">
              {card.bio}
            </Text>
          )}
          {interestCount > 0 && <TopInterests interests={card.interests} count={interestCount} className="mt-2.5" />}
          <View className="mt-3 grow items-stretch justify-end gap-1.5">
            {restriction !== null && (
              <View className="items-center">
                <Tag tone="info" icon="shield-checkmark-outline" label={restriction} />
              </View>
            )}
            <PickPill count={count} isPicked={isPicked} />
          </View>
        </View>
      </Card>
      <View className="absolute top-0" style={{ [outerEdge]: 0 }}>
        <SafetyButton target={{ userId }} name={name} variant="onCover" />
      </View>
    </View>
  );
}
