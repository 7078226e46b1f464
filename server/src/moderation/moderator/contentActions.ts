import { formatTargetKey, type ParsedRequest } from '@nearlight/common';
import { removeCardFromAllFeeds } from '../../pulse/removeCard';
import { getHiddenContent } from '../collections';
import { updatePausedChats } from '../pauseChats';
import { copyContentForHold } from '../reports/heldContent';
import type { ModeratorContext } from './defineModeratorCallable';
import { findReportedMessages, prepareHiding } from './hiddenContent';
import { prepareRestoration, readHiddenRecords } from './prepareRestoration';
import { readContent } from './readContent';
import { readReview } from './readReview';
import { createAlreadyResolvedError, runAction } from './runAction';

/** Dismissing the flag of a rewritten hidden profile approves the rewrite. */
export async function dismissReview(
  context: ModeratorContext,
  { review, reason }: ParsedRequest<'dismissReview'>,
): Promise<void> {
  await runAction(context, reason, async (transaction) => {
    const { target, flag, resolveItems } = await readReview(context, transaction, review);
    const content = await readContent(context, transaction, target);
    const isApproval = flag?.isRewrite === true;
    if (isApproval || (flag && content?.moderationState === 'pending')) content?.update('ok', content);
    if (isApproval) transaction.delete(getHiddenContent(context.database).doc(formatTargetKey(target)));
    return { action: isApproval ? 'approve' : 'dismiss', target, resolvedItemCount: resolveItems('dismissed') };
  });
  if (review.targetType === 'user') await updatePausedChats(context, review.targetId);
}

export async function hideContent(
  context: ModeratorContext,
  { review, scope, reason }: ParsedRequest<'hideContent'>,
): Promise<void> {
  const hidesTarget = scope !== 'messages';
  // A rejected rewrite gets no record in hiddenContent, so a hold must copy its flag first.
  if (review.targetType === 'user') await copyContentForHold(context, review.targetId);
  await runAction(context, reason, async (transaction) => {
    // A flag is about the target's own text, so it stays open when only messages are hidden.
    const { target, reports, resolveItems } = await readReview(context, transaction, review, hidesTarget);
    const messages = scope === 'target' ? [] : await findReportedMessages(context, transaction, reports);
    const hideTargets = await prepareHiding(context, transaction, hidesTarget ? [target, ...messages] : messages);
    hideTargets();
    return { action: hidesTarget ? 'hide' : 'hideMessages', target, resolvedItemCount: resolveItems('actioned') };
  });
  if (review.targetType === 'user' && hidesTarget) {
    await Promise.all([removeCardFromAllFeeds(context, review.targetId), updatePausedChats(context, review.targetId)]);
  }
}

export async function restoreContent(
  context: ModeratorContext,
  { reason, ...targetKey }: ParsedRequest<'restoreContent'>,
): Promise<void> {
  await runAction(context, reason, async (transaction) => {
    const records = await readHiddenRecords(context, transaction, targetKey);
    const [target] = records;
    // A record about the moderator counts as absent, as in readReview.
    if (target === undefined || target.authorId === context.userId) {
      throw createAlreadyResolvedError(`Target ${formatTargetKey(targetKey)} is not hidden`);
    }
    const writes = await Promise.all(records.map((record) => prepareRestoration(context, transaction, record)));
    for (const restoreRecord of writes) restoreRecord();
    return { action: 'restore', target, resolvedItemCount: 0 };
  });
  if (targetKey.targetType === 'user') await updatePausedChats(context, targetKey.targetId);
}
