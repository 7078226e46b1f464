import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOMENT_ICON } from '../../constants/icons';
import { useMomentPreview, type LookupStatus } from '../../hooks/moments/useMomentPreview';
import { Icon, Skeleton, SkeletonGroup, Text } from '../shared';

interface ReplyQuoteProps {
  momentId: string;
  status: LookupStatus;
  text: string | undefined;
}

/** A reply to the user's Moment, under the start of that Moment. */
export function ReplyQuote({ momentId, status, text }: ReplyQuoteProps) {
  const { t } = useTranslation();
  const { moment } = useMomentPreview(momentId);

  if (status === 'loading') {
    return (
      <SkeletonGroup className="gap-2.5 py-1">
        <Skeleton className="h-3 w-3/5" />
        <Skeleton className="h-4 w-4/5" />
      </SkeletonGroup>
    );
  }
  if (text === undefined) {
    return (
      <Text variant="caption" color="textMuted">
        {t(status === 'error' ? 'notifications.replyLoadError' : 'notifications.replyUnavailable')}
      </Text>
    );
  }
  return (
    <View className="gap-1.5">
      {moment !== null && (
        <View className="flex-row items-center gap-1.5 rounded-xl bg-surfaceMuted px-2.5 py-1.5">
          <Icon isInline name={MOMENT_ICON} size={13} color="onSecondaryContainer" />
          <Text variant="caption" color="textMuted" numberOfLines={2} className="flex-1">
            {moment.text}
          </Text>
        </View>
      )}
      <Text variant="excerpt" numberOfLines={8}>
        {t('shared.quote', { text })}
      </Text>
    </View>
  );
}
