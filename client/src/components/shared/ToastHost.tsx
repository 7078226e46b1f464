import { SHADOWS } from '@nearlight/common';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { hideToast, registerToastHost, useToastStore, type Toast } from '../../core/toastStore';
import { useBottomBarHeight } from './bottomBars';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { useBottomInset, useTopInset } from './insets';
import { Text } from './Text';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;
const BOTTOM_BAR_GAP = 10;

type ToastEdge = 'top' | 'bottom';

function ToastView({ toast, edge }: { toast: Toast; edge: ToastEdge }) {
  const top = useTopInset();
  const bottom = Math.max(useBottomInset(), useBottomBarHeight() + BOTTOM_BAR_GAP);
  const isError = toast.tone === 'error';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <View className="pointer-events-none absolute inset-x-5" style={edge === 'top' ? { top } : { bottom }}>
      <KeyboardStickyView enabled={edge === 'bottom'}>
        <Entrance key={toast.message}>
          <View
            accessible
            role={isError ? 'alert' : 'status'}
            className={`min-h-12 flex-row items-center gap-2.5 rounded-button border bg-inverseSurface px-4 py-3 ${isError ? 'border-heroDanger' : 'border-onHero/20'}`}
            style={{ boxShadow: SHADOWS.floating }}
          >
            <Icon
              name={toast.icon ?? (isError ? 'alert-circle' : 'checkmark-circle')}
              size={19}
              color={isError ? 'heroDanger' : 'heroAccent'}
            />
            <Text variant="label" color="onHero" className="flex-1">
              {toast.message}
            </Text>
          </View>
        </Entrance>
      </KeyboardStickyView>
    </View>
  );
}

/** Draws the toast of `showToast`. The app mounts one above the navigator, and each open sheet mounts its own. */
export function ToastHost({ edge = 'bottom' }: { edge?: ToastEdge }) {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  return toast === null ? null : <ToastView toast={toast} edge={edge} />;
}
