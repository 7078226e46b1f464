import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorText } from '../../core/errorText';
import { usePulseSettings } from '../../hooks/pulse/usePulse';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { invalidatePulse, loadNextPage } from '../../services/pulse/pulseFeed';
import {
  DEFAULT_PULSE_SETTINGS,
  selectNextCursor,
  updatePulseSettings,
  usePulseStore,
} from '../../stores/pulse/pulseStore';
import { Button, Skeleton, SkeletonList, Text, type ButtonProps } from '../shared';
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
  const isSearchLoaded = usePulseStore((state) => state.isSearchLoaded);
  const isLoadingPage = usePulseStore((state) => state.isLoadingPage);
  const refreshError = usePulseStore((state) => state.refreshError);
  const hasNextPage = usePulseStore(selectNextCursor) !== null;

  if (isOffline || refreshError !== null) {
    if (hasCards) return null;
    return (
      <RadarMessage
        title={t(isOffline ? 'shared.offlineTitle' : 'shared.errorTitle')}
        message={isOffline ? t('core.networkError') : getErrorText(refreshError)}
        action={{ label: t('shared.retry'), icon: 'refresh', onPress: invalidatePulse }}
      />
    );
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
