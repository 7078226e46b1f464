import { INTEREST_COUNT_LIMITS } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { moveSetupStep, updateSetupDraft, useProfileSetupStore } from '../../../stores/profile/profileSetupStore';
import { Button } from '../../shared';
import { DatingQuestions } from '../DatingQuestions';
import { IntentionPicker } from '../IntentionPicker';
import { InterestPicker } from '../InterestPicker';
import { LanguagePicker } from '../LanguagePicker';
import { SetupStepScreen } from './SetupStepScreen';

function ContinueButton({ count, minimum = 1 }: { count: number; minimum?: number }) {
  const { t } = useTranslation();
  const missingCount = minimum - count;
  const incompleteLabel =
    count === 0 ? t('profile.setup.pickAtLeast', { minimum }) : t('profile.setup.pickMore', { count: missingCount });

  return (
    <Button
      label={missingCount > 0 ? incompleteLabel : t('profile.setup.continueWithCount', { count })}
      isDisabled={missingCount > 0}
      onPress={() => moveSetupStep(1)}
    />
  );
}

export function InterestsStep() {
  const interests = useProfileSetupStore(({ draft }) => draft.interests);
  return (
    <SetupStepScreen
      step="interests"
      footer={<ContinueButton count={interests.length} minimum={INTEREST_COUNT_LIMITS.minimum} />}
    >
      <InterestPicker interests={interests} onChange={(ids) => updateSetupDraft({ interests: ids })} />
    </SetupStepScreen>
  );
}

export function IntentionsStep() {
  const intentions = useProfileSetupStore(({ draft }) => draft.intentions);
  return (
    <SetupStepScreen step="intentions" footer={<ContinueButton count={intentions.length} />}>
      <IntentionPicker intentions={intentions} onChange={(ids) => updateSetupDraft({ intentions: ids })} />
    </SetupStepScreen>
  );
}

export function DatingStep() {
  const { t } = useTranslation();
  const draft = useProfileSetupStore((state) => state.draft);
  const isUnanswered = draft.gender === null && draft.datingGenders.length === 0;
  return (
    <SetupStepScreen
      step="dating"
      footer={
        <Button
          label={t(isUnanswered ? 'profile.setup.skip' : 'shared.continue')}
          variant={isUnanswered ? 'secondary' : 'primary'}
          onPress={() => moveSetupStep(1)}
        />
      }
    >
      <DatingQuestions answers={draft} onChange={updateSetupDraft} />
    </SetupStepScreen>
  );
}

export function LanguagesStep() {
  const languages = useProfileSetupStore(({ draft }) => draft.languages);
  return (
    <SetupStepScreen step="languages" footer={<ContinueButton count={languages.length} />}>
      <LanguagePicker languages={languages} onChange={(ids) => updateSetupDraft({ languages: ids })} />
    </SetupStepScreen>
  );
}
