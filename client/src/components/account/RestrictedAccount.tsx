import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, RowGroup, ScrollScreen } from '../shared';
import { DeleteAccountRow } from './accountRows';
import { ContactSupportRow } from './linkRows';
import { useSignOutButton } from './useSignOutButton';

/** The screen of an account that cannot use the app, with the actions that remain open to it. */
export function RestrictedAccount(props: ComponentProps<typeof EmptyState>) {
  const { buttonProps, sheet } = useSignOutButton();

  return (
    <ScrollScreen footer={<Button {...buttonProps} variant="secondary" />}>
      <View className="-mx-5 grow">
        <EmptyState {...props} />
      </View>
      <RowGroup>
        <ContactSupportRow />
        <DeleteAccountRow />
      </RowGroup>
      {sheet}
    </ScrollScreen>
  );
}
