import { DELETION_CONFIRMATION, deletionConfirmationSchema } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadDataRow } from '../../components/account/accountRows';
import { LegalLink } from '../../components/account/LegalLink';
import {
  Banner,
  Button,
  Card,
  FieldError,
  Note,
  RowGroup,
  ScrollScreen,
  StackHeader,
  Text,
  TextField,
} from '../../components/shared';
import { useAction } from '../../hooks/shared/useAction';
import { deleteAccount } from '../../services/account/deleteAccount';

const CONSEQUENCES = [
  { id: 'hidden', icon: 'eye-off-outline' },
  { id: 'erased', icon: 'trash-outline' },
  { id: 'balance', icon: 'flash-outline' },
  { id: 'retained', icon: 'shield-checkmark-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState('');
  const { run, isPending, errorText } = useAction(() => deleteAccount(confirmation));

  return (
    <ScrollScreen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={
        <>
          {errorText !== null && <FieldError message={errorText} />}
          <Button
            label={t('account.deletion.action')}
            variant="danger"
            isDisabled={!deletionConfirmationSchema.safeParse(confirmation).success}
            isLoading={isPending}
            onPress={run}
          />
        </>
      }
    >
      <Card className="gap-2.5">
        <Text role="heading" variant="quote">
          {t('account.deletion.heading')}
        </Text>
        {CONSEQUENCES.map(({ id, icon }) => (
          <Note key={id} icon={icon} text={t(`account.deletion.consequences.${id}`)} />
        ))}
        <LegalLink name="privacy" label={t('account.deletion.readPrivacy')} />
      </Card>
      <Banner
        variant="error"
        icon="card-outline"
        title={t('account.deletion.subscriptionTitle')}
        message={t('account.deletion.subscriptionMessage')}
      />
      <RowGroup>
        <DownloadDataRow />
      </RowGroup>
      <TextField
        label={t('account.deletion.confirmLabel', { word: DELETION_CONFIRMATION })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        className="mt-1"
      />
    </ScrollScreen>
  );
}
