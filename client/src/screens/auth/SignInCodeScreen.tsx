import { MINUTE_MS, SECOND_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeInput } from '../../components/auth/CodeInput';
import { Button, FieldError, Note, QuestionScreen, StackHeader } from '../../components/shared';
import { hasErrorReason } from '../../core/apiErrors';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { useAction } from '../../hooks/shared/useAction';
import { useCountdown } from '../../hooks/shared/useCountdown';
import type { ScreenProps } from '../../navigation/routes';
import { requestSignInCode, signInWithCode } from '../../services/auth/emailSignIn';
import { savePendingSignIn } from '../../stores/auth/pendingSignInStore';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_MS);
  const signIn = useAction((enteredCode: string) => signInWithCode(email, enteredCode));
  const resend = useAction(async () => {
    signIn.clearError();
    await requestSignInCode(email);
    setCode('');
    restartCountdown();
    showToast(t('auth.code.resent'), { icon: 'mail' });
  });
  const error = signIn.error ?? resend.error;
  const needsNewCode = hasErrorReason(signIn.error, 'codeExpired', 'codeAttemptsExceeded');
  const isCodeRejected = needsNewCode || hasErrorReason(signIn.error, 'codeInvalid');
  const isWaitingToResend = remainingSeconds > 0 && !needsNewCode;

  useEffect(() => navigation.addListener('beforeRemove', () => void savePendingSignIn(null)), [navigation]);

  function changeCode(nextCode: string) {
    // The pending request's error would otherwise be shown for a different code.
    if (nextCode === code || signIn.isPending) return;
    setCode(nextCode);
    signIn.clearError();
    resend.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.run(nextCode);
  }

  return (
    <QuestionScreen
      header={<StackHeader />}
      illustration="mail"
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      footer={
        <Button
          label={t(signIn.error && !isCodeRejected ? 'shared.retry' : 'auth.code.signIn')}
          isLoading={signIn.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH || isCodeRejected}
          onPress={() => signIn.run(code)}
        />
      }
    >
      <CodeInput code={code} onChangeCode={changeCode} hasError={signIn.error !== null} />
      {error ? <FieldError message={getErrorText(error)} /> : null}
      <Note icon="time-outline" text={t('auth.code.note', { minutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS })} />
      <Button
        label={isWaitingToResend ? t('auth.code.resendIn', { seconds: remainingSeconds }) : t('auth.code.resend')}
        icon="refresh"
        variant={isWaitingToResend ? 'neutral' : 'secondary'}
        size="small"
        className="self-start"
        isDisabled={isWaitingToResend}
        isLoading={resend.isPending}
        onPress={resend.run}
      />
    </QuestionScreen>
  );
}
