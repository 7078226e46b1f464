import { useState } from 'react';
import { IoShieldCheckmark } from 'react-icons/io5';
import { QueueCard } from '../../components/moderation/QueueCard';
import { ReviewPanel } from '../../components/moderation/ReviewPanel';
import { Button, KeyHint } from '../../components/shared/Button';
import { PageTitle, ScrollPage } from '../../components/shared/layout';
import { EmptyState, ErrorState, SkeletonList } from '../../components/shared/states';
import { useModeratedUsers } from '../../hooks/useModeratedUsers';
import { useQueue } from '../../hooks/useQueue';
import { useQueueSelection } from '../../hooks/useQueueSelection';
import { useShortcuts } from '../../hooks/useShortcuts';

export function QueueScreen() {
  const [pageCount, setPageCount] = useState(1);
  // A narrow window shows the list or the review, and a wide one both.
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const { groups, hasMore, error } = useQueue(pageCount);
  const users = useModeratedUsers(groups?.map(({ target }) => target.authorId) ?? []);
  const { selectedGroup, selectedIndex, selectIndex } = useQueueSelection(groups ?? []);
  useShortcuts({ j: () => selectIndex(selectedIndex + 1), k: () => selectIndex(selectedIndex - 1) });

  const title = <PageTitle title="Queue" subtitle="Under 18 first, then the oldest" />;
  if (error !== undefined || groups === undefined || selectedGroup === undefined) {
    return (
      <ScrollPage>
        {title}
        {error !== undefined && <ErrorState />}
        {error === undefined && groups === undefined && <SkeletonList />}
        {error === undefined && groups !== undefined && (
          <EmptyState
            icon={IoShieldCheckmark}
            title="All clear"
            message="New reports and flagged content appear here as they arrive."
          />
        )}
      </ScrollPage>
    );
  }

  return (
    <div className="flex h-full">
      <div
        className={`w-full shrink-0 flex-col md:flex md:w-[340px] md:border-r md:border-border xl:w-[390px] ${isReviewOpen ? 'hidden' : 'flex'}`}
      >
        <div className="flex items-end justify-between gap-3 px-5 pb-3 pt-5 lg:pt-8">
          {title}
          <p className="hidden items-center gap-1.5 text-xs text-textMuted xl:flex" title="Next and previous item">
            <KeyHint letter="J" />
            <KeyHint letter="K" />
          </p>
        </div>
        <div className="relative flex flex-col gap-3 overflow-y-auto px-5 pb-6 pt-2">
          <ul aria-label="Queue" className="flex flex-col gap-3">
            {groups.map((group, index) => (
              <QueueCard
                key={group.key}
                group={group}
                user={users?.[group.target.authorId]}
                isSelected={index === selectedIndex}
                onMove={(offset) => selectIndex(index + offset)}
                onOpen={() => {
                  selectIndex(index);
                  setIsReviewOpen(true);
                }}
              />
            ))}
          </ul>
          {hasMore && (
            <Button
              variant="secondary"
              className="shrink-0"
              label="Show more"
              onClick={() => setPageCount(pageCount + 1)}
            />
          )}
        </div>
      </div>
      <div className={`min-w-0 flex-1 md:block ${isReviewOpen ? '' : 'hidden'}`}>
        <ReviewPanel key={selectedGroup.key} target={selectedGroup.target} onBack={() => setIsReviewOpen(false)} />
      </div>
    </div>
  );
}
