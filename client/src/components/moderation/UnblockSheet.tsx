import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toastStore';
import type { BlockedUser } from '../../hooks/moderation/useBlockedUsers';
import { useAction } from '../../hooks/shared/useAction';
import { unblockUser } from '../../services/moderation/blocking';
import { ConfirmSheet } from '../shared';

interface UnblockSheetProps {
  blockedUser: BlockedUser;
  onClose: () => void;
}

export function UnblockSheet({ blockedUser, onClose }: UnblockSheetProps) {
  const { t } = useTranslation();
  const name = blockedUser.name ?? t('moderation.unknownName');
  const { run, isPending, errorText } = useAction(async () => {
    await unblockUser(blockedUser.userId);
    onClose();
    showToast(t('moderation.blockedList.unblocked', { name }));
  });

  return (
    <ConfirmSheet
      isVisible
      title={t('moderation.blockedList.confirmTitle', { name })}
      message={t('moderation.blockedList.confirmMessage')}
      confirmLabel={t('moderation.blockedList.unblock')}
      isLoading={isPending}
      error={errorText}
      onConfirm={run}
      onClose={onClose}
    />
  );
}
