import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollScreen } from '../../components/shared';
import { useAuthStore } from '../../core/authStore';
import { useAction } from '../../hooks/shared/useAction';
import { signOut } from '../../services/account/signOut';

/** Replaces the whole navigator after a render error. Signing out also clears saved data that keeps causing one. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const isSignedIn = useAuthStore(({ userId }) => userId !== null);
  const signOutAction = useAction(signOut);

  return (
    <ScrollScreen>
      <EmptyState
        illustration="error"
        title={t('core.recovery.title')}
        message={t('core.recovery.body')}
        action={{ label: t('core.recovery.restart'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
        secondaryAction={
          isSignedIn
            ? { label: t('account.signOut.action'), isLoading: signOutAction.isPending, onPress: signOutAction.run }
            : undefined
        }
      />
    </ScrollScreen>
  );
}
