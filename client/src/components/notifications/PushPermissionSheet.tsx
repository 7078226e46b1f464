import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePushOfferVisibility } from '../../hooks/notifications/usePushOfferVisibility';
import { requestPushPermission } from '../../services/notifications/pushRegistration';
import { usePushHistoryStore } from '../../stores/notifications/pushStore';
import { Button, Illustration, Sheet, Text } from '../shared';

function closeOffer(): void {
  usePushHistoryStore.setState({ hasAnsweredOffer: true });
}

function acceptOffer(): void {
  closeOffer();
  void requestPushPermission();
}

/** Explains pushes before the system's prompt, which iOS shows only once. */
export function PushPermissionSheet() {
  const { t } = useTranslation();
  const { isVisible, postpone } = usePushOfferVisibility();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeOffer}
      onInterrupt={postpone}
      title={t('notifications.permission.offerTitle')}
      footer={
        <>
          <Button icon="notifications" label={t('notifications.permission.allow')} onPress={acceptOffer} />
          <Button variant="ghost" label={t('notifications.permission.notNow')} onPress={closeOffer} />
        </>
      }
    >
      <View className="items-center">
        <Illustration name="notifications" width={170} />
      </View>
      <Text color="textMuted" className="text-center">
        {t('notifications.permission.offerMessage')}
      </Text>
    </Sheet>
  );
}
