import { useTranslation } from 'react-i18next';
import { Text } from '../shared';

export function UltraMessage({ message }: { message: string | null }) {
  const { t } = useTranslation();
  return message === null ? null : <Text variant="quote">{t('shared.quote', { text: message })}</Text>;
}
