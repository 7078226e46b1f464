import type { QueueGroup } from '@nearlight/common';
import { IoFlag, IoPencil, IoScan } from 'react-icons/io5';
import { REASON_LABELS } from '../../constants/labels';
import { formatCount } from '../../services/format';
import { Section } from '../shared/layout';
import { EventRow } from './EventRow';

export function ReportsSection({ group: { reports, flag } }: { group: QueueGroup }) {
  // Reporters are numbered, not named: that tells one persistent reporter from many, and protects them.
  const reporterAliases = [...new Set(reports.map(({ reporterAlias }) => reporterAlias))];
  const note = `${formatCount(reports.length, 'report')} from ${formatCount(reporterAliases.length, 'member')}`;

  return (
    <Section title="Why it’s here" note={reports.length > 1 ? note : undefined}>
      <ul className="divide-y divide-border">
        {flag?.isRewrite && (
          <EventRow
            icon={IoPencil}
            tone="info"
            title="Hidden profile rewritten"
            source="Needs your approval"
            timestamp={flag.createdAt}
          />
        )}
        {flag && (flag.category !== null || !flag.isRewrite) && (
          <EventRow
            icon={IoScan}
            tone={flag.isUnderage ? 'urgent' : 'info'}
            title={flag.category === null ? 'Possibly against the rules' : REASON_LABELS[flag.category]}
            source="Flagged automatically"
            timestamp={flag.createdAt}
          />
        )}
        {reports.map(({ id, reason, reporterAlias, isUnderage, note: reporterNote, createdAt }) => (
          <EventRow
            key={id}
            icon={IoFlag}
            tone={isUnderage ? 'urgent' : 'primary'}
            title={REASON_LABELS[reason]}
            source={`Reported by ${reporterAliases.length > 1 ? `member ${reporterAliases.indexOf(reporterAlias) + 1}` : 'a member'}`}
            timestamp={createdAt}
            text={reporterNote}
          />
        ))}
      </ul>
    </Section>
  );
}
