import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BlockedUser } from '../../hooks/moderation/useBlockedUsers';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { formatDate } from '../../locales/format';
import { Avatar, Button, Card, Text } from '../shared';

interface BlockedUserRowProps {
  blockedUser: BlockedUser;
  onUnblock: (blockedUser: BlockedUser) => void;
}

export function BlockedUserRow({ blockedUser, onUnblock }: BlockedUserRowProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const { userId, blockedAt } = blockedUser;
  const name = blockedUser.name ?? t('moderation.blockedList.unknownName');

  return (
    <Card className="mx-5 mb-3 flex-row flex-wrap items-center gap-3">
      {/* A long name wraps beside the button. In a narrow window, the button wraps instead and fills its row. */}
      <View className={`shrink grow-[100] flex-row items-center gap-3 ${isNarrow ? '' : 'basis-0'}`}>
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
          className="grow"
          onPress={() => onUnblock(blockedUser)}
        />
      )}
    </Card>
  );
}
