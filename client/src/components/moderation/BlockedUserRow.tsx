import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BlockedUser } from '../../hooks/moderation/useBlockedUsers';
import { formatDate } from '../../locales/format';
import { Avatar, Button, Card, Text } from '../shared';

interface BlockedUserRowProps {
  blockedUser: BlockedUser;
  onUnblock: (blockedUser: BlockedUser) => void;
}

export function BlockedUserRow({ blockedUser, onUnblock }: BlockedUserRowProps) {
  const { t } = useTranslation();
  const { userId, blockedAt } = blockedUser;
  const name = blockedUser.name ?? t('moderation.blockedList.unknownName');

  return (
    <Card className="mx-5 mb-3 flex-row flex-wrap items-center justify-end gap-3">
      <View className="shrink grow flex-row items-center gap-3">
        <Avatar user={{ userId, displayName: name }} size={44} />
        <View className="shrink">
          <Text weight="semibold">{name}</Text>
          <Text variant="caption" color="textMuted">
            {blockedAt === null ? t('moderation.blockedList.queued') : formatDate(blockedAt, { dateStyle: 'medium' })}
          </Text>
        </View>
      </View>
      {blockedAt !== null && (
        <Button
          size="small"
          variant="secondary"
          label={t('moderation.blockedList.unblock')}
          accessibilityLabel={t('moderation.blockedList.unblockName', { name })}
          onPress={() => onUnblock(blockedUser)}
        />
      )}
    </Card>
  );
}
