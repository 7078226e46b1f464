import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorText } from '../../core/errorText';
import { usePulseSettings } from '../../hooks/pulse/usePulse';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { pulseList } from '../../services/pulse/pulseList';
import { DEFAULT_PULSE_SETTINGS, updatePulseSettings } from '../../stores/pulse/pulseStore';
import { Button, Skeleton, SkeletonList, Text, type ButtonProps, ListFooter } from '../shared';
import { countActiveFilters } from './countActiveFilters';

function CardSkeletons({ count }: { count: number }) {
  return (
    <View className="px-5">
      <SkeletonList count={count}>
        <View className="ml-[60px] flex-row gap-1.5">
          <Skeleton className="h-6 w-16" />
          <Skeleton className="h-6 w-14" />
          <Skeleton className="h-6 w-16" />
        </View>
      </SkeletonList>
    </View>
  );
}

/** An empty or error state. The radar above it is its illustration. */
function RadarMessage({ title, message, action }: { title: string; message: string; action: ButtonProps }) {
  return (
    <View className="items-center gap-2 px-5 pt-3">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="max-w-[320px] text-center">
        {message}
      </Text>
      <Button {...action} className="mt-3 min-w-[200px] px-6" />
    </View>
  );
}

function NobodyFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFiltered = countActiveFilters(usePulseSettings()) > 0;
  const textKey = isFiltered ? 'emptyFiltered' : 'empty';

  function runSuggestedAction() {
    if (isFiltered) updatePulseSettings(DEFAULT_PULSE_SETTINGS);
    else navigation.navigate('Tabs', { screen: 'Moments' });
  }

  return (
    <RadarMessage
      title={t(`pulse.${textKey}.title`)}
      message={t(`pulse.${textKey}.message`)}
      action={{
        label: t(`pulse.${textKey}.action`),
        icon: isFiltered ? undefined : 'sparkles',
        onPress: runSuggestedAction,
      }}
    />
  );
}

/** The list footer: the loading, error, paging and empty states. */
export function PulseListEnd({ hasCards }: { hasCards: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { error, syncedAt, isRefreshing, hasMore } = pulseList.useStore();

  if (isOffline || error !== null) {
    if (hasCards) return null;
    return (
      <RadarMessage
        title={t(isOffline ? 'shared.offlineTitle' : 'shared.errorTitle')}
        message={isOffline ? t('core.networkError') : getErrorText(error)}
        action={{ label: t('shared.retry'), icon: 'refresh', onPress: pulseList.retry }}
      />
    );
  }
  if (!hasCards && (syncedAt === null || isRefreshing)) return <CardSkeletons count={3} />;
  if (!hasCards && !hasMore) return <NobodyFound />;
  return (
    <ListFooter list={pulseList} label={t(hasCards ? 'pulse.showMore' : 'pulse.keepLooking')} className="px-5">
      <Text variant="caption" color="textMuted" className="px-5 py-2 text-center">
        {t('pulse.endOfList')}
      </Text>
    </ListFooter>
  );
}
