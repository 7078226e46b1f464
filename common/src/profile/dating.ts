import * as z from 'zod';
import type { Intention } from './catalog';

export const genderSchema = z.enum(['woman', 'man', 'nonBinary']);

export type Gender = z.infer<typeof genderSchema>;

export const datingAnswersSchema = z.object({
  /** Shown on the profile. */
  gender: genderSchema.nullable().default(null),
  /** Empty means everyone. It must reach no other user, moderator or log. */
  datingGenders: z.array(genderSchema).default([]),
  /** True once the user has answered or skipped the two questions. */
  wasAskedDatingQuestions: z.boolean().default(false),
});

export type DatingAnswers = z.infer<typeof datingAnswersSchema>;

export const DEFAULT_DATING_ANSWERS: DatingAnswers = datingAnswersSchema.parse({});

export interface DatingTraits {
  intentions: readonly Intention[];
  gender: Gender | null;
  datingGenders: readonly Gender[];
}

export function hasDatingIntention({ intentions }: Pick<DatingTraits, 'intentions'>): boolean {
  return intentions.includes('dating');
}

function acceptsGender({ datingGenders }: DatingTraits, gender: Gender | null): boolean {
  return datingGenders.length === 0 || (gender !== null && datingGenders.includes(gender));
}

/** True when both users chose Dating and either one's datingGenders excludes the other's gender. Symmetric. */
export function hasDatingMismatch(userA: DatingTraits, userB: DatingTraits): boolean {
  if (!hasDatingIntention(userA) || !hasDatingIntention(userB)) return false;
  return !acceptsGender(userA, userB.gender) || !acceptsGender(userB, userA.gender);
}

/** Returns the intentions on the card of `target` that `viewer` receives, and that the score and filters use. */
export function getVisibleIntentions(viewer: DatingTraits, target: DatingTraits): Intention[] {
  const isDatingHidden = hasDatingMismatch(viewer, target);
  return target.intentions.filter((intention) => intention !== 'dating' || !isDatingHidden);
}

/** False when a dating mismatch leaves either user without an intention. Applies to Pulse, Split and nearby alerts. */
export function canDiscoverEachOther(userA: DatingTraits, userB: DatingTraits): boolean {
  return !hasDatingMismatch(userA, userB) || (userA.intentions.length > 1 && userB.intentions.length > 1);
}
