import { isKindEnabled } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOMENT_ICON } from '../../constants/icons';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { usePendingDismissalIds } from '../../hooks/pulse/usePendingDismissalIds';
import type { ScoredCard } from '../../hooks/pulse/usePulse';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { setNotificationKindEnabled } from '../../services/notifications/setNotificationKindEnabled';
import { pulseList } from '../../services/pulse/pulseList';
import { useSessionStore } from '../../stores/account/sessionStore';
import { openMomentComposer } from '../../stores/moments/momentSheetStore';
import { PostedNearby } from '../moments/PostedNearby';
import { Button, ListNotice, RowGroup, SwitchRow } from '../shared';
import { RadarMessage } from './RadarMessage';

function NearbyAlertSwitch() {
  const { t } = useTranslation();
  const isEnabled = useSessionStore(({ preferences }) => isKindEnabled(preferences, 'nearby'));

  return (
    <RowGroup footnote={t('pulse.quiet.alertsNote')}>
      <SwitchRow
        icon="notifications-outline"
        title={t('notifications.kinds.nearby')}
        subtitle={t('pulse.quiet.alertsSubtitle')}
        value={isEnabled}
        onValueChange={(value) => setNotificationKindEnabled('nearby', value)}
      />
    </RowGroup>
  );
}

/** Follows a short list: how long users stay visible, nearby alerts, and the Moments of other users. */
export function QuietPulse({ cards, hasFailed }: { cards: ScoredCard[]; hasFailed: boolean }) {
  const { t } = useTranslation();
  const isInvisible = usePaidSetting('invisible').value;
  const pendingDismissalIds = usePendingDismissalIds();
  const hasCards = cards.length > 0;
  // In a short window, only what directly follows the message is above the tab bar.
  const isButtonFirst = useWindowSize().isShort && !hasCards;
  const shareButton = (
    <Button
      variant="secondary"
      icon={MOMENT_ICON}
      label={t('pulse.quiet.shareMoment')}
      onPress={openMomentComposer}
      className="self-center px-6"
    />
  );

  return (
    <View className={`gap-3 ${hasCards ? 'pt-2' : ''}`}>
      {hasFailed && !hasCards && <ListNotice list={pulseList} className="mx-5" />}
      <RadarMessage
        title={t(hasCards ? 'pulse.quiet.fewTitle' : 'pulse.quiet.emptyTitle')}
        message={t(isInvisible ? 'pulse.quiet.invisibleMessage' : 'pulse.quiet.message')}
      />
      <View className="gap-3 px-5">
        {isButtonFirst && shareButton}
        <NearbyAlertSwitch />
        <PostedNearby exceptUserIds={[...cards.map(({ card }) => card.userId), ...pendingDismissalIds]} />
        {!isButtonFirst && shareButton}
      </View>
    </View>
  );
}
