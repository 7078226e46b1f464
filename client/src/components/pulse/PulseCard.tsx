import { getSharedIds, PROFILE_COLOUR_GRADIENTS, type Gradient, type ProfileColour } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/account/useSession';
import type { ScoredCard } from '../../hooks/pulse/usePulse';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { openSafetySheet } from '../../stores/moderation/safetySheetStore';
import { Avatar, Card, DetailLine, GradientFill, ScoreDisc, TopInterests } from '../shared';
import { NameLine } from './NameLine';
import { openProfile } from './openProfile';

/** Fades out toward the text and tags, which keeps their contrast. */
function createTintGradient(colour: ProfileColour): Gradient {
  const [startColor, endColor] = PROFILE_COLOUR_GRADIENTS[colour];
  return [startColor, `${endColor}00`];
}

interface PulseCardProps extends ScoredCard {
  isOnline: boolean;
}

export const PulseCard = memo(function PulseCard({ card, score, isGold, isOnline }: PulseCardProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const [intention] = [...getSharedIds(card.intentions, useProfile().intentions), ...card.intentions];
  const name = t('pulse.nameAndAge', { name: card.displayName, age: card.age });
  const details = [t('pulse.band', { band: card.band }), intention && t(`profile.intentions.${intention}`)];
  const labelParts = [
    name,
    card.verified && t('shared.verified'),
    isOnline && t('pulse.online'),
    ...details,
    t('shared.matchScore', { score }),
    isGold && t('pulse.goldFrame'),
  ];

  return (
    <Card
      variant={isGold ? 'gold' : 'raised'}
      accessibilityLabel={labelParts.filter(Boolean).join('. ')}
      onPress={() => openProfile(card)}
      secondaryAction={{
        label: t('moderation.openMenu', { name: card.displayName }),
        onPress: () => openSafetySheet({ userId: card.userId }, card.displayName),
      }}
      className="mx-5 mb-3"
    >
      {card.colour !== null && (
        <View testID="colour-tint" className="absolute -inset-0.5 overflow-hidden rounded-card opacity-20">
          <GradientFill gradient={createTintGradient(card.colour)} direction="horizontal" />
        </View>
      )}
      <View className="flex-row items-start gap-3">
        <Avatar user={card} size={isNarrow ? 44 : 52} isOnline={isOnline} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-start gap-2">
            <View className="flex-1">
              <NameLine card={card} variant="strong" />
              <DetailLine phrases={details} />
            </View>
            <ScoreDisc score={score} size={44} isGold={isGold} />
          </View>
          {!isNarrow && <TopInterests interests={card.interests} />}
        </View>
      </View>
      {isNarrow && <TopInterests interests={card.interests} className="mt-2.5" />}
    </Card>
  );
});
