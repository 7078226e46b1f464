import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, View } from 'react-native';
import { requestLocationAccess, retryLocation } from '../../services/pulse/locationTracking';
import { useLocationStore, type LocationProblem } from '../../stores/pulse/locationStore';
import { EmptyState, Icon, Text, useTabBarInset, type ButtonProps } from '../shared';

/** Fills a tab that needs a location, with the cause and the way to resolve it. */
export function LocationExplainer({ problem }: { problem: LocationProblem }) {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  const isLocating = useLocationStore((state) => state.isLocating);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const retryAction: ButtonProps = {
    label: t('shared.retry'),
    icon: 'refresh',
    isLoading: isLocating,
    onPress: () => void retryLocation(),
  };
  const actions: Record<LocationProblem, ButtonProps> = {
    permissionRequired: {
      // App Review guideline 5.1.1(iv) forbids "Allow" before the system prompt.
      label: t('shared.continue'),
      isLoading: isLocating,
      onPress: () => void requestLocationAccess(),
    },
    permissionDenied: {
      label: t('pulse.location.openSettings'),
      icon: 'settings-outline',
      onPress: () => void Linking.openSettings(),
    },
    servicesOff: retryAction,
    noFix: retryAction,
  };

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarInset }}>
      <EmptyState
        illustration="location"
        title={t(`pulse.location.${problem}.title`)}
        message={t(`pulse.location.${problem}.message`)}
        action={actions[problem]}
      />
      <View className="flex-row items-center justify-center gap-2 px-8">
        <Icon name="shield-checkmark" size={16} color="secondary" />
        <Text variant="caption" color="secondary" className="shrink">
          {t('pulse.location.privacyNote')}
        </Text>
      </View>
    </ScrollView>
  );
}
