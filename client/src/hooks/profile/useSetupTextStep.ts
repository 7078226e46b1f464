import { ApiError } from '@nearlight/common';
import { checkProfileText, PROFILE_TEXT_KINDS, type ProfileTextField } from '../../services/profile/profileRequests';
import { moveSetupStep, updateSetupDraft, useProfileSetupStore } from '../../stores/profile/profileSetupStore';
import { useAction } from '../shared/useAction';
import { getTextFieldError } from './getTextFieldError';

/** Has the server moderate the text of a setup step before setup continues. */
export function useSetupTextStep(field: ProfileTextField) {
  const text = useProfileSetupStore(({ draft }) => draft[field]);
  const check = useAction(async (submittedText: string) => {
    updateSetupDraft({ [field]: submittedText });
    await checkProfileText(field, submittedText);
    // The user can go back or keep typing while the request is pending.
    const { step, draft } = useProfileSetupStore.getState();
    if (step === PROFILE_TEXT_KINDS[field] && draft[field] === submittedText) moveSetupStep(1);
  });

  function changeText(nextText: string) {
    updateSetupDraft({ [field]: nextText });
    check.clearError();
  }

  const { error } = check;
  return {
    text,
    changeText,
    errorText:
      error instanceof ApiError ? getTextFieldError({ reason: error.reason, ...error.details }) : check.errorText,
    isChecking: check.isPending,
    submitText: check.run,
  };
}
