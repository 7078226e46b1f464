import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/shared/useAction';
import { endPresenceAndSignOut } from '../../services/account/signOut';
import { ConfirmSheet } from '../shared';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** What signing out discards. */
  message: string;
  children?: ReactNode;
}

export function SignOutSheet(props: SignOutSheetProps) {
  const { t } = useTranslation();
  const { run, isPending, errorText } = useAction(endPresenceAndSignOut);

  return (
    <ConfirmSheet
      {...props}
      title={t('account.signOut.title')}
      confirmLabel={t('account.signOut.action')}
      isLoading={isPending}
      error={errorText}
      onConfirm={run}
    />
  );
}
