import { ApiError, type AccountStatus, type ErrorReason, type User } from '@nearlight/common';
import { getUsers } from '../account/collections';
import type { ServerContext } from './context';
import type { IncomingRequest } from './functionDefinition';

export interface AccessOptions {
  /** The account statuses that may call. The default is `active` alone. */
  allowedStatuses?: AccountStatus[];
  requiresModerator?: boolean;
}

const REASONS_BY_STATUS: Record<AccountStatus, ErrorReason> = {
  onboarding: 'accountOnboarding',
  active: 'forbidden',
  ineligible: 'accountIneligible',
  suspended: 'accountSuspended',
  deleted: 'accountDeleted',
};

/** Returns the caller. The status is read on every call, since an ID token outlives a suspension by up to an hour. */
export async function authorizeCaller(
  { database }: ServerContext,
  session: IncomingRequest['session'],
  { allowedStatuses = ['active'], requiresModerator = false }: AccessOptions,
): Promise<User> {
  if (session?.signInProvider !== 'custom') {
    throw new ApiError('unauthenticated', 'The request has no ID token from a custom-token session.');
  }
  const user = (await getUsers(database).doc(session.userId).get()).data();
  if (user === undefined) throw new ApiError('accountDeleted', `User ${session.userId} does not exist.`);
  if (!allowedStatuses.includes(user.status)) {
    throw new ApiError(
      REASONS_BY_STATUS[user.status],
      `User ${user.id} has status=${user.status}; expected ${allowedStatuses.join(' or ')}.`,
    );
  }
  if (requiresModerator && !session.isModerator) {
    throw new ApiError('forbidden', `User ${user.id} lacks the moderator claim.`);
  }
  return user;
}
