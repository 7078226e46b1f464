import { SHADOWS } from '@nearlight/common';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, View, type LayoutChangeEvent } from 'react-native';
import type { Menu, MenuAction } from '../../hooks/chat/useConversationScope';
import { Entrance, Icon, Text, useBottomInset } from '../shared';
import { shieldTap } from '../shared/TapShield';

const GAP = 8;

function MenuItem({ action: { label, icon, hint, isLocked }, onPress }: { action: MenuAction; onPress: () => void }) {
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      accessibilityHint={hint}
      onPress={(event) => {
        shieldTap(event);
        onPress();
      }}
      className="-mt-px min-h-12 flex-row items-center gap-4 border-t border-border/70 px-4 py-2 active:bg-surfaceMuted"
    >
      <View className="shrink grow">
        <Text weight="semibold">{label}</Text>
        {hint !== undefined && (
          <Text variant="footnote" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      <Icon name={isLocked ? 'lock-closed' : icon} color={isLocked ? 'textMuted' : 'text'} />
    </Pressable>
  );
}

interface VerticalBounds {
  y: number;
  height: number;
}

/** Below the anchor if the menu fits there, else above it, and always inside the parent. */
function calculateTop(anchor: VerticalBounds, parent: VerticalBounds, menuHeight: number): number {
  const anchorTop = anchor.y - parent.y;
  const topBelowAnchor = anchorTop + anchor.height + GAP;
  const fitsBelow = topBelowAnchor + menuHeight <= parent.height;
  return Math.max(GAP, fitsBelow ? topBelowAnchor : anchorTop - GAP - menuHeight);
}

/** Covers its parent. Unlike a Modal, it leaves the keyboard open. */
export function PopoverMenu({ menu: { label, actions, anchor, side }, onClose }: { menu: Menu; onClose: () => void }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const parentRef = useRef<View>(null);
  const [top, setTop] = useState<number | null>(null);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function positionMenu({ nativeEvent: { layout } }: LayoutChangeEvent) {
    parentRef.current?.measureInWindow((_x, parentY, _width, parentHeight) => {
      const parent = { y: parentY, height: parentHeight - bottomInset };
      anchor?.measureInWindow((_anchorX, y, _anchorWidth, height) =>
        setTop(calculateTop({ y, height }, parent, layout.height)),
      );
    });
  }

  function runAction(action: MenuAction) {
    onClose();
    action.onPress();
  }

  return (
    <View ref={parentRef} accessibilityViewIsModal onAccessibilityEscape={onClose} className="absolute inset-0 z-20">
      <Pressable role="button" aria-label={t('shared.close')} onPress={onClose} className="flex-1" />
      <View
        onLayout={positionMenu}
        className={`absolute min-w-[210px] max-w-[85%] ${side === 'left' ? 'left-4' : 'right-4'}`}
        style={{ top: top ?? 0, opacity: top === null ? 0 : 1 }}
      >
        <Entrance>
          <View className="rounded-[18px] border border-border/70 bg-surface" style={{ boxShadow: SHADOWS.floating }}>
            <View role="menu" aria-label={label} className="overflow-hidden rounded-[17px]">
              {actions.map((action) => (
                <MenuItem key={action.label} action={action} onPress={() => runAction(action)} />
              ))}
            </View>
          </View>
        </Entrance>
      </View>
    </View>
  );
}
