import type { ColorToken, LegalDocumentName } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { Text } from '../shared';

interface LegalLinkProps {
  name: LegalDocumentName;
  label: string;
  color?: ColorToken;
}

export function LegalLink({ name, label, color = 'primary' }: LegalLinkProps) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="link"
      aria-label={label}
      hitSlop={{ top: 10, bottom: 10, left: 6, right: 6 }}
      onPress={() => navigation.navigate('Legal', { name })}
      className="py-1 active:opacity-60"
    >
      <Text variant="footnote" color={color} className="underline">
        {label}
      </Text>
    </Pressable>
  );
}
