import { ApiError } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import type { Account } from '../profile/availableAccounts';
import { requiresVerification } from '../profile/createProfileCard';

/** Throws when a cooldown or the recipient's verified-only setting rejects a Spark or Moment reply from the caller. */
export function requireContactAllowed({ user, now }: RequestContext, recipient: Account, cooldownEndsAt: number): void {
  if (cooldownEndsAt > now) {
    throw new ApiError(
      'sparkCooldown',
      `The caller has cooldownEndsAt=${cooldownEndsAt} for user ${recipient.user.id}.`,
      cooldownEndsAt === Infinity ? {} : { retryAfterMs: cooldownEndsAt - now },
    );
  }
  if (requiresVerification(recipient, user)) {
    throw new ApiError('verificationRequired', `User ${recipient.user.id} accepts only verified senders.`);
  }
}
