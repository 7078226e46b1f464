import { useTranslation } from 'react-i18next';
import { playHaptic, showToast } from '../components/shared';
import { PasskeyError } from '../services/auth/PasskeyClient';
import { registerPasskey } from '../services/auth/passkeys';
import { useAction } from './useAction';

/** Tracks an action that shows the system's passkey prompt. Cancelling the prompt is not an error. */
export function usePasskeyAction(action: () => Promise<void>) {
  const { t } = useTranslation();
  const { run, isPending, error, errorText } = useAction(action);

  function getFailureText(): string | null {
    if (!(error instanceof PasskeyError)) return errorText;
    return error.failure === 'cancelled' ? null : t(`auth.passkeys.failures.${error.failure}`);
  }

  return { run, isPending, errorText: getFailureText() };
}

export function usePasskeyRegistration() {
  const { t } = useTranslation();
  return usePasskeyAction(async () => {
    await registerPasskey();
    playHaptic('success');
    showToast(t('auth.passkeys.added'), { icon: 'finger-print' });
  });
}
