import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@nearlight/common';
import { Appearance, AppState } from 'react-native';
import { create } from 'zustand';

// One listener serves every text and icon. The scheme is never read during a render: Chromium drops the change event
// of a media query that is read between the change and the event.
const useColorSchemeStore = create<{ isDark: boolean }>((setState) => {
  const readScheme = () => ({ isDark: Appearance.getColorScheme() === 'dark' });

  // NativeWind's classes follow the scheme only while the app is active, and text must match their backgrounds.
  // iOS also reports both schemes in the background, while it takes the app switcher's snapshots.
  function updateScheme() {
    if (AppState.currentState === 'active') setState(readScheme());
  }

  Appearance.addChangeListener(updateScheme);
  AppState.addEventListener('change', updateScheme);
  return readScheme();
});

export function useIsDarkScheme(): boolean {
  return useColorSchemeStore((state) => state.isDark);
}

/** The current colour scheme's tokens, for SVG and for props that take a colour instead of a class. */
export function useColors(): Colors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
}
