import { getSharedIds, GOLD_FRAME_MINIMUM_SCORE, type DistanceBand, type ProfileCard } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useProfile } from '../../../hooks/account/useSession';
import { useMatchScore } from '../../../hooks/pulse/useMatchScore';
import { useWindowSize } from '../../../hooks/shared/useWindowSize';
import { Card, Icon, ListRow, ScoreDisc, Text } from '../../shared';
import { MatchSheet } from './MatchSheet';

interface MatchButtonProps {
  card: ProfileCard;
  band: DistanceBand | null;
}

function getScoreLevel(score: number) {
  if (score >= GOLD_FRAME_MINIMUM_SCORE) return 'rare';
  if (score >= 70) return 'strong';
  return score >= 40 ? 'good' : 'low';
}

/** The score beside the avatar. Opens its four parts. */
export function MatchPill({ card, band }: MatchButtonProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const match = useMatchScore(card, band);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const levelText = t(`profileDetail.match.levels.${getScoreLevel(match.score)}`);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('shared.matchScore', { score: match.score })}. ${levelText}`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-surface pl-1 pr-3 active:opacity-70"
      >
        <ScoreDisc {...match} size={36} />
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3} className="shrink">
          {isNarrow ? t('profileDetail.match.shortLabel') : levelText}
        </Text>
        <Icon name="chevron-down" size={15} />
      </Pressable>
      <MatchSheet card={card} band={band} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

/** The last row of a profile. Opens the score's four parts. */
export function MatchRow({ card, band }: MatchButtonProps) {
  const { t } = useTranslation();
  const match = useMatchScore(card, band);
  const count = getSharedIds(card.interests, useProfile().interests).length;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Card hasPadding={false} className="mt-1">
      <ListRow
        leading={
          <View aria-hidden>
            <ScoreDisc {...match} />
          </View>
        }
        title={t('profileDetail.match.rowTitle')}
        subtitle={t('profileDetail.match.interestsInCommon', { count })}
        onPress={() => setIsSheetVisible(true)}
      />
      <MatchSheet card={card} band={band} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Card>
  );
}
