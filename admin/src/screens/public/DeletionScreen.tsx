import { ApiError, deletionConfirmationSchema, type Operator } from '@nearlight/common';
import { useState } from 'react';
import { IoCard, IoCheckmarkCircle } from 'react-icons/io5';
import { CodeSignInForm } from '../../components/auth/CodeSignInForm';
import { PublicLayout } from '../../components/public/PublicLayout';
import { TextSection } from '../../components/public/TextSection';
import { EmptyState } from '../../components/shared/states';
import { TextField } from '../../components/shared/TextField';
import { PUBLIC_TEXT } from '../../constants/publicText';
import { callApi } from '../../services/callApi';
import { getPageLocale } from '../../services/locale';
import { getServices } from '../../services/services';
import { signInWithCode, type CodeCredentials } from '../../services/signIn';

async function deleteAccount(credentials: CodeCredentials, requestId: string, confirmation: string): Promise<void> {
  try {
    await signInWithCode({ ...credentials, requiresAccount: true }, requestId);
    await callApi('deleteAccount', { confirmation });
  } catch (error) {
    // An earlier attempt succeeded, and its response was lost.
    if (!(error instanceof ApiError && error.reason === 'accountDeleted')) throw error;
  } finally {
    await getServices().auth.signOut();
  }
}

export function DeletionScreen({ operator }: { operator: Operator }) {
  const locale = getPageLocale();
  const text = PUBLIC_TEXT[locale].deletion;
  const [confirmation, setConfirmation] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  function validateConfirmation(): boolean {
    const { success } = deletionConfirmationSchema.safeParse(confirmation);
    setIsInvalid(!success);
    return success;
  }

  return (
    <PublicLayout page="deleteAccount" title={text.title} summary={text.summary} operator={operator}>
      {isDeleted ? (
        <div role="status" className="card">
          <EmptyState icon={IoCheckmarkCircle} title={text.doneTitle} message={text.doneMessage} />
        </div>
      ) : (
        <div className="grid items-start gap-4 md:grid-cols-2">
          <div className="card flex flex-col gap-5 p-5 md:p-6">
            <TextSection heading={text.heading} bullets={text.consequences} />
            <div className="flex gap-3 rounded-button bg-secondaryContainer p-4 text-sm text-onSecondaryContainer">
              <IoCard aria-hidden size={20} className="shrink-0" />
              <p>
                <strong className="block font-bold">{text.subscriptionTitle}</strong>
                {text.subscriptionMessage}
              </p>
            </div>
          </div>
          <section className="card flex flex-col gap-4 p-5 md:p-6">
            <h2 className="font-serif text-[21px] font-normal">{text.formHeading}</h2>
            <CodeSignInForm
              locale={locale}
              submitButton={{ label: text.action, variant: 'danger' }}
              validateChildren={validateConfirmation}
              onSubmit={(credentials, requestId) =>
                deleteAccount(credentials, requestId, confirmation).then(() => setIsDeleted(true))
              }
            >
              <TextField
                label={text.confirmLabel}
                autoComplete="off"
                value={confirmation}
                onChange={setConfirmation}
                error={isInvalid ? text.confirmInvalid : undefined}
              />
            </CodeSignInForm>
          </section>
        </div>
      )}
    </PublicLayout>
  );
}
