import { useTranslation } from 'react-i18next';
import { requestPushPermission } from '../../services/notifications/pushRegistration';
import { usePushStore } from '../../stores/notifications/pushStore';
import { Banner } from '../shared';

/** Renders nothing while pushes are permitted. */
export function PushOffBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const permission = usePushStore((state) => state.permission);
  if (permission === null || permission === 'granted') return null;

  const label = t(
    permission === 'denied' ? 'notifications.permission.openSettings' : 'notifications.permission.turnOn',
  );
  return (
    <Banner
      className={className}
      icon="notifications-off-outline"
      title={t('notifications.permission.offTitle')}
      message={t('notifications.permission.offMessage')}
      action={{ label, onPress: () => void requestPushPermission() }}
    />
  );
}
