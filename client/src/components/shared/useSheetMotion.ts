import { useCallback, useEffect, useMemo, useReducer } from 'react';
import { PanResponder, useWindowDimensions } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_EXIT_DURATION_MS, useIsSheetClosing } from './SheetPresence';

const OPEN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: SHEET_EXIT_DURATION_MS };
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 0.8;

/** Slides a sheet in, follows a drag, and slides it out before calling onClose. */
export function useSheetMotion(onClose: () => void) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  // A sheet that is still mounted after onClose, to ask about a draft for example, slides back in.
  const [closeCount, incrementCloseCount] = useReducer((count: number) => count + 1, 0);

  const isClosing = useIsSheetClosing();

  useEffect(
    () => offset.set(isClosing ? withTiming(height, CLOSE_TIMING) : withTiming(0, OPEN_TIMING)),
    [closeCount, height, isClosing, offset],
  );

  const dismissSheet = useCallback(() => {
    function finishDismissal() {
      onClose();
      incrementCloseCount();
    }
    offset.set(
      withTiming(height, CLOSE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(finishDismissal);
      }),
    );
  }, [height, offset, onClose]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.set(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy, vy }) => {
          if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) dismissSheet();
          else offset.set(withTiming(0, OPEN_TIMING));
        },
        onPanResponderTerminate: () => offset.set(withTiming(0, OPEN_TIMING)),
      }),
    [dismissSheet, offset],
  );

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return { dismissSheet, panHandlers, panelStyle, scrimStyle };
}
