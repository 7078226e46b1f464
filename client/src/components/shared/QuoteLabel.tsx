import type { ColorToken } from '@nearlight/common';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { Icon } from './Icon';
import { Text } from './Text';

/** The caption above a quoted Moment, reply or Ultra Spark. */
export function QuoteLabel({ icon, label, color }: { icon: IconName; label: string; color: ColorToken }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon isInline name={icon} size={13} color={color} />
      <Text variant="overline" color={color} className="shrink" style={{ letterSpacing: 0.3 }}>
        {label}
      </Text>
    </View>
  );
}
