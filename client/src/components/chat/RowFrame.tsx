import type { ColorToken } from '@nearlight/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useNowSelector } from '../../hooks/shared/useNow';
import { formatDay } from '../../locales/format';
import { Icon, Text } from '../shared';

function DaySeparator({ timestamp }: { timestamp: number }) {
  const day = useNowSelector((now) => formatDay(timestamp, now));
  return (
    <View className="mb-1.5 mt-2 self-center rounded-full bg-surfaceMuted px-3.5 py-1">
      <Text role="heading" variant="footnote" weight="semibold" color="textMuted">
        {day}
      </Text>
    </View>
  );
}

interface RowFrameProps {
  children: ReactNode;
  isOwn: boolean;
  startsDay: boolean;
  endsGroup: boolean;
  createdAt: number;
}

export function RowFrame({ children, isOwn, startsDay, endsGroup, createdAt }: RowFrameProps) {
  return (
    <View className={`gap-1 px-4 ${isOwn ? 'items-end' : 'items-start'} ${endsGroup ? 'pb-2.5' : 'pb-1.5'}`}>
      {startsDay && <DaySeparator timestamp={createdAt} />}
      {children}
    </View>
  );
}

interface StatusLineProps {
  text: string;
  icon?: IconName;
  color?: ColorToken;
  children?: ReactNode;
}

/** The small line below a bubble. */
export function StatusLine({ text, icon, color = 'textMuted', children }: StatusLineProps) {
  return (
    <View className="max-w-[82%] flex-row items-center gap-1 px-1">
      {icon !== undefined && <Icon name={icon} size={14} color={color} />}
      <Text variant="footnote" color={color} className="shrink">
        {text}
      </Text>
      {children}
    </View>
  );
}
