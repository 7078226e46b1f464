import { useTranslation } from 'react-i18next';
import { usePasskeyAction } from '../../hooks/auth/usePasskeyAction';
import { arePasskeysSupported, signInWithPasskey } from '../../services/auth/passkeys';
import { Banner, Button } from '../shared';

export function PasskeySignInButton() {
  const { t } = useTranslation();
  const { run, isPending, errorText } = usePasskeyAction(signInWithPasskey);

  if (!arePasskeysSupported()) return null;
  return (
    <>
      <Button
        label={t('auth.passkeys.signIn')}
        icon="finger-print"
        variant="onHeroMuted"
        isLoading={isPending}
        onPress={run}
      />
      {errorText !== null && <Banner variant="error" title={errorText} />}
    </>
  );
}
