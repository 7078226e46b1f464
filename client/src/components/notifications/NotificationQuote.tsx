import { useTranslation } from 'react-i18next';
import type { LookupStatus } from '../../hooks/moments/useMomentPreview';
import { Skeleton, SkeletonGroup, Text } from '../shared';

/** The text of a reply or an Ultra Spark. */
export function NotificationQuote({ status, text }: { status: LookupStatus; text: string | undefined }) {
  const { t } = useTranslation();

  if (text !== undefined) {
    return (
      <Text variant="quote" style={{ fontSize: 17, lineHeight: 24 }}>
        {t('shared.quote', { text })}
      </Text>
    );
  }
  if (status === 'loading') {
    return (
      <SkeletonGroup className="py-1">
        <Skeleton className="h-4 w-4/5" />
      </SkeletonGroup>
    );
  }
  return (
    <Text variant="caption" color="textMuted">
      {t(status === 'error' ? 'notifications.replyUnloaded' : 'notifications.replyGone')}
    </Text>
  );
}
