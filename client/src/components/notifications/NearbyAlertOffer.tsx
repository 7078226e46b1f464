import { NEARBY_ALERTS_PER_DAY } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast } from '../../core/toastStore';
import { setNotificationKindEnabled } from '../../services/notifications/setNotificationKindEnabled';
import { Button, Card, IconTile, Text } from '../shared';

/** Either answer is stored, so the offer is made once. */
export function NearbyAlertOffer({ className = '' }: { className?: string }) {
  const { t } = useTranslation();

  function acceptOffer() {
    setNotificationKindEnabled('nearby', true);
    showToast(t('notifications.nearbyOffer.accepted'), { icon: 'radio-outline' });
  }

  return (
    <Card className={`gap-3 ${className}`}>
      <View className="flex-row items-center gap-3">
        <IconTile icon="radio-outline" tone="info" size={46} />
        <Text role="heading" weight="bold" className="flex-1">
          {t('notifications.nearbyOffer.title')}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {t('notifications.nearbyOffer.message', { limit: NEARBY_ALERTS_PER_DAY })}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          size="small"
          variant="ghost"
          label={t('notifications.nearbyOffer.decline')}
          onPress={() => setNotificationKindEnabled('nearby', false)}
        />
        <Button size="small" variant="secondary" label={t('notifications.nearbyOffer.accept')} onPress={acceptOffer} />
      </View>
    </Card>
  );
}
