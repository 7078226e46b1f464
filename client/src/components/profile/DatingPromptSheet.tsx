import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { logUnexpectedError } from '../../core/logError';
import { showToast } from '../../core/toastStore';
import { useAreDatingQuestionsDue } from '../../hooks/profile/useAreDatingQuestionsDue';
import { useAction } from '../../hooks/shared/useAction';
import { usePromptVisibility } from '../../hooks/shared/usePromptVisibility';
import { saveProfile } from '../../services/profile/profileRequests';
import { useDatingPromptStore } from '../../stores/profile/datingPromptStore';
import { Button, FieldError, Sheet } from '../shared';
import { DatingQuestions, type DatingChoices } from './DatingQuestions';

function skipQuestions(): void {
  useDatingPromptStore.setState({ isClosed: true });
  saveProfile({ wasAskedDatingQuestions: true }).catch((error: unknown) =>
    logUnexpectedError('The skipped Dating questions were not recorded.', error),
  );
}

export function DatingPromptSheet() {
  const { t } = useTranslation();
  const { isVisible, postpone } = usePromptVisibility(useAreDatingQuestionsDue());
  const [answers, setAnswers] = useState<DatingChoices>({ gender: null, datingGenders: [] });
  const save = useAction(async () => {
    await saveProfile(answers);
    useDatingPromptStore.setState({ isClosed: true });
    showToast(t('profile.edit.saved'));
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={skipQuestions}
      onInterrupt={postpone}
      title={t('profile.setup.dating.title')}
      subtitle={t('profile.dating.promptSubtitle')}
      footer={
        <>
          {save.errorText !== null && <FieldError message={save.errorText} />}
          <Button label={t('profile.edit.save')} isLoading={save.isPending} onPress={save.run} />
          <Button
            label={t('profile.setup.skip')}
            variant="ghost"
            size="small"
            isDisabled={save.isPending}
            onPress={skipQuestions}
          />
        </>
      }
    >
      <DatingQuestions answers={answers} onChange={(change) => setAnswers({ ...answers, ...change })} />
    </Sheet>
  );
}
