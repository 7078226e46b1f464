import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

function convertToRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createColorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hexColor]) => [`--${token.toLowerCase()}`, convertToRgbChannels(hexColor)]),
  );
}

/** The base styles that define the variables behind getTailwindColors, for `addBase`. */
export function getTailwindBaseStyles() {
  return {
    ':root': createColorVariables(LIGHT_COLORS),
    '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(DARK_COLORS) },
  };
}

/** Tailwind's `theme.colors`. A class such as `bg-surfaceMuted` follows the system's colour scheme. */
export function getTailwindColors(): Record<string, string> {
  const entries = Object.keys(LIGHT_COLORS).map((token) => [
    token,
    `rgb(var(--${token.toLowerCase()}) / <alpha-value>)`,
  ]);
  return { transparent: 'transparent', ...Object.fromEntries(entries) };
}

export const TAILWIND_BORDER_RADII = { input: '12px', button: '16px', card: '24px' };
