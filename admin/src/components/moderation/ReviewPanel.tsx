import {
  groupQueueItems,
  type ModerationTarget,
  type PendingContent,
  type QueueGroup,
  type Report,
} from '@nearlight/common';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'wouter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useModeratedUser } from '../../hooks/useModeratedUsers';
import { DETAIL_PAGE_SIZE, queryFlagsOfTarget, queryOpenReportsOfTarget } from '../../services/queries';
import { Button } from '../shared/Button';
import { ScrollPage } from '../shared/layout';
import { ErrorState, SkeletonList } from '../shared/states';
import { ActionBar } from './ActionBar';
import { EvidenceSections } from './EvidenceSections';
import { HistorySection } from './HistorySection';
import { HoldSection } from './HoldSection';
import { ReportsSection } from './ReportsSection';
import { getUserName, UserHeader } from './UserHeader';

/** A decision covers every item up to the group's newest, so a flag after a full page of `reports` waits for a later one. */
function createReviewGroup(reports: Report[], flags: PendingContent[]): QueueGroup | undefined {
  const loadedUntil = reports[DETAIL_PAGE_SIZE - 1]?.createdAt ?? Infinity;
  const coveredFlags = flags.filter(({ createdAt }) => createdAt <= loadedUntil);
  return groupQueueItems(reports, coveredFlags)[0];
}

export function ReviewPanel({ target, onBack }: { target: ModerationTarget; onBack: () => void }) {
  const { authorId, targetId } = target;
  // The list holds only a page of the queue, which may lack some of this target's items.
  const reports = useLiveQuery(queryOpenReportsOfTarget(target));
  const flags = useLiveQuery(queryFlagsOfTarget(target));
  const group = reports.documents && flags.documents && createReviewGroup(reports.documents, flags.documents);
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
              {group.isUnderage && <HoldSection userId={authorId} />}
              <HistorySection userId={authorId} reviewedTargetId={targetId} />
            </>
          )}
        </ScrollPage>
      </div>
      {group !== undefined && <ActionBar group={group} userName={getUserName(user)} />}
    </section>
  );
}
