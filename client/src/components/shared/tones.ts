import type { ColorToken } from '@nearlight/common';

/** A tinted container with the text colour that is legible on it. */
export const TONES = {
  neutral: { containerClassName: 'bg-surfaceNeutral', color: 'textMuted' },
  primary: { containerClassName: 'bg-primaryContainer', color: 'onPrimaryContainer' },
  info: { containerClassName: 'bg-secondaryContainer', color: 'onSecondaryContainer' },
  premium: { containerClassName: 'bg-premiumContainer', color: 'onPremiumContainer' },
  danger: { containerClassName: 'bg-dangerContainer', color: 'onDangerContainer' },
} as const satisfies Record<string, { containerClassName: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
