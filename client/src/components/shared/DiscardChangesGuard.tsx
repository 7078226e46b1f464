import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** While hasChanges is true, asks before the screen is left by any button or gesture. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction !== null) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('shared.discard.title')}
      message={t('shared.discard.message')}
      confirmLabel={t('shared.discard.confirm')}
      cancelLabel={t('shared.discard.cancel')}
      onConfirm={discardChanges}
    />
  );
}
