import {
  calculateMatchParts,
  getSharedIds,
  GOLD_FRAME_MINIMUM_SCORE,
  type DistanceBand,
  type MatchPart,
  type ProfileCard,
} from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/account/useSession';
import { Card, ProgressBar, ScoreDisc, Text } from '../shared';

const PART_NAMES = ['interests', 'intentions', 'language', 'proximity'] as const;

function getScoreLevel(score: number) {
  if (score >= GOLD_FRAME_MINIMUM_SCORE) return 'rare';
  if (score >= 70) return 'strong';
  return score >= 40 ? 'good' : 'low';
}

interface MatchCardProps {
  card: ProfileCard;
  band: DistanceBand | null;
  score: number;
  isGold: boolean;
}

/** The match score and its four parts. */
export function MatchCard({ card, band, score, isGold }: MatchCardProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const parts = calculateMatchParts(profile, card, band);
  const sharedLanguages = getSharedIds(card.languages, profile.languages).map((id) => t(`profile.languages.${id}`));

  const describeOverlap = ({ numerator: shared, denominator: total }: MatchPart) =>
    shared === 0 ? t('sparks.match.noneShared') : t('sparks.match.sharedCount', { shared, total });
  const descriptions = {
    interests: describeOverlap(parts.interests),
    intentions: describeOverlap(parts.intentions),
    language: sharedLanguages.join(', ') || t('sparks.match.noneShared'),
    proximity: band === null ? t('sparks.match.unknownDistance') : t('pulse.band', { band }),
  };

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ScoreDisc score={score} size={54} isGold={isGold} />
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {t(`sparks.match.${getScoreLevel(score)}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('sparks.match.privacy')}
          </Text>
        </View>
      </View>
      {PART_NAMES.map((name) => (
        <View key={name} className="gap-1.5">
          <View className="flex-row justify-between gap-3">
            <Text variant="caption" weight="semibold">
              {t(`sparks.match.${name}`)}
            </Text>
            <Text variant="caption" color="textMuted" className="shrink text-right">
              {descriptions[name]}
            </Text>
          </View>
          <ProgressBar label={t(`sparks.match.${name}`)} progress={parts[name].numerator / parts[name].denominator} />
        </View>
      ))}
    </Card>
  );
}
