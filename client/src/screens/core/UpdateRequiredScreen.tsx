import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState, ScrollScreen, Text } from '../../components/shared';
import { APP_VERSION } from '../../core/appVersion';
import { useAuthStore } from '../../core/authStore';
import { openStorePage } from '../../services/account/openStorePage';

/** Replaces the whole navigator. It offers no sign-out, which would discard the outboxes and drafts. */
export function UpdateRequiredScreen() {
  const { t } = useTranslation();
  const isSignedIn = useAuthStore(({ userId }) => userId !== null);

  return (
    <ScrollScreen>
      <EmptyState
        illustration="update"
        title={t('core.update.title')}
        message={t(isSignedIn ? 'core.update.body' : 'core.update.signedOutBody')}
        action={{
          label: t(Platform.OS === 'android' ? 'core.update.openGooglePlay' : 'core.update.openAppStore'),
          icon: 'download-outline',
          onPress: openStorePage,
        }}
      />
      <Text variant="caption" color="textMuted" className="pb-4 text-center">
        {t('core.update.installedVersion', { version: APP_VERSION })}
      </Text>
    </ScrollScreen>
  );
}
