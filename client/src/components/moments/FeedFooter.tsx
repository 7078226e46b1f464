import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorText } from '../../core/errorText';
import { loadOlderMoments } from '../../services/moments/momentFeed';
import { useMomentFeedStore } from '../../stores/moments/momentsStore';
import { Banner, Button, Icon, Text } from '../shared';
import { MomentSkeletons } from './MomentSkeletons';

export function FeedFooter() {
  const { t } = useTranslation();
  const { isLoading, error } = useMomentFeedStore((state) => state.pageRequest);
  const hasOlderPage = useMomentFeedStore((state) => state.nextCursor !== null);
  const isComplete = useMomentFeedStore((state) => state.cell !== null && state.moments.length > 0);
  const loadPage = () => void loadOlderMoments();

  if (isLoading) return <MomentSkeletons count={1} />;
  if (error !== null) {
    return (
      <Banner
        variant="error"
        title={t('moments.feed.pageFailed')}
        message={getErrorText(error)}
        action={{ label: t('shared.retry'), onPress: loadPage }}
      />
    );
  }
  if (hasOlderPage) return <Button variant="ghost" label={t('moments.feed.loadOlder')} onPress={loadPage} />;
  if (!isComplete) return null;
  return (
    <View className="items-center gap-1.5 py-3">
      <Icon name="sparkles" size={18} color="borderStrong" />
      <Text variant="caption" color="textMuted" className="text-center">
        {t('moments.feed.end')}
      </Text>
    </View>
  );
}
