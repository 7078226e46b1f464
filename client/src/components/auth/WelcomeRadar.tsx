import { AVATAR_GRADIENTS } from '@nearlight/common';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, Entrance, RadarRings } from '../shared';

const MAX_RADAR_SIZE = 340;
const MIN_RADAR_SIZE = 96;

/** Centres and diameters are fractions of the radar's size. */
const ILLUSTRATED_USERS = [
  { initial: 'M', hue: 'rose', x: 0.69, y: 0.34, diameter: 0.148, ring: 'goldGlow' },
  { initial: 'N', hue: 'sky', x: 0.31, y: 0.175, diameter: 0.124, ring: 'hero' },
  { initial: 'J', hue: 'teal', x: 0.145, y: 0.63, diameter: 0.13, ring: 'hero' },
  { initial: 'A', hue: 'amber', x: 0.76, y: 0.87, diameter: 0.118, ring: 'hero' },
  { initial: 'K', hue: 'moss', x: 0.935, y: 0.385, diameter: 0.1, ring: 'hero' },
] as const;

/** An illustration that takes the largest square that its flexible container leaves. */
export function WelcomeRadar() {
  const [size, setSize] = useState(0);

  return (
    <View
      aria-hidden
      className="my-3 flex-1"
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width - 12, layout.height, MAX_RADAR_SIZE))}
    >
      {size >= MIN_RADAR_SIZE && (
        <View className="absolute inset-0 items-center justify-center">
          <View>
            <RadarRings size={size} />
            {ILLUSTRATED_USERS.map(({ initial, hue, x, y, diameter, ring }, index) => (
              <Entrance
                key={initial}
                effect="pop"
                index={index * 2}
                style={{ position: 'absolute', left: (x - diameter / 2) * size, top: (y - diameter / 2) * size }}
              >
                <Avatar
                  user={{ userId: initial, displayName: initial }}
                  gradient={AVATAR_GRADIENTS[hue]}
                  size={diameter * size}
                  ring={ring}
                />
              </Entrance>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
