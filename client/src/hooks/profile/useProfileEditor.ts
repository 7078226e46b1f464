import { ApiError, profileInputSchema, validateText } from '@nearlight/common';
import { useState } from 'react';
import { callApi } from '../../core/callApi';
import { getErrorText, getRejectionText } from '../../core/errorText';
import { profileDraftSchema, type ProfileDraft } from '../../stores/profile/profileSetupStore';
import { useProfile } from '../account/useSession';
import { useAction } from '../shared/useAction';

/** The state of the edit form: a draft of the profile, its errors, and the save request. */
export function useProfileEditor() {
  const profile = useProfile();
  const [initialDraft] = useState(() => profileDraftSchema.parse(profile));
  const [draft, setDraft] = useState(initialDraft);
  const [savedDraft, setSavedDraft] = useState<ProfileDraft | null>(null);
  const save = useAction(async () => {
    await callApi('saveProfile', draft);
    setSavedDraft(draft);
  });
  const invalidFields = profileInputSchema.safeParse(draft).error?.issues.map(({ path }) => path[0]) ?? [];
  const rejectedField = save.error instanceof ApiError ? save.error.details.field : undefined;
  const isTextRejected = rejectedField === 'displayName' || rejectedField === 'bio';

  function getTextError(field: 'displayName' | 'bio'): string | null {
    const textError = validateText(draft[field], field === 'bio' ? 'bio' : 'name');
    if (textError) return getRejectionText(textError);
    return rejectedField === field ? getErrorText(save.error) : null;
  }

  function updateDraft(change: Partial<ProfileDraft>) {
    setDraft((currentDraft) => ({ ...currentDraft, ...change }));
    save.clearError();
  }

  return {
    draft,
    updateDraft,
    /** False after a save if the draft changed while the request was pending. */
    isSaved: draft === savedDraft,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(savedDraft ?? initialDraft),
    invalidFields,
    nameError: getTextError('displayName'),
    bioError: getTextError('bio'),
    formError: save.error && !isTextRejected ? getErrorText(save.error) : null,
    isSaving: save.isPending,
    saveProfile: save.run,
  };
}
