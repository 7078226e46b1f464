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
    <View
      className={`w-[50px] flex-row rounded-full border-[1.5px] p-[2.5px] ${isOn ? 'border-primary bg-primary' : 'border-borderStrong bg-surfaceNeutral'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className={`h-[22px] w-[22px] rounded-full ${isOn ? 'bg-onPrimary' : 'bg-borderStrong'}`} />
      </Animated.View>
    </View>
  );
}
