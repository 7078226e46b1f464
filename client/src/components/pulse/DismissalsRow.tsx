import { DAY_MS, DISMISSAL_DURATION_MS } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toastStore';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { clearDismissals } from '../../services/pulse/dismissals';
import { ConfirmSheet, ListRow } from '../shared';

/** The Settings row that undoes every "Not for me". */
export function DismissalsRow() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClearing() {
    clearDismissals();
    setIsConfirming(false);
    showToast(t(isOffline ? 'pulse.dismissal.clearQueued' : 'pulse.dismissal.cleared'), { icon: 'eye-outline' });
  }

  return (
    <>
      <ListRow
        icon="refresh-outline"
        title={t('pulse.dismissal.title')}
        subtitle={t('pulse.dismissal.rowSubtitle')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('pulse.dismissal.clearTitle')}
        message={t('pulse.dismissal.clearMessage', { dayCount: DISMISSAL_DURATION_MS / DAY_MS })}
        confirmLabel={t('pulse.dismissal.clearAction')}
        onConfirm={confirmClearing}
      />
    </>
  );
}
