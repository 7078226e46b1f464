import { emailAddressSchema } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, QuestionScreen, StackHeader, TextField } from '../../components/shared';
import { useAction } from '../../hooks/shared/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { requestSignInCode } from '../../services/auth/emailSignIn';
import { usePendingSignInStore } from '../../stores/auth/pendingSignInStore';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>) {
  const { t } = useTranslation();
  const [input, setInput] = useState(() => usePendingSignInStore.getState().pendingSignIn?.email ?? '');
  const [isInvalid, setIsInvalid] = useState(false);
  const request = useAction(async (email: string) => {
    await requestSignInCode(email);
    if (navigation.isFocused()) navigation.navigate('SignInCode', { email });
  });

  function changeInput(text: string) {
    setInput(text);
    setIsInvalid(false);
    request.clearError();
  }

  function submitEmail() {
    const email = emailAddressSchema.safeParse(input).data;
    if (email === undefined) setIsInvalid(true);
    else request.run(email);
  }

  return (
    <QuestionScreen
      header={<StackHeader />}
      illustration="mail"
      title={t('auth.email.title')}
      subtitle={t('auth.email.subtitle')}
      footer={
        <Button
          label={t(request.error ? 'shared.retry' : 'auth.email.send')}
          isLoading={request.isPending}
          isDisabled={input.trim() === ''}
          onPress={submitEmail}
        />
      }
    >
      <TextField
        autoFocus={navigation.isFocused()}
        label={t('auth.email.label')}
        icon="mail-outline"
        placeholder={t('auth.email.placeholder')}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={submitEmail}
        error={isInvalid ? t('auth.email.invalid') : request.errorText}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Note icon="lock-closed-outline" text={t('auth.email.note')} />
    </QuestionScreen>
  );
}
