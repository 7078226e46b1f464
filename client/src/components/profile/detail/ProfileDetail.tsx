import type { ProfileCard } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsOffline } from '../../../hooks/shared/useDevice';
import { useSparkStatus } from '../../../hooks/sparks/useSparkFlow';
import { useProfileCardStore } from '../../../stores/profile/profileCardStore';
import type { SparkStatus } from '../../../stores/sparks/sparkStatus';
import type { SparkTarget } from '../../../stores/sparks/sparkTarget';
import { SafetyButton } from '../../moderation/SafetyButton';
import { DismissButton } from '../../pulse/DismissButton';
import {
  BackButton,
  ExpandableText,
  isLongName,
  LightStatusBar,
  OfflineBanner,
  ProfileCover,
  Screen,
  Text,
  useProfileHeaderSize,
  useTopInset,
} from '../../shared';
import { SparkFooter } from '../../sparks/SparkFooter';
import { UltraMessageCard } from '../../sparks/UltraMessage';
import { MatchPill, MatchRow } from './matchButtons';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileMomentSection } from './ProfileMomentSection';
import { ProfileTraits } from './ProfileTraits';

const HEADER_BUTTON_HEIGHT = 44;
const DISMISSIBLE_STATUS_KINDS: SparkStatus['kind'][] = [
  'available',
  'sending',
  'queued',
  'pending',
  'cooldown',
  'verificationRequired',
];
/** A longer bio is set in smaller type. */
const MAX_LARGE_BIO_LENGTH = 120;

export function ProfileDetail({ card, target }: { card: ProfileCard; target: SparkTarget }) {
  const { t } = useTranslation();
  const { userId, band } = target;
  const topInset = useTopInset();
  const { coverHeight } = useProfileHeaderSize();
  const isOffline = useIsOffline();
  const status = useSparkStatus(userId);
  const savedAt = useProfileCardStore(({ entries }) => entries[userId]?.fetchedAt);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const isSelf = status.kind === 'self';
  const canDismiss = DISMISSIBLE_STATUS_KINDS.includes(status.kind);
  const chatId = status.kind === 'chatOpen' ? status.chatId : undefined;
  // At this scroll offset the cover has left the space behind the header's buttons.
  const collapseOffset = coverHeight - topInset - HEADER_BUTTON_HEIGHT;
  const buttonVariant = isCollapsed ? 'muted' : 'onCoverFilled';
  const receivedMessage = status.kind === 'received' ? status.spark.message : null;

  return (
    <Screen
      hasTopInset={false}
      footer={<SparkFooter target={target} leading={canDismiss && <DismissButton card={card} />} />}
    >
      {!isCollapsed && <LightStatusBar />}
      <View
        className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 border-b px-5 pb-2 ${isCollapsed ? 'border-border bg-background' : 'border-transparent'}`}
        style={{ paddingTop: topInset }}
      >
        <BackButton variant={buttonVariant} />
        <Text
          aria-hidden
          variant={isLongName(card.displayName) ? 'label' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
          className="flex-1"
        >
          {isCollapsed && card.displayName}
        </Text>
        {!isSelf && <SafetyButton target={{ userId, chatId }} name={card.displayName} variant={buttonVariant} />}
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
      >
        <ProfileCover user={card} height={coverHeight} />
        <View className="gap-3.5 px-5 pb-6">
          <ProfileIdentity card={card} band={band} accessory={!isSelf && <MatchPill card={card} band={band} />} />
          {isOffline && <OfflineBanner savedAt={savedAt} />}
          {card.bio !== '' && (
            <ExpandableText
              text={card.bio}
              variant={card.bio.length > MAX_LARGE_BIO_LENGTH ? 'quote' : 'heading'}
              lineCount={10}
            />
          )}
          {receivedMessage !== null && <UltraMessageCard label={t('sparks.action.ultra')} message={receivedMessage} />}
          <ProfileMomentSection target={target} status={status} />
          <ProfileTraits card={card} />
          {!isSelf && <MatchRow card={card} band={band} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
