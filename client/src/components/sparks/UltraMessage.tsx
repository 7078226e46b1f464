import { Text } from '../shared';

export function UltraMessage({ message }: { message: string | null }) {
  return message === null ? null : <Text variant="quote">“{message}”</Text>;
}
