import { View } from 'react-native';
import { Text } from './Text';

interface DetailLineProps {
  phrases: (string | null | undefined)[];
  variant?: 'caption' | 'label';
}

/**
 * "under 5 km · 3 days left", without the absent phrases. Every phrase follows a separator, and the negative margin
 * clips the first separator of each line, so that a wrapped line neither starts nor ends with one.
 */
export function DetailLine({ phrases, variant = 'caption' }: DetailLineProps) {
  return (
    <View className="shrink overflow-hidden">
      <View className="-ml-2.5 flex-row flex-wrap">
        {phrases.filter(Boolean).map((phrase) => (
          <View key={phrase} className="max-w-full flex-row">
            <Text aria-hidden variant={variant} weight="medium" color="textMuted" className="w-2.5 text-center">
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
