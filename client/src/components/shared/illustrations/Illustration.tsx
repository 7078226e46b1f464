import { ACCENT_GRADIENTS } from '@nearlight/common';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { useColors } from '../../../hooks/shared/useColors';
import { useWindowSize } from '../../../hooks/shared/useWindowSize';
import { ChatsScene, MomentsScene, NotificationsScene, PulseScene, SparksScene, SplitScene } from './featureScenes';
import { GradientIdContext, Sparkle } from './shapes';
import {
  BirthdayScene,
  ErrorScene,
  HourglassScene,
  LocationScene,
  LockedScene,
  MailScene,
  OfflineScene,
  PasskeyScene,
  ShieldScene,
  UpdateScene,
} from './statusScenes';

/** Each scene is drawn in a 240 × 180 view box, around the centre (120, 90). */
const SCENES = {
  pulse: PulseScene,
  moments: MomentsScene,
  sparks: SparksScene,
  chats: ChatsScene,
  notifications: NotificationsScene,
  split: SplitScene,
  location: LocationScene,
  offline: OfflineScene,
  error: ErrorScene,
  locked: LockedScene,
  shield: ShieldScene,
  mail: MailScene,
  passkey: PasskeyScene,
  hourglass: HourglassScene,
  birthday: BirthdayScene,
  update: UpdateScene,
};

export type IllustrationName = keyof typeof SCENES;

/** Omitted where it would push the text and the buttons off the screen. */
export function Illustration({ name, width = 240 }: { name: IllustrationName; width?: number }) {
  const colors = useColors();
  const idPrefix = useId();
  const Scene = SCENES[name];
  if (useWindowSize().isVeryShort) return null;

  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 240 180">
        <Defs>
          {Object.entries(ACCENT_GRADIENTS).map(([hue, [startColor, endColor]]) => (
            <LinearGradient key={hue} id={`${idPrefix}${hue}`} x1="0" y1="0" x2="1" y2="1">
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
          ))}
        </Defs>
        <Circle cx={120} cy={90} r={88} fill="none" stroke={colors.primary} strokeOpacity={0.16} />
        <Circle cx={120} cy={90} r={70} fill={colors.surfaceMuted} />
        <Sparkle x={34} y={36} size={15} fill={ACCENT_GRADIENTS.plum[0]} />
        <Sparkle x={214} y={92} size={11} fill={ACCENT_GRADIENTS.teal[0]} />
        <Circle cx={174} cy={21} r={3} fill={ACCENT_GRADIENTS.rose[0]} />
        <Circle cx={59} cy={153} r={2.5} fill={ACCENT_GRADIENTS.sky[0]} />
        <GradientIdContext value={idPrefix}>
          <Scene />
        </GradientIdContext>
      </Svg>
    </View>
  );
}
