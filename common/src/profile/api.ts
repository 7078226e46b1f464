import * as z from 'zod';
import { emptySchema, idSchema } from '../api/primitives';
import { createTextSchema } from '../text';
import { intentionSchema, interestSchema, languageSchema } from './catalog';
import { genderSchema } from './dating';
import { paidSettingsSchema } from './profile';
import { profileCardSchema } from './profileCard';

export const INTEREST_COUNT_LIMITS = { minimum: 3, maximum: 10 };
export const MAX_CARDS_PER_REQUEST = 30;

function hasNoDuplicates(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

export const profileInputSchema = z.object({
  displayName: createTextSchema('name'),
  bio: createTextSchema('bio'),
  interests: z
    .array(interestSchema)
    .min(INTEREST_COUNT_LIMITS.minimum)
    .max(INTEREST_COUNT_LIMITS.maximum)
    .refine(hasNoDuplicates),
  intentions: z.array(intentionSchema).min(1).refine(hasNoDuplicates),
  languages: z.array(languageSchema).min(1).refine(hasNoDuplicates),
  gender: genderSchema.nullable().optional(),
  datingGenders: z.array(genderSchema).refine(hasNoDuplicates).optional(),
});

export const profileEndpoints = {
  /** Lets profile setup reject a name or bio on its own step. Stores nothing. */
  checkProfileText: {
    request: profileInputSchema.pick({ displayName: true, bio: true }).partial(),
    response: emptySchema,
  },
  /** Changes only the fields that it names. The first save needs a whole profile and acceptsTerms, and activates the account. */
  saveProfile: {
    request: profileInputSchema.partial().extend({
      acceptsTerms: z.boolean().optional(),
      /** Records that the Dating questions were shown, without changing their answers. */
      wasAskedDatingQuestions: z.literal(true).optional(),
    }),
    response: emptySchema,
  },
  /** Changes only the settings that it names. */
  updatePaidSettings: { request: paidSettingsSchema.partial(), response: emptySchema },
  /** An unavailable user has no card in the response. */
  getProfileCards: {
    request: z.object({ userIds: z.array(idSchema).min(1).max(MAX_CARDS_PER_REQUEST) }),
    response: z.object({ cards: z.array(profileCardSchema) }),
  },
};

export const profileErrorReasons = ['termsNotAccepted'] as const;
