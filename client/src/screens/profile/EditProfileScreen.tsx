import { hasDatingIntention, INTEREST_COUNT_LIMITS } from '@nearlight/common';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { DatingQuestions } from '../../components/profile/DatingQuestions';
import { IntentionPicker } from '../../components/profile/IntentionPicker';
import { InterestPicker } from '../../components/profile/InterestPicker';
import { LanguagePicker } from '../../components/profile/LanguagePicker';
import { BioField, NameField } from '../../components/profile/profileTextFields';
import { TraitEditor } from '../../components/profile/TraitEditor';
import { IntentionTags, InterestTags, LanguageTags } from '../../components/profile/traitTags';
import { Button, Card, DiscardChangesGuard, FieldError, ScrollScreen, StackHeader } from '../../components/shared';
import { showToast } from '../../core/toastStore';
import { useProfileEditor } from '../../hooks/profile/useProfileEditor';
import type { ScreenProps } from '../../navigation/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const editor = useProfileEditor();
  const { draft, updateDraft, invalidFields, rejectedField, isSaved } = editor;
  const nameRef = useRef<TextInput>(null);
  const bioRef = useRef<TextInput>(null);
  const footerError =
    rejectedField === null
      ? editor.saveErrorText
      : t('profile.edit.rejected', { field: t(`profile.fields.${rejectedField}`) });

  // The screen scrolls to the focused field, which shows the reason.
  useEffect(() => {
    if (rejectedField === 'displayName') nameRef.current?.focus();
    if (rejectedField === 'bio') bioRef.current?.focus();
  }, [rejectedField]);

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
          {footerError !== null && <FieldError message={footerError} />}
          <Button
            label={t('profile.edit.save')}
            isDisabled={!editor.hasChanges}
            isLoading={editor.isSaving}
            onPress={editor.saveChanges}
          />
        </>
      }
    >
      <NameField
        ref={nameRef}
        value={draft.displayName}
        onChangeText={(displayName) => updateDraft({ displayName })}
        error={editor.nameError}
      />
      <BioField ref={bioRef} value={draft.bio} onChangeText={(bio) => updateDraft({ bio })} error={editor.bioError} />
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
      {hasDatingIntention(draft) && (
        <Card>
          <DatingQuestions answers={draft} onChange={updateDraft} />
        </Card>
      )}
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
