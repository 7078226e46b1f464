import type { AppNotification } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationTime } from '../../hooks/notifications/useNotificationText';
import { openNotification } from '../../services/notifications/openNotification';
import { Card, IconTile, Text } from '../shared';
import { KIND_ICONS } from './kindIcons';

/** A notification that no other user caused: a moderator's decision, or a kind that this version does not know. */
export function SystemNotificationRow({ notification, isNew }: { notification: AppNotification; isNew: boolean }) {
  const { t } = useTranslation();
  const time = useNotificationTime(notification);
  const kind = notification.kind === 'momentHidden' ? 'momentHidden' : 'unknown';

  return (
    <Card
      variant={isNew ? 'raised' : 'muted'}
      onPress={kind === 'unknown' ? undefined : () => openNotification(notification)}
      className="flex-row gap-3"
    >
      <IconTile icon={KIND_ICONS[kind]} tone="info" size={46} />
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="label" weight="medium">
          {t(`notifications.system.${kind}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </View>
    </Card>
  );
}
