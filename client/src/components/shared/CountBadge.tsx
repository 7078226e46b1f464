import { View } from 'react-native';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Decorative: the surrounding control's label states the count. */
export function CountBadge({ count, className = '' }: CountBadgeProps) {
  if (count <= 0) return null;
  return (
    <View aria-hidden className={`h-5 min-w-5 items-center justify-center rounded-full bg-badge px-1.5 ${className}`}>
      <Text variant="footnote" weight="bold" color="onHero" maxFontSizeMultiplier={1.1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
