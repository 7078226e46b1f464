import type { AuditEntry, ModeratorAction } from '@nearlight/common';
import { Link } from 'wouter';
import { ACTIONS, TARGET_TYPES } from '../../constants/labels';
import { formatCount } from '../../services/format';
import { EventRow } from './EventRow';

const ACCOUNT_ACTIONS: ModeratorAction[] = ['hideMessages', 'suspend', 'reinstate', 'placeHold', 'liftHold'];

/** `userName` adds a link to the user whom the entry is about. */
export function AuditRow({ entry, userName }: { entry: AuditEntry; userName?: string }) {
  const { action, targetType, authorId, moderatorName, resolvedItemCount, reason, createdAt } = entry;
  const { pastTense, icon, tone } = ACTIONS[action];
  const isAboutAccount = targetType === 'user' && ACCOUNT_ACTIONS.includes(action);
  const details = [
    `By ${moderatorName ?? 'a former moderator'}`,
    isAboutAccount ? 'Account' : TARGET_TYPES[targetType].label,
    resolvedItemCount > 0 && `${formatCount(resolvedItemCount, 'item')} closed`,
  ];
  const title = (
    <>
      {pastTense}
      {userName !== undefined && ' · '}
      {userName !== undefined && (
        <Link href={`/members/${authorId}`} className="text-primary underline underline-offset-2">
          <bdi>{userName}</bdi>
        </Link>
      )}
    </>
  );
  return (
    <EventRow
      icon={icon}
      tone={tone}
      title={title}
      source={details.filter(Boolean).join(' · ')}
      timestamp={createdAt}
      text={reason}
    />
  );
}
