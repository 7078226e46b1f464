import type { ComponentType } from 'react';
import { AgeGate } from '../../components/account/AgeGate';
import { LocationStep } from '../../components/profile/setup/LocationStep';
import { ReviewStep } from '../../components/profile/setup/ReviewStep';
import {
  DatingStep,
  IntentionsStep,
  InterestsStep,
  LanguagesStep,
} from '../../components/profile/setup/selectionSteps';
import { SetupHeader } from '../../components/profile/setup/SetupHeader';
import { BioStep, NameStep } from '../../components/profile/setup/textSteps';
import { useUser } from '../../hooks/account/useSession';
import { useProfileSetupStore, type SetupStep } from '../../stores/profile/profileSetupStore';

const STEP_COMPONENTS: Record<SetupStep, ComponentType> = {
  name: NameStep,
  bio: BioStep,
  interests: InterestsStep,
  intentions: IntentionsStep,
  dating: DatingStep,
  languages: LanguagesStep,
  location: LocationStep,
  review: ReviewStep,
};

export function ProfileSetupScreen() {
  const { birthDate } = useUser();
  const Step = STEP_COMPONENTS[useProfileSetupStore((state) => state.step)];
  return birthDate === null ? <AgeGate header={<SetupHeader />} /> : <Step />;
}
