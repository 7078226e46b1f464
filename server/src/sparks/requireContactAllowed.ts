import { ApiError } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import type { Account } from '../profile/availableAccounts';
import type { Pair } from './collections';

/** Throws when the recipient's decline or verified-only setting refuses a Spark or Moment reply from the caller. */
export function requireContactAllowed({ user, now }: RequestContext, recipient: Account, pair: Pair | undefined): void {
  const cooldownEndsAt = pair?.cooldownEndsAt[user.id] ?? 0;
  if (cooldownEndsAt > now) {
    throw new ApiError('sparkCooldown', `User ${recipient.user.id} declined a Spark from the caller.`, {
      retryAfterMs: cooldownEndsAt - now,
    });
  }
  if (recipient.settings.verifiedOnlySparks && !user.verified) {
    throw new ApiError('verificationRequired', `User ${recipient.user.id} accepts only verified senders.`);
  }
}
