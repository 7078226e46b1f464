import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string;
  className?: string;
}

export function FieldError({ message, className = '' }: FieldErrorProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View accessible role="alert" className={`flex-row gap-1.5 ${className}`}>
      <Icon isInline name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
