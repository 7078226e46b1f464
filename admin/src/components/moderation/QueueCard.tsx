import type { ModeratedUser, QueueGroup } from '@nearlight/common';
import { useEffect, useRef, type KeyboardEvent } from 'react';
import { MESSAGE_KIND_LABELS, REASON_LABELS, TARGET_TYPES } from '../../constants/labels';
import { formatCount } from '../../services/format';
import { Avatar } from '../shared/Avatar';
import { RelativeTime } from '../shared/RelativeTime';
import { Tag } from '../shared/Tag';
import { getUserName } from './UserHeader';

const OFFSETS_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface QueueCardProps {
  group: QueueGroup;
  user: ModeratedUser | null | undefined;
  isSelected: boolean;
  onOpen: () => void;
  onMove: (offset: number) => void;
}

function getExcerpt({ reports, flag }: QueueGroup): string {
  if (flag !== undefined)
    return flag.mediaKey === null ? flag.text.trim().replace(/\n+/g, ' · ') : MESSAGE_KIND_LABELS.image;
  const evidence = reports[0]?.evidence;
  const entry = evidence?.entries.findLast(({ isByAuthor }) => isByAuthor);
  return (entry && (entry.text ?? MESSAGE_KIND_LABELS[entry.kind])) ?? evidence?.profile?.bio ?? '';
}

function describeSource({ reports, flag }: QueueGroup): string {
  if (reports.length > 0) return formatCount(reports.length, 'report');
  return flag?.isRewrite ? 'rewritten' : 'flagged';
}

export function QueueCard({ group, user, isSelected, onOpen, onMove }: QueueCardProps) {
  const { target, reports, flag, createdAt } = group;
  const { label, icon } = TARGET_TYPES[target.targetType];
  const reasons = new Set([...reports.map(({ reason }) => reason), ...(flag?.category ? [flag.category] : [])]);
  const name = getUserName(user);
  const buttonRef = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    const button = buttonRef.current;
    if (!isSelected || button === null) return;
    button.scrollIntoView({ block: 'nearest' });
    if (button.closest('ul')?.contains(document.activeElement)) button.focus();
  }, [isSelected]);

  function handleKeyDown(event: KeyboardEvent): void {
    const offset = OFFSETS_BY_KEY[event.key];
    if (offset === undefined) return;
    event.preventDefault();
    onMove(offset);
  }

  return (
    <li>
      {/* The list is one tab stop; the arrow keys move inside it. */}
      <button
        ref={buttonRef}
        type="button"
        tabIndex={isSelected ? 0 : -1}
        aria-current={isSelected}
        onClick={onOpen}
        onKeyDown={handleKeyDown}
        className={`card flex w-full scroll-my-4 gap-3.5 p-4 text-left ${isSelected ? 'md:ring-2 md:ring-primary' : 'hover:ring-2 hover:ring-border'}`}
      >
        <Avatar userId={target.authorId} name={user?.displayName} badgeIcon={icon} />
        <span className="flex min-w-0 flex-1 flex-col gap-2">
          <span>
            <span className="flex items-baseline justify-between gap-2 text-[13px] text-textMuted">
              <bdi className="truncate text-base font-bold text-text">{name}</bdi>
              <RelativeTime timestamp={createdAt} />
            </span>
            <span className="block text-[13px] text-textMuted">
              {label} · {describeSource(group)}
            </span>
          </span>
          <span className="user-text line-clamp-2 !whitespace-normal text-sm empty:hidden">{getExcerpt(group)}</span>
          <span className="flex flex-wrap gap-1.5 empty:hidden">
            {[...reasons].map((reason) => (
              <Tag key={reason} label={REASON_LABELS[reason]} tone={reason === 'underage' ? 'urgent' : 'primary'} />
            ))}
          </span>
        </span>
      </button>
    </li>
  );
}
