import { useEffect, useReducer } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_EXIT_DURATION_MS } from './SheetPresence';

const OPEN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: SHEET_EXIT_DURATION_MS };
const DISMISS_DISTANCE = 96;
/** In points per second. */
const DISMISS_VELOCITY = 800;
const ACTIVATION_DISTANCE = 12;

/** Slides a sheet in, lets it follow a downward drag, and slides it out while isClosing is true. */
export function useSheetMotion(isClosing: boolean, onClose: () => void) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  const isScrolled = useSharedValue(false);
  const isTouchInContent = useSharedValue(false);
  // A sheet that stays open after onClose, to ask about a draft for example, slides back.
  const [releaseCount, incrementReleaseCount] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => offset.set(isClosing ? withTiming(height, CLOSE_TIMING) : withTiming(0, OPEN_TIMING)),
    [releaseCount, height, isClosing, offset],
  );

  function releaseSheet(shouldClose: boolean) {
    if (shouldClose) onClose();
    incrementReleaseCount();
  }

  const scrollGesture = Gesture.Native()
    .onBegin(() => isTouchInContent.set(true))
    .onFinalize(() => isTouchInContent.set(false));

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(!isClosing)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .simultaneousWithExternalGesture(scrollGesture)
    .onChange(({ changeY }) => {
      // Scrolled content returns to its top before the sheet moves.
      if (offset.get() === 0 && isScrolled.get() && isTouchInContent.get()) return;
      offset.set(Math.max(0, offset.get() + changeY));
    })
    .onEnd(({ velocityY }, isCompleted) => {
      if (offset.get() === 0) return;
      scheduleOnRN(releaseSheet, isCompleted && (offset.get() > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY));
    });

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    isScrolled.set(nativeEvent.contentOffset.y > 0);
  }

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return { dragGesture, scrollGesture, handleScroll, panelStyle, scrimStyle };
}
