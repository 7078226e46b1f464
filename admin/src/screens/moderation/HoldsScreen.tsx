import { useState } from 'react';
import { HoldButton } from '../../components/moderation/HoldButton';
import { UserRow } from '../../components/moderation/UserRow';
import { Button } from '../../components/shared/Button';
import { PageTitle, ScrollPage } from '../../components/shared/layout';
import { EmptyState, ErrorState, SkeletonList } from '../../components/shared/states';
import { ACTIONS } from '../../constants/labels';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useModeratedUsers } from '../../hooks/useModeratedUsers';
import { formatDate } from '../../services/format';
import { DETAIL_PAGE_SIZE, queryHolds } from '../../services/queries';

export function HoldsScreen() {
  const [count, setCount] = useState(DETAIL_PAGE_SIZE);
  const { documents: holds, error } = useLiveQuery(queryHolds(count), { keepPreviousData: true });
  const users = useModeratedUsers(holds?.map(({ authorId }) => authorId) ?? []);

  function renderHolds() {
    if (error !== undefined) return <ErrorState />;
    if (holds === undefined) return <SkeletonList count={3} />;
    if (holds.length === 0) {
      return (
        <EmptyState
          icon={ACTIONS.placeHold.icon}
          title="No holds"
          message="Place one from an under-18 case or a member’s page when its evidence must be kept."
        />
      );
    }
    return (
      <ul className="flex flex-col gap-3">
        {holds.map(({ authorId, reason, createdAt }) => (
          <UserRow
            key={authorId}
            userId={authorId}
            user={users?.[authorId]}
            detail={`Since ${formatDate(createdAt)} · ${reason}`}
            action={<HoldButton userId={authorId} action="liftHold" />}
          />
        ))}
      </ul>
    );
  }

  return (
    <ScrollPage>
      <PageTitle title="Holds" subtitle="Child-safety cases whose evidence is kept until you lift the hold" />
      {renderHolds()}
      {holds?.length === count && (
        <Button variant="secondary" label="Show older" onClick={() => setCount(count + DETAIL_PAGE_SIZE)} />
      )}
    </ScrollPage>
  );
}
