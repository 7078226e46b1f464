import { getEffectiveSettings, PAID_SETTING_FEATURES, type PaidSettings } from '@nearlight/common';
import { useState } from 'react';
import { SessionEndedError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { getErrorText } from '../../core/errorText';
import { showToast } from '../../core/toastStore';
import { openStore } from '../../navigation/openStore';
import { useSessionStore } from '../../stores/account/sessionStore';
import { useHasFeature, useProfile, useUser } from '../account/useSession';
import { useNowSelector } from '../shared/useNow';

/** One paid setting. `value` changes only once the server has stored it, so it never overstates the user's privacy. */
export function usePaidSetting<Field extends keyof PaidSettings>(field: Field) {
  const user = useUser();
  const profile = useProfile();
  const feature = PAID_SETTING_FEATURES[field];
  const isLocked = !useHasFeature(feature);
  const value = useNowSelector((now) => getEffectiveSettings(profile, user, now)[field]);
  const [pendingChange, setPendingChange] = useState<{ value: PaidSettings[Field] } | null>(null);

  async function saveValue(newValue: PaidSettings[Field]) {
    const changes = { [field]: newValue };
    setPendingChange({ value: newValue });
    try {
      await callApi('updatePaidSettings', changes);
      useSessionStore.setState((state) => ({ profile: state.profile && { ...state.profile, ...changes } }));
    } catch (error) {
      if (!(error instanceof SessionEndedError)) showToast(getErrorText(error), { tone: 'error' });
    }
    setPendingChange(null);
  }

  return {
    value,
    pendingChange,
    isLocked,
    /** Opens the Store on the feature when it is locked. */
    setValue(newValue: PaidSettings[Field]): void {
      if (isLocked) openStore(feature);
      else if (pendingChange === null) void saveValue(newValue);
    },
  };
}
