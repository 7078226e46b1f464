import { SHADOWS } from '@nearlight/common';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import type { IconName } from '../../constants/icons';
import { playHaptic } from '../../core/haptics';
import { useConversationScope, type MenuAction } from '../../hooks/chat/useConversationScope';
import { Icon, Text } from '../shared';

export interface BubbleOwner {
  isOwn: boolean;
  /** Offered on a long press, and to a screen reader. */
  actions: MenuAction[];
}

export function getBubbleClassName(isOwn: boolean): string {
  return `max-w-full rounded-[22px] ${isOwn ? 'rounded-br-md' : 'rounded-bl-md'}`;
}

export function createAccessibilityActions(actions: Pick<MenuAction, 'label' | 'onPress'>[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }, index) => ({ name: String(index), label })),
    onAccessibilityAction: ({ nativeEvent }) => actions[Number(nativeEvent.actionName)]?.onPress(),
  };
}

/** `openMenu` shows `actions` beside the view that has `anchorRef`. */
export function useBubbleMenu({ isOwn, actions }: BubbleOwner) {
  const { t } = useTranslation();
  const { showOverlay } = useConversationScope();
  const anchorRef = useRef<View>(null);

  function openMenu() {
    if (actions.length === 0) return;
    playHaptic('impact');
    const side = isOwn ? 'right' : 'left';
    showOverlay({ type: 'menu', menu: { label: t('chat.message.actions'), actions, anchor: anchorRef.current, side } });
  }
  return { anchorRef, openMenu };
}

interface MediaBubbleProps extends BubbleOwner {
  children: ReactNode;
  label: string;
  onPress?: () => void;
  className: string;
}

/** The frame of an image or a voice message. */
export function MediaBubble({ children, label, isOwn, actions, onPress, className }: MediaBubbleProps) {
  const { anchorRef, openMenu } = useBubbleMenu({ isOwn, actions });
  return (
    <Pressable
      ref={anchorRef}
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      {...createAccessibilityActions(actions)}
      onPress={onPress && (() => onPress())}
      onLongPress={openMenu}
      className={`min-h-11 justify-center active:opacity-80 ${getBubbleClassName(isOwn)} ${isOwn ? 'bg-primary' : 'bg-surface'} ${className}`}
      style={isOwn ? undefined : { boxShadow: SHADOWS.card }}
    >
      {children}
    </Pressable>
  );
}

/** Replaces a message whose content cannot be shown. */
export function EmptyBubble({ icon, text, isOwn }: { icon: IconName; text: string; isOwn: boolean }) {
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 border border-border px-4 py-2 ${getBubbleClassName(isOwn)}`}
    >
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
