import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useDevice';
import { usePulseSettings } from '../../hooks/usePulse';
import { getErrorText } from '../../locales/errorText';
import { invalidatePulse, loadNextPage } from '../../services/pulse/pulseFeed';
import { DEFAULT_PULSE_SETTINGS, selectNextCursor, updatePulseSettings, usePulseStore } from '../../stores/pulseStore';
import { Button, ErrorState, Skeleton, SkeletonList, Text } from '../shared';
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

function NextPagePrompt({ hasCards }: { hasCards: boolean }) {
  const { t } = useTranslation();
  const pageError = usePulseStore((state) => state.pageError);
  const hint = hasCards ? null : t('pulse.noMatchYet');
  const message = pageError === null ? hint : getErrorText(pageError);

  return (
    <View className="items-center gap-3 px-5 py-2">
      {message !== null && (
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      )}
      <Button
        size="small"
        variant="secondary"
        label={t(hasCards ? 'pulse.showMore' : 'pulse.keepLooking')}
        onPress={() => void loadNextPage()}
      />
    </View>
  );
}

function NobodyFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFiltered = countActiveFilters(usePulseSettings()) > 0;
  const textKey = isFiltered ? 'emptyFiltered' : 'empty';

  function takeNextStep() {
    if (isFiltered) updatePulseSettings(DEFAULT_PULSE_SETTINGS);
    else navigation.navigate('Tabs', { screen: 'Moments' });
  }

  // The empty radar above is this state's illustration.
  return (
    <View className="items-center gap-2 px-5 pt-4">
      <Text role="heading" variant="heading" className="text-center">
        {t(`pulse.${textKey}.title`)}
      </Text>
      <Text color="textMuted" className="max-w-[320px] text-center">
        {t(`pulse.${textKey}.message`)}
      </Text>
      <Button label={t(`pulse.${textKey}.action`)} onPress={takeNextStep} className="mt-3 min-w-[200px] px-6" />
    </View>
  );
}

/** What follows the last card, or stands in for the cards: the loading, error, paging and empty states. */
export function PulseListEnd({ hasCards }: { hasCards: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSearchLoaded = usePulseStore((state) => state.isSearchLoaded);
  const isLoadingPage = usePulseStore((state) => state.isLoadingPage);
  const refreshError = usePulseStore((state) => state.refreshError);
  const hasNextPage = usePulseStore(selectNextCursor) !== null;

  if (isOffline || refreshError !== null) {
    if (hasCards) return null;
    const message = isOffline ? t('core.networkError') : getErrorText(refreshError);
    return <ErrorState isCompact isOffline={isOffline} message={message} onRetry={invalidatePulse} />;
  }
  if (!isSearchLoaded || isLoadingPage) return <CardSkeletons count={hasCards ? 1 : 3} />;
  if (hasNextPage) return <NextPagePrompt hasCards={hasCards} />;
  if (!hasCards) return <NobodyFound />;
  return (
    <Text variant="caption" color="textMuted" className="px-5 py-2 text-center">
      {t('pulse.endOfList')}
    </Text>
  );
}
