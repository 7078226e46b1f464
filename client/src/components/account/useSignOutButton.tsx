import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnsentItems } from '../../core/outboxRegistry';
import { useAction } from '../../hooks/shared/useAction';
import { signOut } from '../../services/account/signOut';
import { SignOutSheet } from './SignOutSheet';

/** A button that signs out at once, unless that would lose unsent items. Render `sheet` beside it. */
export function useSignOutButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isPending } = useAction(signOut);

  return {
    buttonProps: {
      label: t('account.signOut.action'),
      isLoading: isPending,
      onPress: () => (countUnsentItems() > 0 ? setIsConfirming(true) : run()),
    },
    sheet: (
      <SignOutSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        message={t('account.signOut.message')}
      />
    ),
  };
}
