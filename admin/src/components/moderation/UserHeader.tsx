import type { ModeratedUser } from '@nearlight/common';
import type { ReactNode } from 'react';
import { IoBan, IoShieldCheckmark } from 'react-icons/io5';
import { formatDate } from '../../services/format';
import { Avatar } from '../shared/Avatar';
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
      <div className="flex flex-wrap items-center gap-4">
        <Avatar userId={userId} name={user?.displayName} size={64} />
        <div className="min-w-40 flex-1">
          <h2 className="user-text font-serif text-2xl font-normal">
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
