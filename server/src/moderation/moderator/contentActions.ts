import { formatTargetKey, type ParsedRequest } from '@nearlight/common';
import { removeCardFromAllFeeds } from '../../pulse/removeCard';
import { getHiddenContent } from '../collections';
import type { ModeratorContext } from './defineModeratorCallable';
import { readContent, writeHiddenState } from './readContent';
import { readReview } from './readReview';
import { createAlreadyResolvedError, runAction } from './runAction';

export function dismissReview(
  context: ModeratorContext,
  { review, reason }: ParsedRequest<'dismissReview'>,
): Promise<void> {
  return runAction(context, { action: 'dismiss', reason }, async (transaction) => {
    const { target, includesFlag, resolveItems } = await readReview(context, transaction, review);
    const content = await readContent(context, transaction, target);
    // The flag of a hidden profile is its rewrite, which this approves.
    const isApproved = content?.moderationState === 'pending' || target.targetType === 'user';
    if (includesFlag && isApproved) content?.update('ok', content);
    return { target, resolvedItemCount: resolveItems('dismissed') };
  });
}

export async function hideContent(
  context: ModeratorContext,
  { review, reason }: ParsedRequest<'hideContent'>,
): Promise<void> {
  await runAction(context, { action: 'hide', reason }, async (transaction) => {
    const { target, resolveItems } = await readReview(context, transaction, review);
    writeHiddenState(context, transaction, target, await readContent(context, transaction, target));
    return { target, resolvedItemCount: resolveItems('actioned') };
  });
  if (review.targetType === 'user') await removeCardFromAllFeeds(context, review.targetId);
}

export function restoreContent(
  context: ModeratorContext,
  { reason, ...targetKey }: ParsedRequest<'restoreContent'>,
): Promise<void> {
  const reference = getHiddenContent(context.database).doc(formatTargetKey(targetKey));

  return runAction(context, { action: 'restore', reason }, async (transaction) => {
    const hiddenContent = (await transaction.get(reference)).data();
    if (hiddenContent === undefined) throw createAlreadyResolvedError(`Target ${reference.id} is not hidden`);
    const content = await readContent(context, transaction, hiddenContent);
    // A profile that its owner has rewritten since is no longer hidden, and keeps its new state.
    if (content?.moderationState === 'hidden') content.update('ok', hiddenContent);
    transaction.delete(reference);
    return { target: hiddenContent, resolvedItemCount: 0 };
  });
}
