import type { MomentPreview } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { MOMENT_ICON } from '../../constants/icons';
import type { LookupStatus } from '../../hooks/moments/useMomentPreview';
import { Card, QuoteLabel, Skeleton, SkeletonGroup, Text } from '../shared';

interface MomentQuoteProps {
  status: LookupStatus;
  moment: MomentPreview | null;
  /** The caption above the text, such as "From the Moment you opened". */
  label: string;
}

export function MomentQuote({ status, moment, label }: MomentQuoteProps) {
  const { t } = useTranslation();
  const labelColor = status === 'unavailable' ? 'textMuted' : 'onSecondaryContainer';

  return (
    <Card className="gap-1.5">
      <QuoteLabel icon={MOMENT_ICON} label={label} color={labelColor} />
      {moment !== null && (
        <Text variant="quote" numberOfLines={8}>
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
    </Card>
  );
}
