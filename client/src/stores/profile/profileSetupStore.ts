import { hasDatingIntention, profileSchema } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

const SETUP_STEPS = ['name', 'bio', 'interests', 'intentions', 'dating', 'languages', 'location', 'review'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export const profileDraftSchema = profileSchema.pick({
  displayName: true,
  bio: true,
  interests: true,
  intentions: true,
  languages: true,
  gender: true,
  datingGenders: true,
});

export type ProfileDraft = z.infer<typeof profileDraftSchema>;

const profileSetupSchema = z.object({ step: z.enum(SETUP_STEPS), draft: profileDraftSchema });

/** Saved on the device, so that setup resumes where it stopped. */
export const useProfileSetupStore = createAccountStore<z.infer<typeof profileSetupSchema>>({
  name: 'profileSetup',
  initialState: {
    step: 'name',
    draft: { displayName: '', bio: '', interests: [], intentions: [], languages: [], gender: null, datingGenders: [] },
  },
  schema: profileSetupSchema,
});

export function updateSetupDraft(change: Partial<ProfileDraft>): void {
  useProfileSetupStore.setState(({ draft }) => ({ draft: { ...draft, ...change } }));
}

export function getSetupSteps(draft: ProfileDraft): SetupStep[] {
  return SETUP_STEPS.filter((step) => step !== 'dating' || hasDatingIntention(draft));
}

export function moveSetupStep(offset: 1 | -1): void {
  useProfileSetupStore.setState(({ step, draft }) => {
    const steps = getSetupSteps(draft);
    return { step: steps[steps.indexOf(step) + offset] ?? step };
  });
}

export function clearSetupDraft(): void {
  useProfileSetupStore.setState(useProfileSetupStore.getInitialState());
}
