import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@nearlight/common';
import { useColorScheme } from 'react-native';

/** The current colour scheme's tokens, for SVG and for props that take a colour instead of a class. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
