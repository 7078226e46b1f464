import { useTranslation } from 'react-i18next';
import { Card, ExpandableText, QuoteLabel } from '../shared';

export function UltraMessage({ message }: { message: string | null }) {
  const { t } = useTranslation();
  return message === null ? null : <ExpandableText variant="quote" text={t('shared.quote', { text: message })} />;
}

interface UltraMessageCardProps {
  label: string;
  message: string;
  className?: string;
}

export function UltraMessageCard({ label, message, className = '' }: UltraMessageCardProps) {
  return (
    <Card variant="gold" className={`gap-1.5 ${className}`}>
      <QuoteLabel icon="star" label={label} color="onPremiumContainer" />
      <UltraMessage message={message} />
    </Card>
  );
}
