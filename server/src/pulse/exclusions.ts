import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import { readUnstoredCooldownIds } from '../sparks/expireSparks';
import { readDismissedIds } from './dismissals';

interface Exclusions {
  /** The users whom the caller has dismissed, or for whom the caller has a Spark cooldown. */
  dismissedIds: Set<string>;
  /** `dismissedIds`, the users hidden by a block, and the caller. */
  excludedIds: Set<string>;
}

/** Returns the users whom the caller's Pulse and Split omit. */
export async function readExclusions(context: RequestContext, transaction: Transaction): Promise<Exclusions> {
  const { userId } = context;
  const [hiddenUserIds, storedIds, unstoredIds] = await Promise.all([
    getHiddenUserIds(context, transaction, userId),
    readDismissedIds(context, transaction, userId),
    readUnstoredCooldownIds(context),
  ]);
  const dismissedIds = new Set([...storedIds, ...unstoredIds]);
  return { dismissedIds, excludedIds: new Set([userId, ...hiddenUserIds, ...dismissedIds]) };
}
