import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorToken } from '@nearlight/common';
import { useContext } from 'react';
import type { IconName } from '../../constants/icons';
import { useColors } from '../../hooks/shared/useColors';
import { MaxFontScaleContext } from './FontScaleLimit';

const MAX_FONT_SCALE = 1.5;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Grows with the system text size, for an icon that is aligned with a line of text. */
  isInline?: boolean;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'text', isInline = false }: IconProps) {
  const colors = useColors();
  const maxFontScale = Math.min(MAX_FONT_SCALE, useContext(MaxFontScaleContext));
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={maxFontScale}
    />
  );
}
