import { isKindEnabled, NEARBY_ALERTS_PER_DAY, type ActorNotificationKind } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '../../components/notifications/kindIcons';
import { PushOffBanner } from '../../components/notifications/PushOffBanner';
import { RowGroup, ScrollScreen, StackHeader, SwitchRow } from '../../components/shared';
import { setNotificationKindEnabled } from '../../services/notifications/setNotificationKindEnabled';
import { useSessionStore } from '../../stores/account/sessionStore';

const PUSH_KINDS: ActorNotificationKind[] = ['sparkReceived', 'sparkAccepted', 'message', 'momentReply'];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const preferences = useSessionStore((state) => state.preferences);

  const renderSwitch = (kind: ActorNotificationKind) => (
    <SwitchRow
      key={kind}
      icon={KIND_ICONS[kind]}
      tone={kind === 'nearby' ? 'info' : 'primary'}
      title={t(`notifications.kinds.${kind}`)}
      value={isKindEnabled(preferences, kind)}
      onValueChange={(isEnabled) => setNotificationKindEnabled(kind, isEnabled)}
    />
  );

  return (
    <ScrollScreen header={<StackHeader title={t('notifications.settings.title')} />}>
      <PushOffBanner />
      <RowGroup title={t('notifications.settings.pushGroup')} footnote={t('notifications.settings.pushFootnote')}>
        {PUSH_KINDS.map(renderSwitch)}
      </RowGroup>
      <RowGroup
        title={t('notifications.settings.nearbyGroup')}
        footnote={t('notifications.settings.nearbyFootnote', { limit: NEARBY_ALERTS_PER_DAY })}
      >
        {renderSwitch('nearby')}
      </RowGroup>
    </ScrollScreen>
  );
}
