import { useState } from 'react';
import { IoDocumentText } from 'react-icons/io5';
import { AuditRow } from '../../components/moderation/AuditRow';
import { getUserName } from '../../components/moderation/UserHeader';
import { Button } from '../../components/shared/Button';
import { PageTitle, ScrollPage } from '../../components/shared/layout';
import { EmptyState, ErrorState, SkeletonList } from '../../components/shared/states';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useModeratedUsers } from '../../hooks/useModeratedUsers';
import { queryAuditEntries } from '../../services/queries';

const PAGE_SIZE = 50;

export function AuditLogScreen() {
  const [count, setCount] = useState(PAGE_SIZE);
  const { documents: entries, error } = useLiveQuery(queryAuditEntries(count), { keepPreviousData: true });
  const users = useModeratedUsers(entries?.map(({ authorId }) => authorId) ?? []);

  function renderEntries() {
    if (error !== undefined) return <ErrorState />;
    if (entries === undefined) return <SkeletonList />;
    if (entries.length === 0) {
      return (
        <EmptyState
          icon={IoDocumentText}
          title="No decisions yet"
          message="Each action in the queue is recorded here."
        />
      );
    }
    return (
      <ul className="card divide-y divide-border p-5">
        {entries.map((entry) => (
          <AuditRow key={entry.id} entry={entry} userName={getUserName(users?.[entry.authorId])} />
        ))}
      </ul>
    );
  }

  return (
    <ScrollPage>
      <PageTitle title="Audit log" subtitle="Every decision, who made it and why" />
      {renderEntries()}
      {entries?.length === count && (
        <Button variant="secondary" label="Show older" onClick={() => setCount(count + PAGE_SIZE)} />
      )}
    </ScrollPage>
  );
}
