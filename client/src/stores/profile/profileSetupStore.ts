import { profileSchema } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

export const SETUP_STEPS = ['name', 'bio', 'interests', 'intentions', 'languages', 'location', 'review'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export const profileDraftSchema = profileSchema.pick({
  displayName: true,
  bio: true,
  interests: true,
  intentions: true,
  languages: true,
});

export type ProfileDraft = z.infer<typeof profileDraftSchema>;

const profileSetupSchema = z.object({ step: z.enum(SETUP_STEPS), draft: profileDraftSchema });

/** Saved on the device, so that setup resumes where it stopped. */
export const useProfileSetupStore = createAccountStore<z.infer<typeof profileSetupSchema>>({
  name: 'profileSetup',
  initialState: { step: 'name', draft: { displayName: '', bio: '', interests: [], intentions: [], languages: [] } },
  schema: profileSetupSchema,
});

export function updateSetupDraft(change: Partial<ProfileDraft>): void {
  useProfileSetupStore.setState(({ draft }) => ({ draft: { ...draft, ...change } }));
}

export function moveSetupStep(offset: 1 | -1): void {
  useProfileSetupStore.setState(({ step }) => ({ step: SETUP_STEPS[SETUP_STEPS.indexOf(step) + offset] ?? step }));
}
