import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { Icon } from './Icon';
import { Text } from './Text';

/** A muted caption with an icon. */
export function Note({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-2">
      <Icon isInline name={icon} size={17} color="secondary" />
      <Text variant="caption" color="textMuted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
