import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@nearlight/common';
import { Appearance } from 'react-native';
import { create } from 'zustand';

// One listener serves every text and icon. The scheme is never read during a render: Chromium drops the change event
// of a media query that is read between the change and the event.
const useColorSchemeStore = create<{ isDark: boolean }>((setState) => {
  Appearance.addChangeListener(({ colorScheme }) => setState({ isDark: colorScheme === 'dark' }));
  return { isDark: Appearance.getColorScheme() === 'dark' };
});

export function useIsDarkScheme(): boolean {
  return useColorSchemeStore((state) => state.isDark);
}

/** The current colour scheme's tokens, for SVG and for props that take a colour instead of a class. */
export function useColors(): Colors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
}
