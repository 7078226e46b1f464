import { formatTargetKey, type HiddenContent } from '@nearlight/common';
import { useState } from 'react';
import { ACTIONS, TARGET_TYPES } from '../../constants/labels';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { callApi } from '../../services/callApi';
import { formatDate } from '../../services/format';
import { DETAIL_PAGE_SIZE, queryHiddenContentOfUser } from '../../services/queries';
import { Button } from '../shared/Button';
import { Section } from '../shared/layout';
import { IconTile } from '../shared/Tag';
import { useOpenAction } from './ActionProvider';
import { ContentBody } from './ContentBody';

function HiddenRow({ content }: { content: HiddenContent }) {
  const openAction = useOpenAction();
  const { targetType, targetId, expiresAt } = content;
  const { label, noun, icon } = TARGET_TYPES[targetType];

  function handleRestore(): void {
    openAction({
      action: 'restore',
      subject: `this ${noun}`,
      note: targetType === 'user' ? 'It returns as it was hidden, and any rewrite is discarded.' : undefined,
      submit: (reason, requestId) => callApi('restoreContent', { targetType, targetId, reason }, requestId),
    });
  }

  return (
    <li className="flex flex-wrap items-start gap-3 py-3.5 first:pt-0 last:pb-0">
      <IconTile icon={icon} tone="primary" />
      <div className="min-w-40 flex-1">
        <ContentBody content={content} />
        <p className="text-[13px] text-textMuted">
          {label} · Can be restored until {formatDate(expiresAt)}
        </p>
      </div>
      <Button variant="secondary" size="small" icon={ACTIONS.restore.icon} label="Restore" onClick={handleRestore} />
    </li>
  );
}

export function HiddenContentSection({ userId }: { userId: string }) {
  const [count, setCount] = useState(DETAIL_PAGE_SIZE);
  const { documents = [] } = useLiveQuery(queryHiddenContentOfUser(userId, count), { keepPreviousData: true });
  if (documents.length === 0) return null;
  return (
    <Section title="Hidden content">
      <ul className="divide-y divide-border">
        {documents.map((content) => (
          <HiddenRow key={formatTargetKey(content)} content={content} />
        ))}
      </ul>
      {documents.length === count && (
        <Button variant="ghost" label="Show older" onClick={() => setCount(count + DETAIL_PAGE_SIZE)} />
      )}
    </Section>
  );
}
