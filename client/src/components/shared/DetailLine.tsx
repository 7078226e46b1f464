import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';

const SEPARATOR_WIDTH = 11;

interface DetailLineProps {
  phrases: (string | null | undefined)[];
  variant?: 'caption' | 'label';
}

/**
 * "under 5 km · 3 days left", without the absent phrases. Every phrase follows a separator, and the negative margin
 * clips the first separator of each line, so that a wrapped line neither starts nor ends with one.
 */
export function DetailLine({ phrases, variant = 'caption' }: DetailLineProps) {
  const separatorWidth = SEPARATOR_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="shrink overflow-hidden">
      <View className="flex-row flex-wrap" style={{ marginLeft: -separatorWidth }}>
        {phrases.filter(Boolean).map((phrase) => (
          <View key={phrase} className="max-w-full flex-row">
            <Text
              aria-hidden
              variant={variant}
              weight="medium"
              color="textMuted"
              className="text-center"
              style={{ width: separatorWidth }}
            >
              ·
            </Text>
            <Text variant={variant} weight="medium" color="textMuted" className="shrink">
              {phrase}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
