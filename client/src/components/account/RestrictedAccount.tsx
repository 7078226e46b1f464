import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/shared/useAction';
import { signOut } from '../../services/account/signOut';
import { Button, EmptyState, RowGroup, ScrollScreen } from '../shared';
import { DeleteAccountRow } from './accountRows';
import { ContactSupportRow } from './linkRows';

/** The screen of an account that cannot use the app, with the actions that remain open to it. */
export function RestrictedAccount(props: ComponentProps<typeof EmptyState>) {
  const { t } = useTranslation();
  const { run, isPending } = useAction(signOut);

  return (
    <ScrollScreen
      footer={<Button label={t('account.signOut.action')} variant="secondary" isLoading={isPending} onPress={run} />}
    >
      <View className="-mx-5 grow">
        <EmptyState {...props} />
      </View>
      <RowGroup>
        <ContactSupportRow />
        <DeleteAccountRow />
      </RowGroup>
    </ScrollScreen>
  );
}
