import { ApiError, SPLIT_UNLOCK_PICK_COUNT, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { requireAvailableAccount } from '../profile/availableAccounts';
import { requiresVerification } from '../profile/createProfileCard';
import { getSplitPickReference } from './collections';
import { readSplitState, writeSplitState } from './splitState';

export function recordSplitPick(
  context: RequestContext,
  { pairId, pickedId }: ParsedRequest<'recordSplitPick'>,
): Promise<ApiResponse<'recordSplitPick'>> {
  const { database, userId, user, now } = context;
  const pickReference = getSplitPickReference(database, userId, pickedId);

  return database.runTransaction(async (transaction) => {
    const [{ servedPairs, returningIds }, pickSnapshot, account] = await Promise.all([
      readSplitState(context, transaction),
      transaction.get(pickReference),
      // Before the pair is checked: a deletion removes the user from it and a block does not.
      requireAvailableAccount(context, transaction, userId, pickedId),
    ]);
    const createResponse = (count: number) => ({
      count,
      isUnlocked: count >= SPLIT_UNLOCK_PICK_COUNT && !requiresVerification(account, user),
    });
    const previousPick = pickSnapshot.data();
    const previousCount = previousPick?.count ?? 0;
    const pair = servedPairs.find(({ id }) => id === pairId);
    if (pair?.pickedId === pickedId) return createResponse(previousCount); // Retried request.
    if (pair?.pickedId !== null || !pair.userIds.includes(pickedId)) {
      throw new ApiError('splitPairExpired', `pairId=${pairId} is not an open pair that contains pickedId.`);
    }
    // After the pair is checked, so that the setting cannot be probed by id.
    if (account.settings.invisible) throw new ApiError('userUnavailable', `User ${pickedId} is unavailable.`);

    const count = Math.min(SPLIT_UNLOCK_PICK_COUNT, previousCount + 1);
    const band = previousPick?.band ?? pair.bands[pickedId];
    const otherReturningIds = returningIds.filter((id) => id !== pickedId);
    transaction.set(pickReference, { pickerId: userId, pickedId, count, pickedAt: now, ...(band && { band }) });
    writeSplitState(context, transaction, {
      servedPairs: servedPairs.map((servedPair) => (servedPair === pair ? { ...pair, pickedId } : servedPair)),
      returningIds: count < SPLIT_UNLOCK_PICK_COUNT ? [pickedId, ...otherReturningIds] : otherReturningIds,
    });
    return createResponse(count);
  });
}
