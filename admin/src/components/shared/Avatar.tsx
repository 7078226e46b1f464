import { getFirstCharacter, getUserGradient } from '@nearlight/common';
import type { IconType } from 'react-icons';
import { IoPerson } from 'react-icons/io5';

interface AvatarProps {
  userId: string;
  name: string | null | undefined;
  size?: number;
  badgeIcon?: IconType;
}

export function Avatar({ userId, name, size = 44, badgeIcon: BadgeIcon }: AvatarProps) {
  const backgroundImage = `linear-gradient(135deg, ${getUserGradient(userId).join(', ')})`;
  return (
    <span aria-hidden className="relative block shrink-0" style={{ width: size, height: size }}>
      <span
        className="flex size-full items-center justify-center overflow-hidden rounded-full font-serif font-normal text-onHero"
        style={{ backgroundImage, fontSize: size * 0.46 }}
      >
        {name ? getFirstCharacter(name.toUpperCase()) : <IoPerson />}
      </span>
      {BadgeIcon && (
        <span className="absolute -bottom-1 -right-1.5 flex size-6 items-center justify-center rounded-full bg-surface text-primary">
          <BadgeIcon size={13} />
        </span>
      )}
    </span>
  );
}
