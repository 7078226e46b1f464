import { ACCENT_GRADIENTS } from '@nearlight/common';
import { createContext, use } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../hooks/shared/useColors';

export type Hue = keyof typeof ACCENT_GRADIENTS;

/** Prefixes the gradient ids, which must be unique among all mounted illustrations. */
export const GradientIdContext = createContext('');

/** Returns the `fill` value of each hue's gradient. */
export function useGradientFill(): (hue: Hue) => string {
  const idPrefix = use(GradientIdContext);
  return (hue) => `url(#${idPrefix}${hue})`;
}

interface ShapeProps {
  x: number;
  y: number;
  size: number;
}

export function Sparkle({ x, y, size, fill }: ShapeProps & { fill: string }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${size / 20})`}
      d="M0-10C1-3 3-1 10 0 3 1 1 3 0 10-1 3-3 1-10 0-3-1-1-3 0-10Z"
      fill={fill}
    />
  );
}

export function Bolt({ x, y, size, fill }: ShapeProps & { fill: string }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${size / 40})`}
      d="M5-19-12 3H-2L-5 19 12-3H2Z"
      fill={fill}
      stroke={fill}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
}

/** An avatar without an initial. */
export function Orb({ x, y, size, hue }: ShapeProps & { hue: Hue }) {
  const colors = useColors();
  const getFill = useGradientFill();
  return (
    <G transform={`translate(${x} ${y}) scale(${size / 40})`}>
      <Circle r={23} fill={colors.surfaceRaised} />
      <Circle r={20} fill={getFill(hue)} />
      <Path d="M19.6 4A20 20 0 0 1-4 19.6 16 16 0 0 1 19.6 4Z" fill={colors.onHero} opacity={0.22} />
      <Circle cx={-7} cy={-8} r={5} fill={colors.onHero} opacity={0.25} />
    </G>
  );
}

interface PanelProps {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function Panel({ x, y, width, height }: PanelProps) {
  const colors = useColors();
  return (
    <>
      <Rect x={x} y={y + 5} width={width} height={height} rx={16} fill={ACCENT_GRADIENTS.plum[1]} opacity={0.14} />
      <Rect x={x} y={y} width={width} height={height} rx={16} fill={colors.surfaceRaised} />
    </>
  );
}

export function TextLine({ x, y, width, fill }: Omit<PanelProps, 'height'> & { fill?: string }) {
  const colors = useColors();
  return <Rect x={x} y={y} width={width} height={6} rx={3} fill={fill ?? colors.primary} opacity={fill ? 0.85 : 0.3} />;
}

/** A white, round-capped stroke on top of a gradient shape. */
export function Glyph({ path, width = 7 }: { path: string; width?: number }) {
  const colors = useColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.onHero}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
