import { WAVEFORM_BAR_COUNT, type ColorToken } from '@nearlight/common';
import { View } from 'react-native';
import { useColors } from '../../hooks/shared/useColors';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** From 0 to 100. Fewer than WAVEFORM_BAR_COUNT are padded with silence. */
  levels: number[];
  /** The fraction of the bars that is drawn in full colour. */
  progress: number;
  color: ColorToken;
}

export function Waveform({ levels, progress, color }: WaveformProps) {
  const colors = useColors();
  return (
    <View aria-hidden className="h-7 flex-1 flex-row items-center justify-between overflow-hidden">
      {Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => (
        <View
          key={index}
          className="w-[2.2%] rounded-full"
          style={{
            height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * (levels[index] ?? 0)) / 100,
            backgroundColor: colors[color],
            opacity: index < progress * WAVEFORM_BAR_COUNT ? 1 : 0.4,
          }}
        />
      ))}
    </View>
  );
}
