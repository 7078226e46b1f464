import { ApiError, hasDatingIntention, profileInputSchema, validateText, type Profile } from '@nearlight/common';
import { useState } from 'react';
import { PROFILE_TEXT_KINDS, saveProfile, type ProfileTextField } from '../../services/profile/profileRequests';
import { profileDraftSchema, type ProfileDraft } from '../../stores/profile/profileSetupStore';
import { useProfile } from '../account/useSession';
import { useAction } from '../shared/useAction';
import { getTextFieldError } from './getTextFieldError';

type ProfileEdits = Partial<ProfileDraft>;

const DRAFT_FIELDS = profileDraftSchema.keyof().options;

function selectChanges(edits: ProfileEdits, profile: Profile): ProfileEdits {
  const changedFields = DRAFT_FIELDS.filter(
    (field) => field in edits && JSON.stringify(edits[field]) !== JSON.stringify(profile[field]),
  );
  return Object.fromEntries(changedFields.map((field) => [field, edits[field]]));
}

/** Returns the top-level field that `error` rejects, or null for any other error. */
function getRejectedField(error: unknown): keyof ProfileDraft | null {
  const path = error instanceof ApiError ? error.details.field : undefined;
  return DRAFT_FIELDS.find((field) => field === path?.split('.')[0]) ?? null;
}

/** The state of the edit form. A field that was not edited follows the stored profile, and is not sent. */
export function useProfileEditor() {
  const profile = useProfile();
  const [edits, setEdits] = useState<ProfileEdits>({});
  const [savedEdits, setSavedEdits] = useState<ProfileEdits | null>(null);
  const draft: ProfileDraft = { ...profile, ...edits };
  const changes = selectChanges(edits, profile);
  const invalidFields =
    profileInputSchema
      .partial()
      .safeParse(changes)
      .error?.issues.map(({ path }) => path[0]) ?? [];

  const save = useAction(async () => {
    const [field] = invalidFields;
    if (field !== undefined) throw new ApiError('invalidRequest', 'The draft is invalid.', { field: String(field) });
    await saveProfile({ ...changes, ...(hasDatingIntention(draft) && { wasAskedDatingQuestions: true }) });
    setSavedEdits(edits);
  });
  const rejectedField = getRejectedField(save.error);

  function getTextError(field: ProfileTextField): string | null {
    const validationError = field in changes ? validateText(draft[field], PROFILE_TEXT_KINDS[field]) : null;
    if (validationError) return getTextFieldError(validationError);
    return rejectedField === field ? save.errorText : null;
  }

  function updateDraft(change: ProfileEdits) {
    setEdits((currentEdits) => ({ ...currentEdits, ...change }));
    save.clearError();
  }

  return {
    draft,
    updateDraft,
    /** False after a save if the draft changed while the request was pending. */
    isSaved: edits === savedEdits,
    hasChanges: Object.keys(changes).length > 0,
    invalidFields,
    rejectedField,
    nameError: getTextError('displayName'),
    bioError: getTextError('bio'),
    saveErrorText: save.errorText,
    isSaving: save.isPending,
    saveChanges: save.run,
  };
}
