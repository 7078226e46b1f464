import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors, useIsDarkScheme } from '../hooks/shared/useColors';

/** Colours the surfaces that the navigators draw themselves, which show during transitions. */
export function useNavigationTheme(): Theme {
  const baseTheme = useIsDarkScheme() ? DarkTheme : DefaultTheme;
  const { background, surface, primary, text, border } = useColors();
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background, card: surface, primary, text, border } }),
    [baseTheme, background, surface, primary, text, border],
  );
}
