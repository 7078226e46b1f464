import { emailAddressSchema, signInCodeSchema, type Locale } from '@nearlight/common';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { PUBLIC_TEXT } from '../../constants/publicText';
import { useSubmit } from '../../hooks/useSubmit';
import { getErrorText } from '../../services/errorText';
import { requestSignInCode, signInWithCode } from '../../services/signIn';
import { Button } from '../shared/Button';
import { FieldError, TextField } from '../shared/TextField';

interface CodeSignInFormProps {
  locale: Locale;
  submitButton: Pick<ComponentProps<typeof Button>, 'label' | 'variant'>;
  /** Further fields of the second step. */
  children?: ReactNode;
  /** Returns false to cancel the submission. */
  validateChildren?: () => boolean;
  /** Replaces the plain sign-in. */
  onSubmit?: typeof signInWithCode;
}

function EmailStep({
  locale,
  initialEmail,
  onSent,
}: {
  locale: Locale;
  initialEmail: string;
  onSent: (email: string) => void;
}) {
  const text = PUBLIC_TEXT[locale].signIn;
  const [typedEmail, setTypedEmail] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);
  const { handleSubmit, isPending, error } = useSubmit(async () => {
    const { data: email } = emailAddressSchema.safeParse(typedEmail);
    setIsInvalid(email === undefined);
    if (email === undefined) return;
    await requestSignInCode(email, locale);
    onSent(email);
  });
  const requestErrorText = error === undefined ? undefined : getErrorText(error, locale);

  return (
    <form noValidate onSubmit={handleSubmit} className="flex flex-col gap-4">
      <TextField
        label={text.emailLabel}
        inputMode="email"
        autoComplete="email"
        value={typedEmail}
        onChange={setTypedEmail}
        error={isInvalid ? text.emailInvalid : requestErrorText}
      />
      <Button type="submit" size="large" label={text.sendCode} isLoading={isPending} />
    </form>
  );
}

function CodeStep({
  locale,
  email,
  submitButton,
  children,
  validateChildren = () => true,
  onSubmit = signInWithCode,
  onStartOver,
}: CodeSignInFormProps & { email: string; onStartOver: () => void }) {
  const text = PUBLIC_TEXT[locale].signIn;
  const [requestId] = useState(() => crypto.randomUUID());
  const [code, setCode] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const { handleSubmit, isPending, error } = useSubmit(async () => {
    const isCodeValid = signInCodeSchema.safeParse(code).success;
    setIsInvalid(!isCodeValid);
    if (!validateChildren() || !isCodeValid) return;
    await onSubmit({ email, code }, requestId);
  });

  return (
    <form noValidate onSubmit={handleSubmit} className="flex flex-col gap-4">
      <p className="text-textMuted">
        {text.codeSent} <strong className="user-text font-semibold text-text">{email}</strong>
      </p>
      <TextField
        label={text.codeLabel}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        className="!text-xl font-semibold tracking-[0.3em]"
        value={code}
        onChange={setCode}
        error={isInvalid ? text.codeInvalid : undefined}
      />
      {children}
      <FieldError message={error === undefined ? undefined : getErrorText(error, locale)} />
      <Button type="submit" size="large" isLoading={isPending} {...submitButton} />
      <Button variant="ghost" label={text.startOver} onClick={onStartOver} />
    </form>
  );
}

export function CodeSignInForm(props: CodeSignInFormProps) {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep {...props} email={email} onStartOver={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      locale={props.locale}
      initialEmail={email}
      onSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
    />
  );
}
