import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PasskeyList } from '../../components/auth/PasskeyList';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  FieldError,
  Note,
  OfflineBanner,
  ScrollScreen,
  SkeletonList,
  StackHeader,
  Text,
} from '../../components/shared';
import { getErrorText } from '../../core/errorText';
import { usePasskeyRegistration } from '../../hooks/auth/usePasskeyAction';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { useRefreshOnFocus } from '../../hooks/shared/useRefreshOnFocus';
import { arePasskeysSupported, loadPasskeys } from '../../services/auth/passkeys';
import { usePasskeyStore } from '../../stores/auth/passkeyStore';

function AddPasskeyFooter() {
  const { t } = useTranslation();
  const { run, isPending, errorText } = usePasskeyRegistration();

  if (!arePasskeysSupported()) return <Note icon="information-circle-outline" text={t('auth.passkeys.unsupported')} />;
  return (
    <>
      {errorText !== null && <FieldError message={errorText} />}
      <Button label={t('auth.passkeys.add')} icon="finger-print" isLoading={isPending} onPress={run} />
    </>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  const passkeys = usePasskeyStore((state) => state.passkeys);
  const savedAt = usePasskeyStore((state) => state.savedAt);
  const isOffline = useIsOffline();
  const [loadError, setLoadError] = useState<unknown>(null);

  const refresh = useCallback(() => {
    setLoadError(null);
    loadPasskeys().catch(setLoadError);
  }, []);
  useRefreshOnFocus(refresh);

  function renderContent() {
    if (passkeys === null && loadError !== null) {
      return <ErrorState message={getErrorText(loadError)} isOffline={isOffline} onRetry={refresh} />;
    }
    if (passkeys === null) return <SkeletonList count={2} />;
    return (
      <>
        {isOffline && <OfflineBanner savedAt={savedAt} />}
        {!isOffline && loadError !== null && (
          <Banner
            variant="error"
            title={getErrorText(loadError)}
            action={{ label: t('shared.retry'), onPress: refresh }}
          />
        )}
        {passkeys.length === 0 ? (
          <EmptyState
            illustration="passkey"
            title={t('auth.passkeys.emptyTitle')}
            message={t('auth.passkeys.explanation')}
          />
        ) : (
          <>
            <Text color="textMuted">{t('auth.passkeys.explanation')}</Text>
            <PasskeyList passkeys={passkeys} />
          </>
        )}
      </>
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('auth.passkeys.title')} />} footer={passkeys && <AddPasskeyFooter />}>
      {renderContent()}
    </ScrollScreen>
  );
}
