import { SHADOWS } from '@nearlight/common';
import { useEffect } from 'react';
import { AccessibilityInfo, View, Pressable } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSheetStore } from '../../core/sheetStore';
import { hideToast, useToastStore, type Toast } from '../../core/toastStore';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useBottomBarHeight } from './bottomBars';
import { Entrance } from './Entrance';
import { FontScaleLimit } from './FontScaleLimit';
import { Icon } from './Icon';
import { useBottomInset, useTopInset } from './insets';
import { shieldTap } from './TapShield';
import { Text } from './Text';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;
const BOTTOM_BAR_GAP = 10;

type ToastEdge = 'top' | 'bottom';

function ToastView({ toast, edge }: { toast: Toast; edge: ToastEdge }) {
  const top = useTopInset();
  const bottom = Math.max(useBottomInset(), useBottomBarHeight() + BOTTOM_BAR_GAP);
  const { isNarrow } = useWindowSize();
  const { action } = toast;
  const isError = toast.tone === 'error';

  return (
    <View
      className={`absolute inset-x-5 ${action ? '' : 'pointer-events-none'}`}
      style={edge === 'top' ? { top } : { bottom }}
    >
      <KeyboardStickyView enabled={edge === 'bottom'}>
        <Entrance key={toast.message}>
          <View
            accessible={action === undefined}
            role={isError ? 'alert' : 'status'}
            className={`min-h-12 flex-row items-center gap-2.5 rounded-button border bg-inverseSurface px-4 py-3 ${isError ? 'border-heroDanger' : 'border-onHero/20'}`}
            style={{ boxShadow: SHADOWS.floating }}
          >
            <Icon
              name={toast.icon ?? (isError ? 'alert-circle' : 'checkmark-circle')}
              size={19}
              color={isError ? 'heroDanger' : 'heroAccent'}
            />
            {/* In a narrow window, the action moves below a message that needs the whole width. */}
            <View
              className={`flex-1 flex-row items-center justify-end gap-x-2.5 gap-y-1.5 ${isNarrow ? 'flex-wrap' : ''}`}
            >
              <Text variant="label" color="onHero" className="shrink grow">
                {toast.message}
              </Text>
              {action && (
                <Pressable
                  role="button"
                  hitSlop={14}
                  onPress={shieldTap(() => {
                    hideToast();
                    action.onPress();
                  })}
                  className="active:opacity-60"
                >
                  <Text variant="label" weight="bold" color="heroAccent">
                    {action.label}
                  </Text>
                </Pressable>
              )}
            </View>
          </View>
        </Entrance>
      </KeyboardStickyView>
    </View>
  );
}

/** Draws the toast of `showToast`. A sheet covers the app's host, so the top sheet draws it in its own. */
export function ToastHost({ sheetId }: { sheetId?: string }) {
  const toast = useToastStore((state) => state.toast);
  const isOnTop = useSheetStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);

  // Only the app's host runs this, so that neither repeats when the toast moves into or out of a sheet.
  useEffect(() => {
    if (toast === null || sheetId !== undefined) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.durationMs ?? BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, sheetId]);

  if (toast === null || !isOnTop) return null;
  return (
    <FontScaleLimit>
      <ToastView toast={toast} edge={sheetId === undefined ? 'bottom' : 'top'} />
    </FontScaleLimit>
  );
}
