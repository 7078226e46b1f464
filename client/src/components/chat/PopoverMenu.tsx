import { SHADOWS } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import type { Menu, MenuAction } from '../../hooks/chat/useConversationScope';
import { useColors } from '../../hooks/shared/useColors';
import { Entrance, Icon, shieldTap, Text, useBottomInset } from '../shared';

const GAP = 8;

function MenuItem({ action: { label, icon, hint, isLocked }, onPress }: { action: MenuAction; onPress: () => void }) {
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      accessibilityHint={hint}
      onPress={shieldTap(onPress)}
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

/** Below the anchor if the menu fits there, else above it, and always inside the parent. */
function calculateTop(anchor: LayoutRectangle, parentHeight: number, menuHeight: number): number {
  const topBelowAnchor = anchor.y + anchor.height + GAP;
  const fitsBelow = topBelowAnchor + menuHeight <= parentHeight;
  return Math.max(GAP, fitsBelow ? topBelowAnchor : anchor.y - GAP - menuHeight);
}

/** Dims everything but `bounds`, with a shadow that is as large as the window. */
function AnchorScrim({ bounds: { x, y, width, height } }: { bounds: LayoutRectangle }) {
  const { scrim } = useColors();
  const spreadDistance = useWindowDimensions().height;
  const boxShadow = `0 0 0 ${spreadDistance}px ${scrim}`;
  return (
    <View
      className="pointer-events-none absolute rounded-[22px] opacity-40"
      style={{ left: x, top: y, width, height, boxShadow }}
    />
  );
}

/** Covers its parent. Unlike a Modal, it leaves the keyboard open. */
export function PopoverMenu({ menu: { label, actions, anchor, side }, onClose }: { menu: Menu; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const parentRef = useRef<View>(null);
  const [position, setPosition] = useState<{ anchorBounds: LayoutRectangle; top: number } | null>(null);

  // Below a screen that a push has opened, the menu would consume Android's back button.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function positionMenu({ nativeEvent: { layout } }: LayoutChangeEvent) {
    parentRef.current?.measureInWindow((parentX, parentY, _parentWidth, parentHeight) =>
      anchor?.measureInWindow((x, y, width, height) => {
        const anchorBounds = { x: x - parentX, y: y - parentY, width, height };
        setPosition({ anchorBounds, top: calculateTop(anchorBounds, parentHeight - bottomInset, layout.height) });
      }),
    );
  }

  function runAction(action: MenuAction) {
    onClose();
    action.onPress();
  }

  return (
    <View ref={parentRef} accessibilityViewIsModal onAccessibilityEscape={onClose} className="absolute inset-0 z-20">
      <Pressable role="button" aria-label={t('shared.close')} onPress={onClose} className="flex-1" />
      {position !== null && <AnchorScrim bounds={position.anchorBounds} />}
      <View
        onLayout={positionMenu}
        className={`absolute min-w-[210px] max-w-[85%] ${side === 'left' ? 'left-4' : 'right-4'}`}
        style={{ top: position?.top ?? 0, opacity: position === null ? 0 : 1 }}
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
