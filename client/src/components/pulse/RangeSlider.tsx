import { SHADOWS } from '@nearlight/common';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

const THUMB_TARGET_SIZE = 44;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Bound = 'lower' | 'upper';

interface RangeSliderProps {
  minimum: number;
  maximum: number;
  range: Record<Bound, number>;
  labels: Record<Bound, string>;
  onChange: (range: Record<Bound, number>) => void;
}

/** Selects a range of whole numbers with two thumbs. React Native has no slider of its own. */
export function RangeSlider({ minimum, maximum, range, labels, onChange }: RangeSliderProps) {
  const [trackWidth, setTrackWidth] = useState(0);
  const dragStart = useRef({ pageX: 0, value: 0 });
  const stepWidth = trackWidth / (maximum - minimum);
  const limits = { lower: [minimum, range.upper], upper: [range.lower, maximum] } as const;
  // Where the thumbs overlap, the one with more room to move must be on top.
  const topBound = range.lower > (minimum + maximum) / 2 ? 'lower' : 'upper';

  function moveThumb(bound: Bound, value: number) {
    const [lowestValue, highestValue] = limits[bound];
    const newValue = Math.min(highestValue, Math.max(lowestValue, Math.round(value)));
    if (newValue !== range[bound]) onChange({ ...range, [bound]: newValue });
  }

  function startDrag(bound: Bound, { nativeEvent }: GestureResponderEvent) {
    dragStart.current = { pageX: nativeEvent.pageX, value: range[bound] };
    // Keeps Android's scroll view from taking over the drag.
    return true;
  }

  function continueDrag(bound: Bound, { nativeEvent }: GestureResponderEvent) {
    moveThumb(bound, dragStart.current.value + (nativeEvent.pageX - dragStart.current.pageX) / stepWidth);
  }

  return (
    <View className="-mx-2 h-11 select-none justify-center">
      <View
        className="h-1.5 rounded-full bg-border"
        style={{ marginHorizontal: THUMB_TARGET_SIZE / 2 }}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <View
          className="h-1.5 bg-primary"
          style={{ marginLeft: (range.lower - minimum) * stepWidth, width: (range.upper - range.lower) * stepWidth }}
        />
      </View>
      {(['lower', 'upper'] as const).map((bound) => (
        <View
          key={bound}
          accessible
          role="slider"
          aria-label={labels[bound]}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={range[bound]}
          aria-valuetext={String(range[bound])}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveThumb(bound, range[bound] + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={(event) => startDrag(bound, event)}
          onResponderMove={(event) => continueDrag(bound, event)}
          className="absolute top-0 h-11 w-11 items-center justify-center"
          style={{ left: (range[bound] - minimum) * stepWidth, zIndex: bound === topBound ? 1 : 0 }}
        >
          <View
            className="h-7 w-7 rounded-full border-2 border-primary bg-surface"
            style={{ boxShadow: SHADOWS.card }}
          />
        </View>
      ))}
    </View>
  );
}
