import { useTranslation } from 'react-i18next';
import type { BlockedUser } from '../../hooks/useBlockedUsers';
import { formatDate } from '../../locales/format';
import { Avatar, Button, Card, ListRow } from '../shared';

interface BlockedUserRowProps {
  blockedUser: BlockedUser;
  onUnblock: (blockedUser: BlockedUser) => void;
}

export function BlockedUserRow({ blockedUser, onUnblock }: BlockedUserRowProps) {
  const { t } = useTranslation();
  const { userId, blockedAt } = blockedUser;
  const name = blockedUser.name ?? t('moderation.blockedList.unknownName');

  return (
    <Card hasPadding={false} className="mx-5 mb-3 py-1">
      <ListRow
        leading={<Avatar user={{ userId, displayName: name }} size={44} />}
        title={name}
        subtitle={
          blockedAt === null ? t('moderation.blockedList.queued') : formatDate(blockedAt, { dateStyle: 'medium' })
        }
        trailing={
          blockedAt !== null && (
            <Button
              size="small"
              variant="secondary"
              label={t('moderation.blockedList.unblock')}
              accessibilityLabel={t('moderation.blockedList.unblockName', { name })}
              onPress={() => onUnblock(blockedUser)}
            />
          )
        }
      />
    </Card>
  );
}
