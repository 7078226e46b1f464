import type { ColorToken } from '@nearlight/common';
import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '../../hooks/shared/useColors';
import { MaxFontScaleContext } from './FontScaleLimit';

const FONT_FAMILIES = {
  serif: 'YoungSerif_400Regular',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

export const TEXT_STYLES = {
  hero: { fontFamily: FONT_FAMILIES.serif, fontSize: 36, lineHeight: 43 },
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 30, lineHeight: 37 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 21, lineHeight: 28 },
  quote: { fontFamily: FONT_FAMILIES.serif, fontSize: 18, lineHeight: 26 },
  excerpt: { fontFamily: FONT_FAMILIES.serif, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Replaces the variant's font. */
  weight?: keyof typeof FONT_FAMILIES;
}

export function Text({ variant = 'body', color = 'text', weight, style, maxFontSizeMultiplier, ...props }: TextProps) {
  const colors = useColors();
  const variantStyle = TEXT_STYLES[variant];
  const fontFamily = weight === undefined ? variantStyle.fontFamily : FONT_FAMILIES[weight];
  // Titles are large already; scaled further, single words no longer fit on a line.
  const variantMaxFontScale = variantStyle.fontSize > 20 ? 1.3 : 2;
  const maxFontScale = Math.min(maxFontSizeMultiplier ?? variantMaxFontScale, useContext(MaxFontScaleContext));
  // iOS does not scale a fixed line height. When rounding leaves the frame below it, the font shrinks to 4 points.
  const lineHeight = props.adjustsFontSizeToFit ? undefined : variantStyle.lineHeight;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[variantStyle, { fontFamily, lineHeight, color: colors[color] }, style]}
      {...props}
    />
  );
}
