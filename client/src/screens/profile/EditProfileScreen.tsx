import { INTEREST_COUNT_LIMITS } from '@nearlight/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IntentionPicker } from '../../components/profile/IntentionPicker';
import { InterestPicker } from '../../components/profile/InterestPicker';
import { LanguagePicker } from '../../components/profile/LanguagePicker';
import { BioField, NameField } from '../../components/profile/profileTextFields';
import { TraitEditor } from '../../components/profile/TraitEditor';
import { IntentionTags, InterestTags, LanguageTags } from '../../components/profile/traitTags';
import { Button, DiscardChangesGuard, FieldError, ScrollScreen, StackHeader } from '../../components/shared';
import { showToast } from '../../core/toastStore';
import { useProfileEditor } from '../../hooks/profile/useProfileEditor';
import type { ScreenProps } from '../../navigation/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const editor = useProfileEditor();
  const { draft, updateDraft, invalidFields, isSaved } = editor;

  // Runs after the render that releases DiscardChangesGuard.
  useEffect(() => {
    if (!isSaved) return;
    showToast(t('profile.edit.saved'));
    navigation.goBack();
  }, [isSaved, navigation, t]);

  return (
    <ScrollScreen
      header={<StackHeader title={t('profile.edit.title')} />}
      footer={
        <>
          {editor.formError !== null && <FieldError message={editor.formError} />}
          <Button
            label={t('profile.edit.save')}
            isDisabled={!editor.hasChanges || invalidFields.length > 0}
            isLoading={editor.isSaving}
            onPress={editor.saveProfile}
          />
        </>
      }
    >
      <NameField
        value={draft.displayName}
        onChangeText={(displayName) => updateDraft({ displayName })}
        error={editor.nameError}
      />
      <BioField value={draft.bio} onChangeText={(bio) => updateDraft({ bio })} error={editor.bioError} />
      <TraitEditor
        title={t('profile.fields.interests')}
        requirement={t('profile.edit.interestRequirement', INTEREST_COUNT_LIMITS)}
        isValid={!invalidFields.includes('interests')}
        picker={<InterestPicker interests={draft.interests} onChange={(interests) => updateDraft({ interests })} />}
      >
        <InterestTags interests={draft.interests} />
      </TraitEditor>
      <TraitEditor
        title={t('profile.fields.intentions')}
        requirement={t('profile.edit.atLeastOne')}
        isValid={!invalidFields.includes('intentions')}
        picker={
          <IntentionPicker intentions={draft.intentions} onChange={(intentions) => updateDraft({ intentions })} />
        }
      >
        <IntentionTags intentions={draft.intentions} />
      </TraitEditor>
      <TraitEditor
        title={t('profile.fields.languages')}
        requirement={t('profile.edit.atLeastOne')}
        isValid={!invalidFields.includes('languages')}
        picker={<LanguagePicker languages={draft.languages} onChange={(languages) => updateDraft({ languages })} />}
      >
        <LanguageTags languages={draft.languages} />
      </TraitEditor>
      <DiscardChangesGuard hasChanges={editor.hasChanges && !isSaved} />
    </ScrollScreen>
  );
}
