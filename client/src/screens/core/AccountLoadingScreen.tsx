import { SECOND_MS } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSignOutButton } from '../../components/account/useSignOutButton';
import { EmptyState, ScrollScreen } from '../../components/shared';
import { useColors } from '../../hooks/shared/useColors';
import { useIsOffline } from '../../hooks/shared/useDevice';

const LOADING_TIMEOUT_MS = 20 * SECOND_MS;

/** Shown after sign-in until the account's documents arrive. Later launches start from the saved copy. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const signOutButton = useSignOutButton();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOffline && !hasTimedOut) {
    return (
      <View className="flex-1 items-center justify-center bg-background">
        <ActivityIndicator aria-label={t('core.accountLoading.label')} size="large" color={colors.primary} />
      </View>
    );
  }
  return (
    <ScrollScreen>
      <EmptyState
        illustration="offline"
        title={t('core.accountLoading.title')}
        message={t('core.accountLoading.body')}
        secondaryAction={signOutButton.buttonProps}
      />
      {signOutButton.sheet}
    </ScrollScreen>
  );
}
