import type { ModeratedUser } from '@nearlight/common';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { Avatar } from '../shared/Avatar';
import { getUserName } from './UserHeader';

interface UserRowProps {
  userId: string;
  user: ModeratedUser | null | undefined;
  detail: string | null;
  action: ReactNode;
}

export function UserRow({ userId, user, detail, action }: UserRowProps) {
  return (
    <li className="card flex flex-wrap items-center gap-3 p-4">
      <Avatar userId={userId} name={user?.displayName} size={48} />
      <div className="min-w-40 flex-1">
        <Link href={`/members/${userId}`} className="user-text text-base font-bold hover:underline">
          {getUserName(user)}
        </Link>
        <p className="user-text text-sm text-textMuted">{detail}</p>
      </div>
      {action}
    </li>
  );
}
