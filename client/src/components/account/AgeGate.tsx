import { calculateAge } from '@nearlight/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getDeviceDate } from '../../core/timeZone';
import { useAction } from '../../hooks/shared/useAction';
import { useNowSelector } from '../../hooks/shared/useNow';
import { formatDate } from '../../locales/format';
import { submitBirthDate } from '../../services/account/submitBirthDate';
import { Button, ConfirmSheet, FieldError, Note, QuestionScreen } from '../shared';
import { BirthDateFields } from './BirthDateFields';
import { parseBirthDateParts, type BirthDateParts } from './birthDateInput';

/** The user document's listener replaces this screen once the birth date is stored. */
export function AgeGate({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const [parts, setParts] = useState<BirthDateParts>({ day: '', month: '', year: '' });
  const [isConfirming, setIsConfirming] = useState(false);
  const currentDate = useNowSelector(getDeviceDate);
  const input = parseBirthDateParts(parts, currentDate);
  const submit = useAction(submitBirthDate);

  function openConfirmation() {
    Keyboard.dismiss();
    submit.clearError();
    setIsConfirming(true);
  }

  return (
    <QuestionScreen
      header={header}
      illustration="birthday"
      title={t('account.ageGate.title')}
      subtitle={t('account.ageGate.subtitle')}
      footer={<Button label={t('shared.continue')} isDisabled={input.status !== 'valid'} onPress={openConfirmation} />}
    >
      <BirthDateFields parts={parts} onChangeParts={setParts} />
      {input.status === 'invalid' && <FieldError message={t(`errors.${input.error}`)} />}
      {!isConfirming && submit.errorText !== null && <FieldError message={submit.errorText} />}
      {input.status === 'incomplete' && <Note icon="calendar-outline" text={t('account.ageGate.incomplete')} />}
      <Note icon="lock-closed-outline" text={t('account.ageGate.note')} />
      {input.status === 'valid' && (
        <ConfirmSheet
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('account.ageGate.confirmTitle', { age: calculateAge(input.birthDate, currentDate) })}
          message={t('account.ageGate.confirmMessage', {
            date: formatDate(Date.parse(input.birthDate), { dateStyle: 'long', timeZone: 'UTC' }),
          })}
          confirmLabel={t('account.ageGate.confirm')}
          cancelLabel={t('account.ageGate.change')}
          isLoading={submit.isPending}
          error={submit.errorText}
          onConfirm={() => submit.run(input.birthDate)}
        />
      )}
    </QuestionScreen>
  );
}
