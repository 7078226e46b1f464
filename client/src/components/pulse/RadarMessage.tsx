import { View } from 'react-native';
import { Button, Text, type ButtonProps } from '../shared';

interface RadarMessageProps {
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty or error state. The radar above it is its illustration. */
export function RadarMessage({ title, message, action }: RadarMessageProps) {
  return (
    <View className="items-center gap-1.5 px-5 pt-1">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="label" weight="medium" color="textMuted" className="max-w-[320px] text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-[200px] px-6" />}
    </View>
  );
}
