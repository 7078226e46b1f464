import type { Report } from '@nearlight/common';
import { useState } from 'react';
import { IoFlag } from 'react-icons/io5';
import { REASON_LABELS, TARGET_TYPES } from '../../constants/labels';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { formatCount } from '../../services/format';
import { DETAIL_PAGE_SIZE, queryAuditEntriesOfUser, queryReportsOfUser } from '../../services/queries';
import { Button } from '../shared/Button';
import { Section } from '../shared/layout';
import { ErrorState, SkeletonList } from '../shared/states';
import { AuditRow } from './AuditRow';
import { EventRow } from './EventRow';

const STATE_LABELS: Record<Report['state'], string> = {
  open: 'Still open',
  actioned: 'Upheld',
  dismissed: 'Dismissed',
};

function ReportRow({ report: { reason, targetType, state, note, createdAt } }: { report: Report }) {
  return (
    <EventRow
      icon={IoFlag}
      tone="neutral"
      title={`Reported · ${REASON_LABELS[reason]}`}
      source={`${TARGET_TYPES[targetType].label} · ${STATE_LABELS[state]}`}
      timestamp={createdAt}
      text={note}
    />
  );
}

/** The open reports of `reviewedTargetId` are left out, since the review already shows them. */
export function HistorySection({ userId, reviewedTargetId }: { userId: string; reviewedTargetId?: string }) {
  const [count, setCount] = useState(DETAIL_PAGE_SIZE);
  const reports = useLiveQuery(queryReportsOfUser(userId, count), { keepPreviousData: true });
  const entries = useLiveQuery(queryAuditEntriesOfUser(userId, count), { keepPreviousData: true });
  if (reports.error ?? entries.error) return <ErrorState />;
  if (reports.documents === undefined || entries.documents === undefined) return <SkeletonList count={1} />;

  const otherReports = reports.documents.filter(
    ({ state, targetId }) => state !== 'open' || targetId !== reviewedTargetId,
  );
  const events = [...otherReports, ...entries.documents].sort((first, second) => second.createdAt - first.createdAt);
  const note = `${formatCount(otherReports.length, 'report')} · ${formatCount(entries.documents.length, 'decision')}`;

  return (
    <Section title="History" note={events.length > 0 ? note : undefined}>
      {events.length === 0 ? (
        <p className="text-textMuted">No earlier reports or decisions.</p>
      ) : (
        <ul className="divide-y divide-border">
          {events.map((event) =>
            'action' in event ? <AuditRow key={event.id} entry={event} /> : <ReportRow key={event.id} report={event} />,
          )}
        </ul>
      )}
      {(reports.documents.length === count || entries.documents.length === count) && (
        <Button variant="ghost" label="Show older" onClick={() => setCount(count + DETAIL_PAGE_SIZE)} />
      )}
    </Section>
  );
}
