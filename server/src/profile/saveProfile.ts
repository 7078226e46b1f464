import { ApiError, hasDatingIntention, type ParsedRequest } from '@nearlight/common';
import { getUsers } from '../account/collections';
import { getCurrentUser } from '../account/getCurrentUser';
import type { RequestContext } from '../core/context';
import { moderateProfileChange, moderateProfileText } from '../moderation/moderateProfile';
import { eraseSupersededEntries } from '../pulse/eraseSupersededEntries';
import { syncPresenceWithAccount } from '../pulse/presence';
import { applyProfileChanges } from './applyProfileChanges';
import { getProfiles } from './collections';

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

  const isDatingSwitchedOff = await database.runTransaction(async (transaction) => {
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
    transaction.set(profileReference, {
      ...fields,
      ...moderateProfileChange(context, transaction, storedProfile, fields),
      userId,
    });
    if (user.status === 'onboarding') {
      transaction.update(getUsers(database).doc(userId), { status: 'active', termsAcceptedAt: now });
    }
    return storedProfile !== undefined && hasDatingIntention(storedProfile) && !hasDatingIntention(fields);
  });
  await syncPresenceWithAccount(context, userId);
  if (isDatingSwitchedOff) await eraseSupersededEntries(context, userId);
}
