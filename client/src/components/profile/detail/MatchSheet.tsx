import { calculateMatchParts, getSharedIds, type DistanceBand, type ProfileCard } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../../hooks/account/useSession';
import { useMatchScore } from '../../../hooks/pulse/useMatchScore';
import { Card, Note, ProgressBar, Sheet, Text } from '../../shared';

const PART_NAMES = ['interests', 'intentions', 'language', 'proximity'] as const;

interface MatchSheetProps {
  card: ProfileCard;
  band: DistanceBand | null;
  isVisible: boolean;
  onClose: () => void;
}

/** The four parts of the match score. */
export function MatchSheet({ card, band, isVisible, onClose }: MatchSheetProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { score } = useMatchScore(card, band);
  const parts = calculateMatchParts(profile, card, band);
  const sharedLanguages = getSharedIds(card.languages, profile.languages).map((id) => t(`profile.languages.${id}`));
  const descriptions = {
    interests: t('profileDetail.match.inCommon', { count: parts.interests.numerator }),
    intentions: t('profileDetail.match.inCommon', { count: parts.intentions.numerator }),
    language: sharedLanguages.join(', ') || t('profileDetail.match.inCommon', { count: 0 }),
    proximity: band === null ? t('profileDetail.match.unknownDistance') : t('pulse.band', { band }),
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('shared.matchScore', { score })}
      subtitle={t('profileDetail.match.subtitle', { name: card.displayName })}
    >
      <Card className="gap-4">
        {PART_NAMES.map((name) => (
          <View key={name} className="gap-1.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="label">{t(`profileDetail.match.parts.${name}`)}</Text>
              <Text variant="label" weight="medium" color="textMuted" className="shrink grow text-right">
                {descriptions[name]}
              </Text>
            </View>
            <ProgressBar
              label={t(`profileDetail.match.parts.${name}`)}
              progress={parts[name].numerator / parts[name].denominator}
            />
          </View>
        ))}
      </Card>
      <Note icon="shield-checkmark-outline" text={t('profileDetail.match.privacy')} />
    </Sheet>
  );
}
