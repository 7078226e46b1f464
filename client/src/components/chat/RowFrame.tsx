import type { ColorToken } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

function UnreadDivider() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 self-stretch py-2">
      <View className="h-px flex-1 bg-primary/40" />
      <Text role="heading" variant="footnote" weight="bold" color="primary">
        {t('chat.unreadDivider')}
      </Text>
      <View className="h-px flex-1 bg-primary/40" />
    </View>
  );
}

interface RowFrameProps {
  children: ReactNode;
  isOwn: boolean;
  startsDay: boolean;
  startsUnread?: boolean;
  endsGroup: boolean;
  createdAt: number;
}

export function RowFrame({ children, isOwn, startsDay, startsUnread = false, endsGroup, createdAt }: RowFrameProps) {
  return (
    <View className={`gap-1 px-4 ${isOwn ? 'items-end' : 'items-start'} ${endsGroup ? 'pb-2.5' : 'pb-1.5'}`}>
      {startsUnread && <UnreadDivider />}
      {startsDay && <DaySeparator timestamp={createdAt} />}
      {children}
    </View>
  );
}

/** Limits the width of a bubble and of what is attached to it. */
export function BubbleColumn({ isOwn, children }: { isOwn: boolean; children: ReactNode }) {
  return <View className={`max-w-[84%] gap-1 ${isOwn ? 'items-end' : 'items-start'}`}>{children}</View>;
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
    <View className="max-w-[84%] flex-row items-center gap-1 px-1">
      {icon !== undefined && <Icon name={icon} size={14} color={color} />}
      <Text variant="footnote" color={color} className="shrink">
        {text}
      </Text>
      {children}
    </View>
  );
}
