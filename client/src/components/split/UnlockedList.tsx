import { SPLIT_UNLOCK_PICK_COUNT, type DistanceBand, type ProfileCard } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { usePendingDismissalIds } from '../../hooks/pulse/usePendingDismissalIds';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { getSavedBand } from '../../services/pulse/pulseList';
import { splitUnlockList } from '../../services/split/splitUnlocks';
import { SafetyButton } from '../moderation/SafetyButton';
import { Avatar, Card, Entrance, ListFooter, SectionTitle, Text, UserName } from '../shared';
import { SparkButton } from '../sparks/SparkButton';
import { SparkExplainer } from '../sparks/SparkExplainer';

/** With less room for the avatar and the name, the Spark button wraps below them. */
const MIN_IDENTITY_WIDTH = 144;

function UnlockedRow({ card, band }: { card: ProfileCard; band: DistanceBand | null }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowSize();
  const { userId, displayName } = card;
  const sparkButton = <SparkButton target={{ userId, source: 'split', band }} />;

  return (
    <Card hasPadding={false} tint={card.colour} className="gap-2 py-2 pl-2.5">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-2">
          <View
            className="shrink grow flex-row items-center gap-2.5"
            style={{ flexBasis: MIN_IDENTITY_WIDTH * fontScale }}
          >
            <Avatar user={card} size={42} />
            <View className="flex-1">
              <UserName user={{ displayName, verified: card.verified }} />
              <Text variant="caption" color="textMuted">
                {t('split.unlocked', { total: SPLIT_UNLOCK_PICK_COUNT })}
              </Text>
            </View>
          </View>
          {!isNarrow && sparkButton}
        </View>
        <SafetyButton target={{ userId }} name={displayName} />
      </View>
      {isNarrow && <View className="pb-0.5 pr-2.5">{sparkButton}</View>}
    </Card>
  );
}

/** The users picked three times. It is in order of time, never of rank. */
export function UnlockedList() {
  const { t } = useTranslation();
  usePagedList(splitUnlockList, null, { maxAgeMs: 0 });
  const dismissedIds = usePendingDismissalIds();
  const cards = splitUnlockList.useStore(({ items }) => items).filter(({ userId }) => !dismissedIds.includes(userId));

  return (
    <>
      {cards.length > 0 && <SectionTitle title={t('split.unlockedTitle')} className="mt-2" />}
      {cards.length > 0 && <SparkExplainer />}
      {cards.map((card) => (
        <Entrance key={card.userId}>
          <UnlockedRow card={card} band={card.band ?? getSavedBand(card.userId)} />
        </Entrance>
      ))}
      <ListFooter list={splitUnlockList} label={t('split.showEarlier')} />
    </>
  );
}
