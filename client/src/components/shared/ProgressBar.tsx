import { ACCENT_GRADIENTS } from '@nearlight/common';
import { View } from 'react-native';
import { useColors } from '../../hooks/shared/useColors';
import { GradientFill } from './GradientFill';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const colors = useColors();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 rounded-full bg-primaryContainer"
    >
      <View className="h-full overflow-hidden rounded-full" style={{ width: `${percentage}%` }}>
        <GradientFill gradient={[colors.primary, ACCENT_GRADIENTS.teal[0]]} direction="horizontal" />
      </View>
    </View>
  );
}
