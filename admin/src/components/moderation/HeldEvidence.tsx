import { useState } from 'react';
import { REASON_LABELS, TARGET_TYPES } from '../../constants/labels';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { formatDateTime } from '../../services/format';
import { DETAIL_PAGE_SIZE, queryHeldContentOfUser, queryReportsOfUser } from '../../services/queries';
import { Button } from '../shared/Button';
import { Section } from '../shared/layout';
import { ErrorState } from '../shared/states';
import { ContentBody } from './ContentBody';
import { Conversation, ProfileQuote } from './EvidenceSections';

/** Everything that a hold preserves, including the evidence of resolved reports. */
export function HeldEvidence({ userId }: { userId: string }) {
  const [count, setCount] = useState(DETAIL_PAGE_SIZE);
  const reports = useLiveQuery(queryReportsOfUser(userId, count), { keepPreviousData: true });
  const copies = useLiveQuery(queryHeldContentOfUser(userId, count), { keepPreviousData: true });
  if (reports.error ?? copies.error) return <ErrorState />;

  return (
    <>
      {reports.documents?.map(
        ({ id, reason, evidence, createdAt }) =>
          evidence && (
            <Section key={id} title={`Held report · ${REASON_LABELS[reason]}`} note={formatDateTime(createdAt)}>
              {evidence.profile && <ProfileQuote {...evidence.profile} />}
              {evidence.entries.length > 0 && <Conversation evidence={evidence} />}
            </Section>
          ),
      )}
      {copies.documents?.map((copy) => (
        <Section
          key={copy.id}
          title={`Held ${TARGET_TYPES[copy.targetType].noun}`}
          note={formatDateTime(copy.createdAt)}
        >
          <ContentBody content={copy} />
        </Section>
      ))}
      {[reports, copies].some(({ documents }) => documents?.length === count) && (
        <Button variant="ghost" label="Show older" onClick={() => setCount(count + DETAIL_PAGE_SIZE)} />
      )}
    </>
  );
}
