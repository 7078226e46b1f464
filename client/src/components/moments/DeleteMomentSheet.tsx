import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toastStore';
import { useAction } from '../../hooks/shared/useAction';
import { deleteMoment } from '../../services/moments/momentActions';
import { ConfirmSheet } from '../shared';

interface DeleteMomentSheetProps {
  momentId: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteMomentSheet({ momentId, onClose, onDeleted }: DeleteMomentSheetProps) {
  const { t } = useTranslation();
  const deletion = useAction(async () => {
    await deleteMoment(momentId);
    onClose();
    onDeleted?.();
    showToast(t('moments.own.deleted'), { icon: 'trash' });
  });

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      onClose={onClose}
      title={t('moments.own.deleteTitle')}
      message={t('moments.own.deleteMessage')}
      confirmLabel={t('moments.own.delete')}
      isLoading={deletion.isPending}
      error={deletion.errorText}
      onConfirm={deletion.run}
    />
  );
}
