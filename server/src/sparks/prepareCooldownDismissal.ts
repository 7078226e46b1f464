import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { prepareDismissalChange } from '../pulse/dismissals';
import type { Pair } from './collections';
import { getSparkCooldownEnd } from './cooldowns';

/**
 * Returns the function that copies the sender's cooldown in `pair` to their dismissals, which keep the recipient out
 * of the sender's Pulse, Split and nearby alerts. Call it wherever a cooldown starts.
 */
export function prepareCooldownDismissal(
  context: ServerContext,
  transaction: Transaction,
  pair: Pair,
  { fromId, toId }: { fromId: string; toId: string },
): Promise<() => void> {
  const waitUntil = Math.min(getSparkCooldownEnd(pair, fromId, context.now), Number.MAX_SAFE_INTEGER);
  return prepareDismissalChange(context, transaction, fromId, toId, { waitUntil });
}
