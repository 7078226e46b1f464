import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useSignOutButton } from '../../components/account/useSignOutButton';
import { EmptyState, ScrollScreen } from '../../components/shared';
import { useAuthStore } from '../../core/authStore';

/** Replaces the whole navigator after a render error. Signing out also clears saved data that keeps causing one. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const isSignedIn = useAuthStore(({ userId }) => userId !== null);
  const signOutButton = useSignOutButton();

  return (
    <ScrollScreen>
      <EmptyState
        illustration="error"
        title={t('core.recovery.title')}
        message={t('core.recovery.body')}
        action={{ label: t('core.recovery.restart'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
        secondaryAction={isSignedIn ? signOutButton.buttonProps : undefined}
      />
      {signOutButton.sheet}
    </ScrollScreen>
  );
}
