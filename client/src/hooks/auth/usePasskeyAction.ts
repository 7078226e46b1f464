import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../core/haptics';
import { showToast } from '../../core/toastStore';
import { PasskeyError } from '../../services/auth/PasskeyClient';
import { registerPasskey } from '../../services/auth/passkeys';
import { useAction } from '../shared/useAction';

function ignoreCancellation(error: unknown): void {
  if (!(error instanceof PasskeyError && error.failure === 'cancelled')) throw error;
}

/** Tracks an action that shows the system's passkey prompt. Cancelling the prompt is not an error. */
export function usePasskeyAction(action: () => Promise<void>) {
  const { t } = useTranslation();
  const { run, isPending, error, errorText } = useAction(() => action().catch(ignoreCancellation));
  const failureText =
    error instanceof PasskeyError && error.failure !== 'cancelled'
      ? t(`auth.passkeys.failures.${error.failure}`)
      : null;
  return { run, isPending, errorText: failureText ?? errorText };
}

export function usePasskeyRegistration() {
  const { t } = useTranslation();
  return usePasskeyAction(async () => {
    await registerPasskey();
    playHaptic('success');
    showToast(t('auth.passkeys.added'), { icon: 'finger-print' });
  });
}
