import { INTEREST_COUNT_LIMITS } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetupStep } from '../../../stores/profile/profileSetupStore';
import { QuestionScreen } from '../../shared';
import { SetupHeader } from './SetupHeader';

interface SetupStepScreenProps {
  step: SetupStep;
  children: ReactNode;
  footer: ReactNode;
}

export function SetupStepScreen({ step, children, footer }: SetupStepScreenProps) {
  const { t } = useTranslation();
  return (
    <QuestionScreen
      header={<SetupHeader step={step} />}
      title={t(`profile.setup.${step}.title`)}
      subtitle={t(`profile.setup.${step}.subtitle`, INTEREST_COUNT_LIMITS)}
      footer={footer}
    >
      {children}
    </QuestionScreen>
  );
}
