import { useTranslation } from 'react-i18next';
import { assertValidText } from '../../../core/assertValidText';
import { callApi } from '../../../core/callApi';
import { useUser } from '../../../hooks/account/useSession';
import { useAction } from '../../../hooks/shared/useAction';
import { moveSetupStep, updateSetupDraft, useProfileSetupStore } from '../../../stores/profile/profileSetupStore';
import { Button, Card, Note, ProfilePreview, Text } from '../../shared';
import { BioField, NameField } from '../profileTextFields';
import { SetupStepScreen } from './SetupStepScreen';

const DRAFT_FIELDS = { name: 'displayName', bio: 'bio' } as const;
const BIO_IDEAS = ['sunday', 'topic', 'place'] as const;

/** Has the server moderate the step's text before setup continues. */
function useTextStep(step: keyof typeof DRAFT_FIELDS) {
  const field = DRAFT_FIELDS[step];
  const value = useProfileSetupStore(({ draft }) => draft[field]);
  const check = useAction(async () => {
    assertValidText(value, step);
    if (value.trim() !== '') await callApi('checkProfileText', { [field]: value });
    // The user can go back or keep typing while the request is pending.
    const currentState = useProfileSetupStore.getState();
    if (currentState.step === step && currentState.draft[field] === value) moveSetupStep(1);
  });

  function onChangeText(text: string) {
    updateSetupDraft({ [field]: text });
    check.clearError();
  }

  return {
    fieldProps: { value, onChangeText, error: check.errorText },
    buttonProps: { isLoading: check.isPending, onPress: check.run },
  };
}

export function NameStep() {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const { fieldProps, buttonProps } = useTextStep('name');
  const displayName = fieldProps.value.trim();

  return (
    <SetupStepScreen
      step="name"
      footer={<Button label={t('shared.continue')} isDisabled={fieldProps.value === ''} {...buttonProps} />}
    >
      <NameField autoFocus enterKeyHint="next" onSubmitEditing={() => buttonProps.onPress()} {...fieldProps} />
      <ProfilePreview user={{ userId, displayName: displayName || t('profile.setup.name.placeholderName') }}>
        <Text variant="caption" color="textMuted" className="mb-1 text-center">
          {t('profile.setup.name.avatarBody')}
        </Text>
      </ProfilePreview>
    </SetupStepScreen>
  );
}

export function BioStep() {
  const { t } = useTranslation();
  const { fieldProps, buttonProps } = useTextStep('bio');
  const isEmpty = fieldProps.value.trim() === '';

  return (
    <SetupStepScreen
      step="bio"
      footer={
        <Button
          label={t(isEmpty ? 'profile.setup.bio.skip' : 'shared.continue')}
          variant={isEmpty ? 'secondary' : 'primary'}
          {...buttonProps}
        />
      }
    >
      <BioField {...fieldProps} />
      <Card variant="muted" className="gap-2.5">
        <Text variant="label">{t('profile.setup.bio.ideasTitle')}</Text>
        {BIO_IDEAS.map((idea) => (
          <Note key={idea} icon="sparkles" text={t(`profile.setup.bio.ideas.${idea}`)} />
        ))}
      </Card>
    </SetupStepScreen>
  );
}
