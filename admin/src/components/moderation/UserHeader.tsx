import type { ModeratedUser } from '@nearlight/common';
import type { ReactNode } from 'react';
import { IoBan, IoShieldCheckmark } from 'react-icons/io5';
import { formatDate } from '../../services/format';
import { Avatar } from '../shared/Avatar';
import { Cover } from '../shared/Cover';
import { Tag } from '../shared/Tag';

export function getUserName(user: ModeratedUser | null | undefined): string {
  if (user === null || user?.status === 'deleted') return 'Deleted account';
  return user?.displayName ?? 'Member';
}

interface UserHeaderProps {
  userId: string;
  user: ModeratedUser | null | undefined;
  action: ReactNode;
}

export function UserHeader({ userId, user, action }: UserHeaderProps) {
  return (
    <div className="flex flex-col gap-3">
      <div className="card overflow-hidden">
        <Cover userId={userId} interests={user?.interests ?? []} />
        <div className="flex flex-wrap items-center gap-x-4 gap-y-3 px-5 pb-4 pt-3">
          <span className="relative -mt-9 self-start rounded-full bg-surface p-1">
            <Avatar userId={userId} name={user?.displayName} size={72} />
          </span>
          <div className="min-w-36 flex-1">
            <h2 className="overflow-hidden font-serif text-2xl font-normal [overflow-wrap:anywhere]">
              <bdi>{getUserName(user)}</bdi>
              {user?.age ? `, ${user.age}` : ''}
            </h2>
            <div className="mt-1 flex min-h-6 flex-wrap items-center gap-2 text-sm text-textMuted">
              {user && `${user.status === 'deleted' ? 'Deleted' : 'Joined'} ${formatDate(user.createdAt)}`}
              {user?.verified && <Tag label="Verified" tone="info" icon={IoShieldCheckmark} />}
            </div>
          </div>
          {action}
        </div>
      </div>
      {user?.suspensionReason && (
        <div className="flex gap-3 rounded-button bg-dangerContainer p-4 text-sm text-onDangerContainer">
          <IoBan aria-hidden size={20} className="shrink-0" />
          <p className="user-text">
            <strong className="font-bold">Suspended:</strong> {user.suspensionReason}
          </p>
        </div>
      )}
    </div>
  );
}
