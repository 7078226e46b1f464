import { groupQueueItems, type ModerationTarget, type QueueGroup } from '@nearlight/common';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'wouter';
import { ACTIONS, TARGET_TYPES } from '../../constants/labels';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useModeratedUser } from '../../hooks/useModeratedUsers';
import { useShortcuts } from '../../hooks/useShortcuts';
import { callApi } from '../../services/callApi';
import { queryFlagsOfTarget, queryOpenReportsOfTarget } from '../../services/queries';
import { Button } from '../shared/Button';
import { ScrollPage } from '../shared/layout';
import { ErrorState, SkeletonList } from '../shared/states';
import { useOpenAction } from './ActionProvider';
import { EvidenceSections } from './EvidenceSections';
import { HistorySection } from './HistorySection';
import { ReportsSection } from './ReportsSection';
import { getUserName, UserHeader } from './UserHeader';

function ActionBar({ group, userName }: { group: QueueGroup; userName: string }) {
  const openAction = useOpenAction();
  const { targetType, targetId, authorId } = group.target;
  const { noun } = TARGET_TYPES[targetType];
  const review = { targetType, targetId, reviewedUntil: group.updatedAt };

  const openDismiss = () =>
    openAction({
      action: 'dismiss',
      subject: 'this item',
      submit: (reason, requestId) => callApi('dismissReview', { review, reason }, requestId),
    });
  const openHide = () =>
    openAction({
      action: 'hide',
      subject: `this ${noun}`,
      submit: (reason, requestId) => callApi('hideContent', { review, reason }, requestId),
    });
  const openSuspend = () =>
    openAction({
      action: 'suspend',
      subject: userName,
      note: targetType === 'user' ? undefined : `This ${noun} is hidden too.`,
      submit: (reason, requestId) => callApi('suspendUser', { userId: authorId, review, reason }, requestId),
    });
  useShortcuts({ d: openDismiss, h: openHide, s: openSuspend });

  return (
    <div className="border-t border-border bg-surface">
      <div
        role="group"
        aria-label="Decision"
        className="mx-auto grid max-w-4xl grid-cols-3 gap-2 p-3 max-sm:[&_svg]:hidden lg:gap-3 lg:px-8 lg:py-4"
      >
        <Button variant="outline" icon={ACTIONS.dismiss.icon} label="Dismiss" shortcut="D" onClick={openDismiss} />
        <Button variant="secondary" icon={ACTIONS.hide.icon} label="Hide" shortcut="H" onClick={openHide} />
        <Button variant="dangerSoft" icon={ACTIONS.suspend.icon} label="Suspend" shortcut="S" onClick={openSuspend} />
      </div>
    </div>
  );
}

export function ReviewPanel({ target, onBack }: { target: ModerationTarget; onBack: () => void }) {
  const { authorId, targetId } = target;
  // The list holds only a page of the queue, which may lack some of this target's items.
  const reports = useLiveQuery(queryOpenReportsOfTarget(target));
  const flags = useLiveQuery(queryFlagsOfTarget(target));
  const [group] = reports.documents && flags.documents ? groupQueueItems(reports.documents, flags.documents) : [];
  const { user } = useModeratedUser(authorId);

  const userLink = (
    <Link
      href={`/members/${authorId}`}
      className="flex min-h-11 items-center rounded-full border border-border bg-surface px-4 text-sm font-bold hover:bg-surfaceMuted"
    >
      View member
    </Link>
  );

  return (
    <section aria-label="Review" className="flex h-full flex-col">
      <div className="min-h-0 flex-1">
        <ScrollPage>
          <Button
            variant="secondary"
            size="small"
            icon={IoChevronBack}
            label="Queue"
            onClick={onBack}
            className="self-start md:hidden"
          />
          <UserHeader userId={authorId} user={user} action={userLink} />
          {group === undefined && (reports.error || flags.error ? <ErrorState /> : <SkeletonList count={2} />)}
          {group !== undefined && (
            <>
              <ReportsSection group={group} />
              <EvidenceSections group={group} user={user} />
              <HistorySection userId={authorId} reviewedTargetId={targetId} />
            </>
          )}
        </ScrollPage>
      </div>
      {group !== undefined && <ActionBar group={group} userName={getUserName(user)} />}
    </section>
  );
}
