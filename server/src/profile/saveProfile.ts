import { ApiError, type ModerationState, type ParsedRequest } from '@nearlight/common';
import { getUsers } from '../account/collections';
import { getCurrentUser } from '../account/getCurrentUser';
import type { RequestContext } from '../core/context';
import { checkText } from '../moderation/checkText';
import { queuePendingContent } from '../moderation/pendingContent';
import { applyProfileChanges } from './applyProfileChanges';
import { getProfiles } from './collections';

function moderateProfileText(
  context: RequestContext,
  { displayName = '', bio = '' }: ParsedRequest<'checkProfileText'>,
): ModerationState {
  const states = [checkText(context, displayName, 'name', 'displayName'), checkText(context, bio, 'bio', 'bio')];
  return states.includes('pending') ? 'pending' : 'ok';
}

export async function checkProfileText(
  context: RequestContext,
  request: ParsedRequest<'checkProfileText'>,
): Promise<void> {
  moderateProfileText(context, request);
}

export async function saveProfile(
  context: RequestContext,
  { acceptsTerms, ...changes }: ParsedRequest<'saveProfile'>,
): Promise<void> {
  const { database, userId, now } = context;
  const profileReference = getProfiles(database).doc(userId);

  await database.runTransaction(async (transaction) => {
    const [user, profileSnapshot] = await Promise.all([
      getCurrentUser(context, transaction),
      transaction.get(profileReference),
    ]);
    if (user.birthDate === null) throw new ApiError('birthDateRequired', `User ${userId} has birthDate=null.`);
    if (user.termsAcceptedAt === null && acceptsTerms !== true) {
      throw new ApiError('termsNotAccepted', 'The first save requires acceptsTerms=true.');
    }

    const storedProfile = profileSnapshot.data();
    const fields = applyProfileChanges(storedProfile, changes);
    // Unchanged text keeps its state, so that saving again neither undoes a moderator's decision nor queues it twice.
    const isTextUnchanged = storedProfile?.displayName === fields.displayName && storedProfile.bio === fields.bio;
    let moderationState = isTextUnchanged ? storedProfile.moderationState : moderateProfileText(context, fields);
    // A hidden profile returns to the queue, since changing one letter would otherwise undo the decision unseen.
    if (!isTextUnchanged && storedProfile?.moderationState === 'hidden') moderationState = 'pending';

    transaction.set(profileReference, { ...fields, userId, moderationState });
    if (moderationState === 'pending' && !isTextUnchanged) {
      const text = `${fields.displayName}\n${fields.bio}`;
      queuePendingContent(context, transaction, { targetType: 'user', targetId: userId, authorId: userId, text });
    }
    if (user.status === 'onboarding') {
      transaction.update(getUsers(database).doc(userId), { status: 'active', termsAcceptedAt: now });
    }
  });
}
