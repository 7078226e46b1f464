import { SHADOWS } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { Icon, Text } from '../shared';

export interface BubbleOwner {
  isOwn: boolean;
  /** Opens the report sheet. Absent on an own message. */
  onReport?: () => void;
}

interface BubbleProps extends BubbleOwner {
  children: ReactNode;
  /** The name of a pressable bubble. A text bubble is read as its text, with this as the hint. */
  label: string;
  onPress?: () => void;
  className?: string;
}

function getShapeClassName(isOwn: boolean): string {
  return `max-w-[82%] rounded-[22px] ${isOwn ? 'rounded-br-md' : 'rounded-bl-md'}`;
}

export function Bubble({ children, label, isOwn, onPress, onReport, className = 'px-4 py-2.5' }: BubbleProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={onPress ? label : undefined}
      accessibilityHint={onPress ? undefined : label}
      accessibilityActions={onReport && [{ name: 'report', label: t('chat.message.report') }]}
      onAccessibilityAction={onReport}
      onPress={onPress && (() => onPress())}
      onLongPress={onReport}
      className={`min-h-11 justify-center active:opacity-80 ${getShapeClassName(isOwn)} ${isOwn ? 'bg-primary' : 'bg-surface'} ${className}`}
      style={isOwn ? undefined : { boxShadow: SHADOWS.card }}
    >
      {children}
    </Pressable>
  );
}

export function TextBubble({ body, senderLabel, ...owner }: BubbleOwner & { body: string; senderLabel: string }) {
  return (
    <Bubble {...owner} label={senderLabel}>
      <Text color={owner.isOwn ? 'onPrimary' : 'text'}>{body}</Text>
    </Bubble>
  );
}

/** Replaces a message whose content is gone. */
export function EmptyBubble({ icon, text, isOwn }: { icon: IconName; text: string; isOwn: boolean }) {
  return (
    <View className={`min-h-11 flex-row items-center gap-2 border border-border px-4 py-2 ${getShapeClassName(isOwn)}`}>
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
