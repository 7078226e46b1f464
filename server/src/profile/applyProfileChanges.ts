import {
  DEFAULT_DATING_ANSWERS,
  DEFAULT_PAID_SETTINGS,
  hasDatingIntention,
  profileSchema,
  type ParsedRequest,
  type Profile,
} from '@nearlight/common';
import { createValidationError } from '../core/errors';

const profileFieldsSchema = profileSchema.omit({ userId: true, moderationState: true });

/** Returns `storedProfile` with `changes` applied. Without a stored profile, `changes` must hold every required field. */
export function applyProfileChanges(
  storedProfile: Profile | undefined,
  changes: Omit<ParsedRequest<'saveProfile'>, 'acceptsTerms'>,
): Omit<Profile, 'userId' | 'moderationState'> {
  const result = profileFieldsSchema.safeParse({ ...DEFAULT_PAID_SETTINGS, ...storedProfile, ...changes });
  if (!result.success) throw createValidationError(result.error);

  const fields = result.data;
  if (!hasDatingIntention(fields)) return { ...fields, ...DEFAULT_DATING_ANSWERS };
  const hasDatingAnswer = changes.gender !== undefined || changes.datingGenders !== undefined;
  return { ...fields, wasAskedDatingQuestions: fields.wasAskedDatingQuestions || hasDatingAnswer };
}
