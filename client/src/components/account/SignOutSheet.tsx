import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '../../hooks/account/useUnsentCount';
import { useAction } from '../../hooks/shared/useAction';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { endPresenceAndSignOut, sendUnsentItems } from '../../services/account/signOut';
import { useSessionStore } from '../../stores/account/sessionStore';
import { ConfirmSheet } from '../shared';
import { UnsentItemsBanner } from './UnsentItemsBanner';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** What signing out discards. */
  message: string;
  children?: ReactNode;
}

/** Sends the unsent items before it signs out. It discards one only while its banner says so. */
export function SignOutSheet({ children, ...props }: SignOutSheetProps) {
  const { isVisible } = props;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Only an active account's outboxes run.
  const isActive = useSessionStore(({ user }) => user?.status === 'active');
  const hasUnsentItems = useUnsentCount() > 0;
  const [hasSendingFailed, setHasSendingFailed] = useState(false);
  if (hasSendingFailed && !isVisible) setHasSendingFailed(false);
  const canSend = isActive && !isOffline && !hasSendingFailed;

  const isVisibleRef = useRef(isVisible);
  useEffect(() => {
    isVisibleRef.current = isVisible;
  }, [isVisible]);

  const { run, isPending, errorText } = useAction(async () => {
    if (canSend && !(await sendUnsentItems())) return setHasSendingFailed(true);
    if (isVisibleRef.current) await endPresenceAndSignOut();
  });

  return (
    <ConfirmSheet
      {...props}
      title={t('account.signOut.title')}
      confirmLabel={t(hasSendingFailed && hasUnsentItems ? 'account.signOut.anyway' : 'account.signOut.action')}
      isLoading={isPending}
      error={errorText}
      onConfirm={run}
    >
      <UnsentItemsBanner canSend={canSend} />
      {children}
    </ConfirmSheet>
  );
}
