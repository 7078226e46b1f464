import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useIntentionLabel } from '../../hooks/pulse/useIntentionLabel';
import type { ScoredCard } from '../../hooks/pulse/usePulse';
import { openSafetySheet } from '../../stores/moderation/safetySheetStore';
import { Card, Text, TopInterests, UserHeader } from '../shared';
import { openProfile } from './openProfile';

const RELATION_TAGS = {
  sparkReceived: { icon: 'flash', tone: 'solid' },
  sparkSent: { icon: 'checkmark', tone: 'info' },
  chatOpen: { icon: 'chatbubble', tone: 'info' },
} as const;

interface PulseCardProps extends ScoredCard {
  isOnline: boolean;
}

export const PulseCard = memo(function PulseCard({ card, score, isGold, relation, isOnline }: PulseCardProps) {
  const { t } = useTranslation();
  const intentionLabel = useIntentionLabel(card.intentions);
  const details = [t('pulse.band', { band: card.band }), intentionLabel];
  const tag = relation === null ? undefined : { ...RELATION_TAGS[relation], label: t(`pulse.relations.${relation}`) };
  const labelParts = [
    t('pulse.nameAndAge', { name: card.displayName, age: card.age }),
    card.verified && t('shared.verified'),
    tag?.label,
    isOnline && t('pulse.online'),
    ...details,
    t('shared.matchScore', { score }),
    isGold && t('pulse.goldFrame'),
    card.bio,
  ];

  return (
    <Card
      variant={isGold ? 'gold' : 'raised'}
      tint={card.colour}
      accessibilityLabel={labelParts.filter(Boolean).join('. ')}
      onPress={() => openProfile(card)}
      secondaryAction={{
        label: t('moderation.openMenu', { name: card.displayName }),
        onPress: () => openSafetySheet({ userId: card.userId }, card.displayName),
      }}
      className="mx-5 mb-3 gap-2"
    >
      <UserHeader user={card} details={details} tag={tag} match={{ score, isGold }} isOnline={isOnline} />
      {card.bio !== '' && (
        // A line break would use up one of the two lines.
        <Text variant="excerpt" numberOfLines={2}>
          {card.bio.replace(/\n+/g, ' ')}
        </Text>
      )}
      <TopInterests interests={card.interests} className="mt-0.5" />
    </Card>
  );
});
