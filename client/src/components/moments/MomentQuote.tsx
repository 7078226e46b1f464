import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOMENT_ICON } from '../../constants/icons';
import { useMomentPreview } from '../../hooks/moments/useMomentPreview';
import { Card, QuoteLabel, Skeleton, SkeletonGroup, Text } from '../shared';

interface MomentQuoteProps {
  momentId: string;
  /** The caption above the text, such as "From the Moment you opened". */
  label: string;
  /** `card` is for the screen's background, and `inset` for use inside another card. */
  variant?: 'card' | 'inset';
  numberOfLines?: number;
  className?: string;
}

export function MomentQuote({
  momentId,
  label,
  variant = 'card',
  numberOfLines = 8,
  className = '',
}: MomentQuoteProps) {
  const { t } = useTranslation();
  const { status, moment } = useMomentPreview(momentId);
  const isInset = variant === 'inset';
  const labelColor = status === 'unavailable' ? 'textMuted' : 'onSecondaryContainer';

  const content = (
    <>
      <QuoteLabel icon={MOMENT_ICON} label={label} color={labelColor} />
      {moment !== null && (
        <Text variant={isInset ? 'body' : 'quote'} weight="serif" numberOfLines={numberOfLines}>
          {moment.text}
        </Text>
      )}
      {status === 'loading' && (
        <SkeletonGroup className="gap-2.5 py-1.5">
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-3/5" />
        </SkeletonGroup>
      )}
      {(status === 'unavailable' || status === 'error') && (
        <Text variant="caption" color="textMuted">
          {t(`moments.quote.${status}`)}
        </Text>
      )}
    </>
  );

  if (isInset)
    return <View className={`gap-1 rounded-button bg-surfaceMuted px-3.5 py-3 ${className}`}>{content}</View>;
  return <Card className={`gap-1.5 ${className}`}>{content}</Card>;
}
