import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 160 };

/** The picture of a switch. The row around it is the control, which makes the whole row the touch target. */
export function SwitchTrack({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));

  return (
    <View className={`w-[50px] flex-row rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-borderStrong'}`}>
      <Animated.View style={thumbStyle}>
        <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-onPrimary' : 'bg-surface'}`} />
      </Animated.View>
    </View>
  );
}
